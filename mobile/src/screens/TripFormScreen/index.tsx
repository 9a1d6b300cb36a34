import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PersonToggleGrid } from '@/components/Expenses/PersonToggle';
import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { DiscardSheet } from '@/components/Shared/DiscardGuard';
import { FieldError, FormErrorBanner, FormTextField } from '@/components/Shared/Field';
import { Footnote } from '@/components/Shared/Footnote';
import { CloseButton, Header } from '@/components/Shared/Header';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { Stack } from '@/components/Shared/Stack';
import { TRIP_LIMITS } from '@/lib/constants/limits';
import type { StackScreenProps } from '@/navigation/types';

import { CoverField } from './CoverField';
import { DateFields } from './DateFields';
import { GuestsField } from './GuestsField';
import { useTripFormController } from './useTripFormController';

export function TripFormScreen({ route }: StackScreenProps<'TripForm'>) {
  const { t } = useTranslation();
  const controller = useTripFormController(route.params?.tripId);
  const { form, isEditing, hasExpenses, personCount, deletion } = controller;

  const title = t(isEditing ? 'trips.form.editTitle' : 'trips.form.newTitle');
  const footer = (
    <>
      <FormErrorBanner control={form.control} />
      <Button
        label={isEditing ? t('common.save') : t('trips.form.create', { personCount })}
        isBusy={controller.isSaving}
        onPress={controller.saveTrip}
      />
    </>
  );

  return (
    <Screen header={<Header title={title} leading={<CloseButton />} />} footer={footer}>
      <FormProvider {...form}>
        <ScrollBody isForm>
          <CoverField />
          <FormTextField
            control={form.control}
            name="name"
            label={t('trips.form.name')}
            placeholder={t('trips.form.namePlaceholder')}
            maxLength={TRIP_LIMITS.name.maxLength}
            autoCapitalize="words"
            returnKeyType="done"
          />
          <DateFields />
          <Controller
            control={form.control}
            name="memberIds"
            render={({ field, fieldState }) => (
              <Stack gap="sm">
                <AppText variant="label" color="secondary">
                  {t('trips.form.members')}
                </AppText>
                <PersonToggleGrid
                  people={controller.selectablePeople}
                  selectedIds={field.value}
                  onChange={field.onChange}
                />
                <FieldError message={fieldState.error?.message} />
              </Stack>
            )}
          />
          <GuestsField />
          {isEditing && !hasExpenses && (
            <Button
              variant="destructive"
              icon="trash-outline"
              label={t('trips.delete.label')}
              onPress={deletion.open}
            />
          )}
          {hasExpenses && <Footnote text={t('trips.errors.hasExpenses')} />}
        </ScrollBody>
      </FormProvider>
      <ConfirmSheet
        icon="trash-outline"
        title={t('trips.delete.title')}
        message={t('trips.delete.message')}
        confirmLabel={t('trips.delete.confirm')}
        {...deletion.sheetProps}
      />
      <DiscardSheet guard={controller.discardGuard} />
    </Screen>
  );
}
