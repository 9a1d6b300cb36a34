import { randomUUID } from 'expo-crypto';
import takeRightWhile from 'lodash/takeRightWhile';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ExtractedBill } from '@/api/generated';
import { useIsMoneyShared, useLedgerPeople, useTrip } from '@/components/Expenses/ledgerHooks';
import { useSaveExpense } from '@/components/Expenses/useSaveExpense';
import { useDiscardGuard } from '@/components/Shared/DiscardGuard';
import {
  type BillLine,
  buildLineRequest,
  findLineIssue,
  findStockTarget,
  sumLinePrices,
} from '@/lib/domain/billLines';
import { splitByItem } from '@/lib/domain/splitByItem';
import { previewSplit } from '@/lib/domain/splitDraft';
import { formatMoneyInput, parseMoney } from '@/lib/format/money';
import { showServerError } from '@/lib/forms/serverErrors';
import { playHaptic } from '@/lib/haptics';
import type { StackParamList } from '@/navigation/types';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { useReplica } from '@/sync/hooks';

import { useBillForm } from './useBillForm';
import { useBillLines } from './useBillLines';

function hasPrintedTotal(bill: ExtractedBill | undefined): boolean {
  return bill !== undefined && (bill.isReconciled || bill.totalPaise !== sumLinePrices(bill.lines));
}

export function useReviewBillController({ bill, tripId }: StackParamList['ReviewBill']) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const itemById = useReplica((replica) => replica.pantryItems);
  const tripName = useTrip(tripId)?.name;
  const people = useLedgerPeople(tripId);
  const isMoneyShared = useIsMoneyShared(tripId);
  const participantIds = people.map((person) => person.id);
  const [expenseId] = useState(randomUUID);
  const form = useBillForm(bill, participantIds);
  const { control, resetField } = form;
  const [totalText, date, type, split, isSplitByItem] = useWatch({
    control,
    name: ['amountPaise', 'date', 'type', 'split', 'isSplitByItem'],
  });
  const { hasEditedLines, showLineErrors, saveLine, ...lineState } = useBillLines(
    bill,
    date,
    itemById,
  );
  const { lines, openLine } = lineState;
  const discardGuard = useDiscardGuard(form.formState.isDirty || hasEditedLines);

  const totalPaise = parseMoney(totalText) ?? 0;
  const canStock = type === 'groceries' && !tripId;
  const splitPreview = previewSplit(totalPaise, split);
  const rows = lines.map((line) => ({
    line,
    issue: findLineIssue(line, findStockTarget(line, lines, itemById), canStock),
  }));

  // Without a printed or typed total, the total is the sum of the rows.
  const isTotalDerived = !hasPrintedTotal(bill) && !form.formState.dirtyFields.amountPaise;
  const subtotalPaise = sumLinePrices(lines);
  useEffect(() => {
    if (isTotalDerived && subtotalPaise > 0) {
      resetField('amountPaise', { defaultValue: formatMoneyInput(subtotalPaise) });
    }
  }, [isTotalDerived, resetField, subtotalPaise]);

  const stockedCount = canStock ? lines.filter((line) => line.addToPantry).length : 0;
  const { saveExpense, isSaving, duplicateWarning } = useSaveExpense({
    savedMessage: stockedCount > 0 ? t('review.saved', { count: stockedCount }) : undefined,
    onSaved() {
      const scanRoutes = takeRightWhile(
        navigation.getState().routes.slice(0, -1),
        ({ name }) => name === 'ScanBill' || name === 'BillText',
      );
      discardGuard.allowLeaving();
      navigation.pop(scanRoutes.length + 1);
    },
    onError(error) {
      if (showLineErrors(error)) {
        playHaptic('error');
      } else {
        showServerError(form, error);
      }
    },
  });

  const submitBill = form.handleSubmit(({ amountPaise, store, payerId }) => {
    const inconvertibleRow = rows.find(({ issue }) => issue === 'packSize' || issue === 'unit');
    if (inconvertibleRow) {
      playHaptic('warning');
      openLine(inconvertibleRow.line);
      return;
    }
    saveExpense({
      id: expenseId,
      title: store || t(`common.expenseTypes.${type}`),
      store,
      type,
      date,
      amountPaise,
      payerId,
      tripId,
      isScanned: bill !== undefined,
      splitMode: isSplitByItem ? 'exact' : split.mode,
      shares: isSplitByItem ? splitByItem(amountPaise, lines, participantIds) : splitPreview.shares,
      lines: lines.map((line) => buildLineRequest(line, canStock)),
    });
  });

  function confirmLine(line: BillLine, hasChangedSharers: boolean): void {
    saveLine({ ...line, isConfirmed: true });
    if (hasChangedSharers) {
      form.setValue('isSplitByItem', true);
    }
  }

  return {
    ...lineState,
    bill,
    form,
    rows,
    people,
    itemById,
    tripName,
    totalPaise,
    canStock,
    isMoneyShared,
    isSplitByItem,
    split,
    isSplitValid: isSplitByItem || splitPreview.problem === null,
    isSaving,
    discardGuard,
    duplicateWarning,
    confirmLine,
    submitBill,
  };
}

export interface ReviewSectionProps {
  controller: ReturnType<typeof useReviewBillController>;
}
