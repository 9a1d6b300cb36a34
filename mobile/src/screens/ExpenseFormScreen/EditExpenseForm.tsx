import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useExpenseQuery } from '@/api/expenses';
import type { Expense } from '@/api/generated';
import { SaveFooter } from '@/components/Expenses/TermsForm/SaveFooter';
import { OfflineBanner } from '@/components/Shared/Banner/OfflineBanner';
import { DiscardSheet } from '@/components/Shared/DiscardGuard';
import { CloseButton, Header } from '@/components/Shared/Header';
import { QueryBoundary } from '@/components/Shared/QueryBoundary';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { useIsOnline } from '@/lib/hooks/useDeviceState';

import { ConflictSheet } from './ConflictSheet';
import { ExpenseFields } from './ExpenseFields';
import { useEditExpenseController } from './useEditExpenseController';

function EditExpenseForm({ expense, onReload }: { expense: Expense; onReload: () => void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { form, original, submitOverVersion, ...controller } = useEditExpenseController(expense);

  return (
    <FormProvider {...form}>
      <Screen
        header={<Header title={t('expenses.form.editTitle')} leading={<CloseButton />} />}
        footer={
          <SaveFooter
            isSaving={controller.isSaving}
            onSave={() => submitOverVersion(original.version)}
          />
        }
      >
        <ScrollBody isForm>
          {!isOnline && <OfflineBanner message={t('expenses.form.offline')} />}
          <ExpenseFields people={controller.people} isMoneyShared={original.isMoneyShared} />
        </ScrollBody>
        <ConflictSheet
          sheet={controller.conflictSheet}
          original={original}
          onReload={onReload}
          onOverwrite={submitOverVersion}
        />
        <DiscardSheet guard={controller.discardGuard} />
      </Screen>
    </FormProvider>
  );
}

export function EditExpenseLoader({ expenseId }: { expenseId: string }) {
  const { t } = useTranslation();
  const query = useExpenseQuery(expenseId);
  // A new key restarts the form from the expense that is in the cache.
  const [formKey, setFormKey] = useState(0);

  if (query.data) {
    return (
      <EditExpenseForm
        key={formKey}
        expense={query.data}
        onReload={() => setFormKey(formKey + 1)}
      />
    );
  }
  return (
    <Screen header={<Header title={t('expenses.form.editTitle')} leading={<CloseButton />} />}>
      <ScrollBody>
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </ScrollBody>
    </Screen>
  );
}
