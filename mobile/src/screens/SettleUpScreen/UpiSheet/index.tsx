import { useTranslation } from 'react-i18next';

import { UpiIdSheet } from '@/components/Household/UpiIdSheet';
import { Button } from '@/components/Shared/Button';
import { Footnote } from '@/components/Shared/Footnote';
import { MoneyFigure } from '@/components/Shared/Hero';
import { Sheet } from '@/components/Shared/Sheet';
import type { UpiRequest } from '@/lib/domain/upi';
import { usePeople } from '@/lib/hooks/usePeople';
import { useSheet } from '@/lib/hooks/useSheet';

import type { PaymentProps } from '../PaymentCard';
import { MissingUpiId } from './MissingUpiId';
import { PaymentAppButtons } from './PaymentAppButtons';
import { UpiDetails } from './UpiDetails';

/** How to pay by UPI. A payee sees the same QR code, to show to the payer. */
export function UpiSheet({ payment, controller }: PaymentProps) {
  const { t } = useTranslation();
  const upiIdSheet = useSheet();
  const { upiSheet, ledgerName } = controller;
  const { payer, amountPaise, role } = payment;
  // The payee can add a UPI ID while the sheet is open.
  const payee = usePeople().getPerson(payment.payee.id);
  const request: UpiRequest | null = payee.upiId
    ? { upiId: payee.upiId, payeeName: payee.name, amountPaise, note: ledgerName }
    : null;

  const title =
    role === 'payer'
      ? t('settle.upi.payTitle', { name: payee.shortName })
      : t('settle.upi.collectTitle', { name: payer.shortName });
  const footer = (
    <>
      {request && role === 'payer' && (
        <PaymentAppButtons
          request={request}
          onPaymentAttempted={() => controller.askWhetherPaid(payment)}
        />
      )}
      <Button
        variant="neutral"
        icon="checkmark"
        label={t('settle.markPaid')}
        onPress={() => controller.markPaid(payment)}
      />
      <Footnote text={t('settle.upi.footnote')} />
    </>
  );

  return (
    <Sheet title={title} isOpen={upiSheet.isOpen} onClose={upiSheet.close} footer={footer}>
      <MoneyFigure amountPaise={amountPaise} />
      {request ? (
        <UpiDetails request={request} payee={payee} />
      ) : (
        <MissingUpiId
          payee={payee}
          onAdd={upiIdSheet.open}
          onRequest={() => controller.shareUpiIdRequest(payment)}
        />
      )}
      <UpiIdSheet sheet={upiIdSheet} />
    </Sheet>
  );
}
