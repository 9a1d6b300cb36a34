import { useTranslation } from 'react-i18next';

import type { RecurringExpense } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { RowCard } from '@/components/Shared/Card';
import { Row } from '@/components/Shared/Row';
import { formatCompactDate } from '@/lib/format/date';
import { usePeople } from '@/lib/hooks/usePeople';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { CaptionedAmount } from './CaptionedAmount';
import { ExpenseTypeTile } from './expenseTypes';
import { getPersonOptions } from './personOptions';

function RecurringRow({ recurring }: { recurring: RecurringExpense }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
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
      onPress={() => navigation.navigate('RecurringExpenseForm', { recurring })}
    />
  );
}

/** A card of recurring bills, each of which opens its form. */
export function RecurringCard({ recurringExpenses }: { recurringExpenses: RecurringExpense[] }) {
  return (
    <RowCard>
      {recurringExpenses.map((recurring) => (
        <RecurringRow key={recurring.id} recurring={recurring} />
      ))}
    </RowCard>
  );
}
