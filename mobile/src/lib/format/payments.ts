import { t } from 'i18next';

import type { ResolvedPayment } from '@/lib/domain/payments';

import { formatDate } from './date';
import { formatMoney } from './money';

/** Formats as "Meera pays Rohan", or with `status` "paid" as "Meera paid Rohan". */
export function describePayment(
  { payer, payee, role }: ResolvedPayment,
  status: 'planned' | 'paid',
): string {
  return t(`settle.${status}.${role}`, { payer: payer.shortName, payee: payee.shortName });
}

function appendUpiId(text: string, { payee: { upiId } }: ResolvedPayment): string {
  return upiId ? `${text}\n${t('settle.messages.upiId', { upiId })}` : text;
}

/** A message to the payer of `payment`. */
export function formatReminder(payment: ResolvedPayment, ledgerName: string): string {
  const text = t('settle.messages.reminder', {
    context: payment.role === 'payee' ? 'payee' : undefined,
    payer: payment.payer.shortName,
    payee: payment.payee.shortName,
    amount: formatMoney(payment.amountPaise),
    ledgerName,
  });
  return appendUpiId(text, payment);
}

/** A message for people who may not have the app, so it names everyone and never says "you". */
export function formatStatement(plan: ResolvedPayment[], ledgerName: string, date: string): string {
  const paragraphs = plan.map((payment) => {
    const text = t('settle.messages.payment', {
      payer: payment.payer.shortName,
      payee: payment.payee.shortName,
      amount: formatMoney(payment.amountPaise),
    });
    return appendUpiId(text, payment);
  });
  const title = t('settle.messages.statementTitle', { ledgerName, date: formatDate(date) });
  return [title, ...paragraphs].join('\n\n');
}
