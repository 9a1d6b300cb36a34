import { t } from 'i18next';
import unionBy from 'lodash/unionBy';

import type { ExpenseField, ExpenseHistoryEntry, ExpenseSnapshot } from '@/api/generated';
import { formatCompactDate } from '@/lib/format/date';
import { formatMoney } from '@/lib/format/money';
import type { People } from '@/lib/hooks/usePeople';

function formatField(
  field: ExpenseField,
  snapshot: ExpenseSnapshot,
  getPerson: People['getPerson'],
): string {
  switch (field) {
    case 'title':
    case 'store':
      return `“${snapshot[field]}”`;
    case 'type':
      return t(`common.expenseTypes.${snapshot.type}`);
    case 'amount':
      return formatMoney(snapshot.amountPaise);
    case 'date':
      return formatCompactDate(snapshot.date);
    case 'payer':
      return getPerson(snapshot.payerId).shortName;
    case 'split':
      return t(`expenses.split.modes.${snapshot.splitMode}`);
    case 'lines':
      // A snapshot does not hold the lines.
      return '';
  }
}

function formatShare(snapshot: ExpenseSnapshot, participantId: string): string {
  const share = snapshot.shares.find((candidate) => candidate.participantId === participantId);
  return formatMoney(share?.amountPaise ?? 0);
}

/** Returns one line for each value that an edit changed, such as "Amount: ₹90.00 to ₹95.00". */
export function describeChanges(
  { changedFields, before, after }: ExpenseHistoryEntry,
  getPerson: People['getPerson'],
): string[] {
  if (!before || !after) {
    return [];
  }
  const fieldChanges = changedFields.map((field) => ({
    label: t(`expenses.fields.${field}`),
    before: formatField(field, before, getPerson),
    after: formatField(field, after, getPerson),
  }));
  const shares = changedFields.includes('split')
    ? unionBy(after.shares, before.shares, 'participantId')
    : [];
  const shareChanges = shares.map(({ participantId }) => ({
    label: getPerson(participantId).label,
    before: formatShare(before, participantId),
    after: formatShare(after, participantId),
  }));
  return [...fieldChanges, ...shareChanges]
    .filter((change) => change.before !== change.after)
    .map((change) => t('expenses.history.change', change));
}
