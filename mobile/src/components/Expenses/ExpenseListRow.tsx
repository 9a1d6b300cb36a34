import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/Shared/AppText';
import { Icon } from '@/components/Shared/Icon';
import { Row } from '@/components/Shared/Row';
import type { ListedExpense } from '@/lib/domain/pendingExpenses';
import type { Person } from '@/lib/domain/people';
import { formatCompactDate } from '@/lib/format/date';
import { formatMoney } from '@/lib/format/money';

import { type AmountCaption, CaptionedAmount } from './CaptionedAmount';
import { ExpenseTypeTile } from './expenseTypes';
import { getPersonOptions } from './personOptions';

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
  const date = formatCompactDate(expense.date);
  const pendingSubtitle = (
    <>
      {`${date} · `}
      <Icon name="time-outline" size={13} color="warning" />{' '}
      <AppText variant="detail" color="warning">
        {t('expenses.row.pending')}
      </AppText>
    </>
  );

  return (
    <Row
      title={expense.title}
      subtitle={
        expense.isPending
          ? pendingSubtitle
          : `${date} · ${t('expenses.row.paid', getPersonOptions(payer))}`
      }
      leading={<ExpenseTypeTile type={expense.type} />}
      trailing={
        <CaptionedAmount
          amountPaise={expense.amountPaise}
          caption={describeOwnShare(expense, payer, t)}
        />
      }
      onPress={expense.isPending ? undefined : () => onOpen(expense.id)}
    />
  );
});
