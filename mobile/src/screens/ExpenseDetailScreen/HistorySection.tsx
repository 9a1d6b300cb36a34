import { useTranslation } from 'react-i18next';

import type { Expense } from '@/api/generated';
import { HistoryRow } from '@/components/Expenses/History/HistoryRow';
import { getPersonOptions } from '@/components/Expenses/personOptions';
import { PersonAvatar } from '@/components/Shared/Avatar';
import { RowCard } from '@/components/Shared/Card';
import { Row } from '@/components/Shared/Row';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { formatCompactDate } from '@/lib/format/date';
import { usePeople } from '@/lib/hooks/usePeople';

export function HistorySection({ expense }: { expense: Expense }) {
  const { t } = useTranslation();
  const creator = usePeople().getPerson(expense.createdById);
  const origin = t(`expenses.history.origins.${expense.origin}`);

  return (
    <>
      <SectionHeader title={t('expenses.history.title')} />
      <RowCard>
        {expense.history.map((entry) => (
          <HistoryRow key={entry.at} entry={entry} />
        ))}
        <Row
          title={t('expenses.history.added', getPersonOptions(creator))}
          subtitle={`${formatCompactDate(expense.createdAt)} · ${origin}`}
          leading={<PersonAvatar person={creator} size={40} />}
        />
      </RowCard>
    </>
  );
}
