import { useTranslation } from 'react-i18next';

import type { Settlement } from '@/api/generated';
import { CaptionedAmount } from '@/components/Expenses/CaptionedAmount';
import { getPersonOptions } from '@/components/Expenses/personOptions';
import { IconTile } from '@/components/Shared/IconTile';
import { Row } from '@/components/Shared/Row';
import { resolvePayment } from '@/lib/domain/payments';
import { formatCompactDate } from '@/lib/format/date';
import { describePayment } from '@/lib/format/payments';
import { usePeople } from '@/lib/hooks/usePeople';

interface SettlementRowProps {
  settlement: Settlement;
  onUndo: (settlement: Settlement) => void;
}

export function SettlementRow({ settlement, onUndo }: SettlementRowProps) {
  const { t } = useTranslation();
  const { getPerson, isOwner } = usePeople();
  const payment = resolvePayment(settlement, getPerson);
  const recorder = getPerson(settlement.recordedById);
  const canUndo = isOwner || recorder.isCurrentUser || payment.role !== 'observer';
  const isRecordedByParty = [settlement.fromId, settlement.toId].includes(recorder.id);
  const date = formatCompactDate(settlement.at);
  const recordedBy = t('settle.history.recordedBy', getPersonOptions(recorder));

  return (
    <Row
      title={describePayment(payment, 'paid')}
      subtitle={isRecordedByParty ? date : `${date} · ${recordedBy}`}
      leading={<IconTile icon="checkmark" tone="success" />}
      trailing={
        <CaptionedAmount
          amountPaise={settlement.amountPaise}
          caption={canUndo ? { text: t('common.undo'), color: 'accentText' } : undefined}
        />
      }
      onPress={canUndo ? () => onUndo(settlement) : undefined}
    />
  );
}
