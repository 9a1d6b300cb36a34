import { useTranslation } from 'react-i18next';

import type { ExpenseHistoryEntry } from '@/api/generated';
import { getPersonOptions } from '@/components/Expenses/personOptions';
import { PersonAvatar } from '@/components/Shared/Avatar';
import { Row } from '@/components/Shared/Row';
import { formatCompactDate, formatTime } from '@/lib/format/date';
import { usePeople } from '@/lib/hooks/usePeople';

import { describeChanges } from './describeChanges';

/** Who changed an expense, when, and what they changed. */
export function HistoryRow({ entry }: { entry: ExpenseHistoryEntry }) {
  const { t } = useTranslation();
  const { getPerson } = usePeople();
  const actor = getPerson(entry.actorId);
  const timestamp = `${formatCompactDate(entry.at)} · ${formatTime(entry.at)}`;

  return (
    <Row
      title={t(`expenses.history.${entry.action}`, getPersonOptions(actor))}
      subtitle={[timestamp, ...describeChanges(entry, getPerson)].join('\n')}
      leading={<PersonAvatar person={actor} size={40} />}
    />
  );
}
