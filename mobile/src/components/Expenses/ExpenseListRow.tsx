import type { TFunction } from 'i18next';
import truncate from 'lodash/truncate';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Shared/Icon';
import { Row } from '@/components/Shared/Row';
import type { ListedExpense } from '@/lib/domain/pendingExpenses';
import type { Person } from '@/lib/domain/people';
import { formatCompactDate } from '@/lib/format/date';
import { formatMoney } from '@/lib/format/money';

import { type AmountCaption, CaptionedAmount } from './CaptionedAmount';
import { ExpenseTypeTile } from './expenseTypes';
import { getPersonOptions } from './personOptions';

const MAX_PAYER_NAME_LENGTH = 14;
const MAX_UNBROKEN_PHRASE_LENGTH = 15;

/** No-break spaces keep a short phrase on one line when the text wraps. */
function joinPhrases(...phrases: string[]): string {
  return phrases
    .map((phrase) =>
      phrase.length > MAX_UNBROKEN_PHRASE_LENGTH ? phrase : phrase.replaceAll(' ', '\u00a0'),
    )
    .join(' · ');
}

function describeOwnShare(
  expense: ListedExpense,
  payer: Person,
  t: TFunction,
): AmountCaption | undefined {
  const { amountPaise, mySharePaise, isMoneyShared } = expense;
  if (isMoneyShared || (payer.isCurrentUser && mySharePaise === amountPaise)) {
    return undefined;
  }
  if (payer.isCurrentUser) {
    const amount = formatMoney(amountPaise - mySharePaise);
    return { text: t('expenses.row.youLent', { amount }), color: 'success' };
  }
  if (mySharePaise === 0) {
    return { text: t('expenses.row.notInvolved') };
  }
  return { text: t('expenses.row.yourShare', { amount: formatMoney(mySharePaise) }) };
}

interface ExpenseListRowProps {
  expense: ListedExpense;
  payer: Person;
  onOpen: (expenseId: string) => void;
}

export const ExpenseListRow = memo(function ExpenseListRow({
  expense,
  payer,
  onOpen,
}: ExpenseListRowProps) {
  const { t } = useTranslation();
  const payerName = truncate(payer.shortName, { length: MAX_PAYER_NAME_LENGTH, omission: '…' });
  const status = expense.isPending
    ? t('expenses.row.pending')
    : t('expenses.row.paid', { ...getPersonOptions(payer), name: payerName });

  return (
    <Row
      title={expense.title}
      subtitle={joinPhrases(formatCompactDate(expense.date), status)}
      subtitleIcon={expense.isPending && <Icon name="time-outline" size={14} color="warning" />}
      leading={<ExpenseTypeTile type={expense.type} />}
      trailing={
        <CaptionedAmount
          amountPaise={expense.amountPaise}
          caption={describeOwnShare(expense, payer, t)}
        />
      }
      onPress={() => onOpen(expense.id)}
    />
  );
});
