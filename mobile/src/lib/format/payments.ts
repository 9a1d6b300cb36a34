import { t } from 'i18next';

import type { ResolvedPayment } from '@/lib/domain/payments';
import type { Statement } from '@/lib/domain/statement';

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

function formatPaymentParagraph(payment: ResolvedPayment): string {
  const text = t('settle.messages.payment', {
    payer: payment.payer.shortName,
    payee: payment.payee.shortName,
    amount: formatMoney(payment.amountPaise),
  });
  return appendUpiId(text, payment);
}

/** A message for people who may not have the app, so it names everyone and never says "you". */
export function formatStatement(plan: ResolvedPayment[], ledgerName: string, date: string): string {
  const title = t('settle.messages.statementTitle', { ledgerName, date: formatDate(date) });
  return [title, ...plan.map(formatPaymentParagraph)].join('\n\n');
}

/** The message that `name` keeps after moving out, when they can no longer open the household. */
export function formatFinalStatement(
  { sections }: Statement,
  { name, householdName, date }: { name: string; householdName: string; date: string },
): string {
  const title = t('household.statement.messageTitle', {
    name,
    householdName,
    date: formatDate(date),
  });
  const paragraphs = sections.map(({ ledgerName, payments }) =>
    [ledgerName, ...payments.map(formatPaymentParagraph)].join('\n'),
  );
  return [title, paragraphs.join('\n\n') || t('household.statement.settled')].join('\n\n');
}
