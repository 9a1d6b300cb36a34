import { useTranslation } from 'react-i18next';

import type { RecurringExpense } from '@/api/generated';
import { CaptionedAmount } from '@/components/Expenses/CaptionedAmount';
import { ExpenseTypeTile } from '@/components/Expenses/expenseTypes';
import { getPersonOptions } from '@/components/Expenses/personOptions';
import { AppText } from '@/components/Shared/AppText';
import { Row } from '@/components/Shared/Row';
import { formatCompactDate } from '@/lib/format/date';
import { usePeople } from '@/lib/hooks/usePeople';

interface RecurringRowProps {
  recurring: RecurringExpense;
  onPress: () => void;
}

export function RecurringRow({ recurring, onPress }: RecurringRowProps) {
  const { t } = useTranslation();
  const { getPerson } = usePeople();
  const payer = t('recurring.pays', getPersonOptions(getPerson(recurring.payerId)));
  const splitMode = t(`expenses.split.modes.${recurring.splitMode}`);
  const nextDate = t('recurring.nextOn', { date: formatCompactDate(recurring.nextDate) });
  const formerNames = recurring.formerParticipantIds.map((id) => getPerson(id).shortName);
  const pauseReason = (
    <AppText variant="detail" color="warning">
      {t('recurring.pausedByDeparture', { names: formerNames.join(', ') })}
    </AppText>
  );

  return (
    <Row
      title={recurring.title}
      subtitle={formerNames.length > 0 ? pauseReason : `${payer} · ${splitMode}`}
      leading={<ExpenseTypeTile type={recurring.type} />}
      trailing={
        <CaptionedAmount
          amountPaise={recurring.amountPaise}
          caption={recurring.isPaused ? undefined : { text: nextDate }}
        />
      }
      onPress={onPress}
    />
  );
}
