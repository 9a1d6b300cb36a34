import { useTranslation } from 'react-i18next';

import { useExpensesQuery } from '@/api/expenses';
import type { CreateExpenseRequest } from '@/api/generated';
import { AppText } from '@/components/Shared/AppText';
import { RowCard } from '@/components/Shared/Card';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { Row } from '@/components/Shared/Row';
import { TextLink } from '@/components/Shared/TextLink';
import { formatIsoMonth, formatShortDate } from '@/lib/format/date';
import { formatMoney } from '@/lib/format/money';
import { usePeople } from '@/lib/hooks/usePeople';
import { SPACING } from '@/lib/theme';
import { useStackNavigation } from '@/navigation/useStackNavigation';

import { ExpenseTypeTile } from './expenseTypes';
import { getPersonOptions } from './personOptions';
import type { DuplicateWarning } from './useSaveExpense';

interface SavedBillCardProps {
  duplicate: CreateExpenseRequest;
  onOpen: (expenseId: string) => void;
}

/** The earlier bill that `duplicate` repeats, when a search of the same ledger finds it. */
function SavedBillCard({ duplicate, onOpen }: SavedBillCardProps) {
  const { t } = useTranslation();
  const { getPerson } = usePeople();
  const { data } = useExpensesQuery({
    month: formatIsoMonth(duplicate.date),
    tripId: duplicate.tripId ?? undefined,
    q: duplicate.store ?? '',
  });
  const savedBill = data?.pages[0]?.results.find(
    ({ date, amountPaise }) => date === duplicate.date && amountPaise === duplicate.amountPaise,
  );
  if (!savedBill) {
    return null;
  }

  const addedBy = t(
    'expenses.duplicate.addedBy',
    getPersonOptions(getPerson(savedBill.createdById)),
  );
  return (
    <RowCard dividerInset={SPACING.lg}>
      <Row
        title={savedBill.title}
        subtitle={`${formatShortDate(savedBill.date)} · ${addedBy}`}
        leading={<ExpenseTypeTile type={savedBill.type} />}
        trailing={<AppText variant="amount">{formatMoney(savedBill.amountPaise)}</AppText>}
      />
      <TextLink label={t('expenses.duplicate.viewSaved')} onPress={() => onOpen(savedBill.id)} />
    </RowCard>
  );
}

export function DuplicateBillSheet({ warning }: { warning: DuplicateWarning }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  function openSavedBill(expenseId: string): void {
    warning.close();
    navigation.navigate('ExpenseDetail', { expenseId });
  }

  return (
    <ConfirmSheet
      tone="warning"
      icon="copy-outline"
      title={t('expenses.duplicate.title')}
      message={t('expenses.duplicate.message')}
      confirmLabel={t('sync.saveAnyway')}
      isOpen={warning.isOpen}
      onConfirm={warning.saveAnyway}
      onClose={warning.close}
    >
      {warning.expense && <SavedBillCard duplicate={warning.expense} onOpen={openSavedBill} />}
    </ConfirmSheet>
  );
}
