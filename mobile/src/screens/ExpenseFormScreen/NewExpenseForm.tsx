import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DuplicateBillSheet } from '@/components/Expenses/DuplicateBillSheet';
import { SaveFooter } from '@/components/Expenses/TermsForm/SaveFooter';
import { DiscardSheet } from '@/components/Shared/DiscardGuard';
import { CloseButton, Header } from '@/components/Shared/Header';
import { IconButton } from '@/components/Shared/IconButton';
import { Screen, ScrollBody } from '@/components/Shared/Screen';

import { ExpenseFields } from './ExpenseFields';
import { RejectionNotice } from './RejectionNotice';
import { type NewExpenseParams, useNewExpenseController } from './useNewExpenseController';

export function NewExpenseForm({ tripId, unsynced }: NewExpenseParams) {
  const { t } = useTranslation();
  const { form, trip, people, ...controller } = useNewExpenseController({ tripId, unsynced });
  const newTitle = trip
    ? t('expenses.form.tripTitle', { name: trip.name })
    : t('expenses.add.manual');
  const title = unsynced ? t('expenses.form.editTitle') : newTitle;
  const scanButton = !unsynced && (
    <IconButton
      icon="camera-outline"
      label={t('expenses.add.scanInstead')}
      onPress={controller.openScanBill}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={<Header title={title} leading={<CloseButton />} actions={scanButton} />}
        footer={
          <SaveFooter
            allowedPeople={people}
            isSaving={controller.isSaving}
            onSave={controller.submitForm}
          />
        }
      >
        <ScrollBody isForm>
          {unsynced?.rejection && (
            <RejectionNotice
              expense={unsynced.expense}
              reason={unsynced.rejection.error?.message}
              addsToPantry={controller.addsToPantry}
              onChangeAddsToPantry={controller.setAddsToPantry}
            />
          )}
          <ExpenseFields people={people} isMoneyShared={controller.isMoneyShared} />
        </ScrollBody>
        <DuplicateBillSheet warning={controller.duplicateWarning} />
        <DiscardSheet guard={controller.discardGuard} />
      </Screen>
    </FormProvider>
  );
}
