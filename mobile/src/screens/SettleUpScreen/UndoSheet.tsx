import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { resolvePayment } from '@/lib/domain/payments';
import { formatMoney } from '@/lib/format/money';
import { describePayment } from '@/lib/format/payments';
import { usePeople } from '@/lib/hooks/usePeople';

import type { useSettlementUndo } from './useSettlementUndo';

export function UndoSheet({ undo }: { undo: ReturnType<typeof useSettlementUndo> }) {
  const { t } = useTranslation();
  const { getPerson } = usePeople();
  const settlement = undo.subject;

  if (!settlement) {
    return null;
  }
  return (
    <ConfirmSheet
      icon="arrow-undo-outline"
      title={t('settle.undo.title')}
      message={t('settle.undo.message', {
        description: describePayment(resolvePayment(settlement, getPerson), 'paid'),
        amount: formatMoney(settlement.amountPaise),
      })}
      confirmLabel={t('settle.undo.confirm')}
      {...undo.sheetProps}
    />
  );
}
