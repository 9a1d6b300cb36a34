import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import { ExpenseTypeTile } from '@/components/Expenses/expenseTypes';
import { Fact, FactCard } from '@/components/Expenses/FactCard';
import { useTrip } from '@/components/Expenses/ledgerHooks';
import { Hero, MoneyFigure } from '@/components/Shared/Hero';
import type { ExpenseContent } from '@/lib/domain/pendingExpenses';
import { formatDate } from '@/lib/format/date';
import { usePeople } from '@/lib/hooks/usePeople';

/** The header of a 360 dp screen truncates a longer title, so the caption repeats it in full. */
const MAX_HEADER_TITLE_LENGTH = 18;

export function ExpenseSummary({ expense }: { expense: ExpenseContent }) {
  const { t } = useTranslation();
  const { getPerson } = usePeople();
  const trip = useTrip(expense.tripId);
  const captionParts = compact([
    expense.title.length > MAX_HEADER_TITLE_LENGTH && expense.title,
    expense.store !== expense.title && expense.store,
    trip?.name,
  ]);

  return (
    <>
      <Hero caption={captionParts.join(' · ')}>
        <ExpenseTypeTile type={expense.type} />
        <MoneyFigure amountPaise={expense.amountPaise} />
      </Hero>
      <FactCard>
        <Fact label={t('expenses.fields.payer')} value={getPerson(expense.payerId).label} />
        <Fact label={t('expenses.fields.date')} value={formatDate(expense.date)} />
        <Fact label={t('expenses.fields.type')} value={t(`common.expenseTypes.${expense.type}`)} />
      </FactCard>
    </>
  );
}
