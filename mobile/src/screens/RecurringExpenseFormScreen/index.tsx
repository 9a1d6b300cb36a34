import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsMoneyShared } from '@/components/Expenses/ledgerHooks';
import { SaveFooter } from '@/components/Expenses/TermsForm/SaveFooter';
import { SplitField } from '@/components/Expenses/TermsForm/SplitField';
import { TermsFields } from '@/components/Expenses/TermsForm/TermsFields';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { DiscardSheet } from '@/components/Shared/DiscardGuard';
import { CloseButton, Header } from '@/components/Shared/Header';
import { IconButton } from '@/components/Shared/IconButton';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import type { StackScreenProps } from '@/navigation/types';

import { FrequencyField, PauseField, StartDateField } from './ScheduleFields';
import { useRecurringExpenseFormController } from './useRecurringExpenseFormController';

export function RecurringExpenseFormScreen({ route }: StackScreenProps<'RecurringExpenseForm'>) {
  const { t } = useTranslation();
  const recurring = route.params?.recurring;
  const isMoneyShared = useIsMoneyShared();
  const { form, deletion, ...controller } = useRecurringExpenseFormController(recurring);

  const header = (
    <Header
      title={t(recurring ? 'recurring.editTitle' : 'recurring.newTitle')}
      leading={<CloseButton />}
      actions={
        controller.isDeletable && (
          <IconButton
            icon="trash-outline"
            label={t('recurring.delete.label')}
            onPress={deletion.open}
          />
        )
      }
    />
  );
  const footer = (
    <SaveFooter
      allowedPeople={controller.allowedPeople}
      isSaving={controller.isSaving}
      onSave={controller.submitForm}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen header={header} footer={footer}>
        <ScrollBody isForm>
          <TermsFields
            people={controller.members}
            titlePlaceholder={t('recurring.titlePlaceholder')}
            dateField={<StartDateField />}
          />
          <FrequencyField isNew={!recurring} today={controller.today} />
          <SplitField isMoneyShared={isMoneyShared} />
          {recurring && <PauseField />}
        </ScrollBody>
        <ConfirmSheet
          icon="trash-outline"
          title={t('recurring.delete.title')}
          message={t('recurring.delete.message')}
          confirmLabel={t('expenses.delete.confirm')}
          {...deletion.sheetProps}
        />
        <DiscardSheet guard={controller.discardGuard} />
      </Screen>
    </FormProvider>
  );
}
