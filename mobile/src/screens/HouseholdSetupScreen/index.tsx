import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/Shared/AppText';
import { Button } from '@/components/Shared/Button';
import { FormErrorBanner, FormTextField } from '@/components/Shared/Field';
import { Illustration } from '@/components/Shared/Illustration';
import { Row } from '@/components/Shared/Row';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { Segmented } from '@/components/Shared/Segmented';
import { Stack } from '@/components/Shared/Stack';
import { Switch } from '@/components/Shared/Toggle';
import { MAX_HOUSEHOLD_NAME_LENGTH } from '@/lib/constants/limits';
import { getFirstName } from '@/lib/domain/people';

import { InviteCodeField } from './InviteCodeField';
import { useStyles } from './styles';
import { useHouseholdSetupController } from './useHouseholdSetupController';

interface HouseholdSetupScreenProps {
  userName: string;
  linkedInviteCode: string | null;
}

export function HouseholdSetupScreen({ userName, linkedInviteCode }: HouseholdSetupScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { mode, setMode, createControl, joinControl, submitForm, isSubmitting, signOut } =
    useHouseholdSetupController(linkedInviteCode);
  const name = useWatch({ control: createControl, name: 'name' });

  const footer = (
    <>
      {mode === 'create' && <FormErrorBanner control={createControl} />}
      {mode === 'join' && <FormErrorBanner control={joinControl} />}
      <Button label={t(`onboarding.setup.${mode}`)} isBusy={isSubmitting} onPress={submitForm} />
      <Button
        variant="text"
        label={t('onboarding.setup.signOut', { name: getFirstName(userName) })}
        onPress={signOut}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <ScrollBody isForm>
        <Stack align="center" gap="sm">
          <Illustration name={mode === 'create' ? 'household' : 'invite'} />
          <AppText role="heading" variant="display" align="center">
            {t('onboarding.setup.title')}
          </AppText>
          <AppText color="secondary" align="center" style={styles.hint}>
            {t('onboarding.setup.hint')}
          </AppText>
        </Stack>
        <Segmented
          label={t('onboarding.setup.title')}
          options={[
            { value: 'create', label: t('onboarding.setup.createMode') },
            { value: 'join', label: t('onboarding.setup.joinMode') },
          ]}
          value={mode}
          onChange={setMode}
        />
        {mode === 'create' ? (
          <Stack>
            <FormTextField
              control={createControl}
              name="name"
              label={t('onboarding.setup.householdName')}
              placeholder={t('onboarding.setup.householdNamePlaceholder')}
              suffix={`${name.length}/${MAX_HOUSEHOLD_NAME_LENGTH}`}
              maxLength={MAX_HOUSEHOLD_NAME_LENGTH}
              autoCapitalize="words"
              returnKeyType="done"
            />
            <Controller
              control={createControl}
              name="isMoneyShared"
              render={({ field }) => (
                <Row
                  isFlush
                  title={t('onboarding.setup.sharedMoney')}
                  subtitle={t('onboarding.setup.sharedMoneyHint')}
                  trailingControl={
                    <Switch
                      label={t('onboarding.setup.sharedMoney')}
                      isChecked={field.value}
                      onChange={field.onChange}
                    />
                  }
                />
              )}
            />
          </Stack>
        ) : (
          <Controller
            control={joinControl}
            name="inviteCode"
            render={({ field, fieldState }) => (
              <InviteCodeField
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
                onSubmit={submitForm}
              />
            )}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
