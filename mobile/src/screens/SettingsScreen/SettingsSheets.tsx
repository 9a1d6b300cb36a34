import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { PatchedUpdateUserRequestSchema } from '@/api/generated/schemas.gen';
import { DepartureSheet } from '@/components/Household/DepartureSheet';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { TextSheet } from '@/components/Shared/TextSheet';
import { UnsentChangesBanner } from '@/components/Sync/UnsentChangesBanner';
import { createTextSchema } from '@/lib/forms/schemas';

import type { SettingsController } from './useSettingsController';

const USER_FIELDS = PatchedUpdateUserRequestSchema.properties;
const UPI_ID_PATTERN = new RegExp(USER_FIELDS.upiId.oneOf[0].pattern);
const nameSchema = createTextSchema(USER_FIELDS.name.maxLength);

export function SettingsSheets({ controller }: { controller: SettingsController }) {
  const { t } = useTranslation();
  const { currentPerson, updateProfile, signOutSheet } = controller;
  const upiIdSchema = z
    .string()
    .trim()
    .refine((text) => text === '' || UPI_ID_PATTERN.test(text), t('settings.upi.invalid'));

  return (
    <>
      <TextSheet
        sheet={controller.nameSheet}
        title={t('settings.name.edit')}
        label={t('settings.name.label')}
        autoCapitalize="words"
        savedText={currentPerson.name}
        schema={nameSchema}
        onSave={(name) => updateProfile({ name })}
      />
      <TextSheet
        sheet={controller.upiSheet}
        title={t('settings.upi.title')}
        label={t('settings.upi.label')}
        hint={t('settings.upi.hint')}
        placeholder={t('settings.upi.placeholder')}
        autoCapitalize="none"
        inputMode="email"
        savedText={currentPerson.upiId ?? ''}
        schema={upiIdSchema}
        onSave={(upiId) => updateProfile({ upiId })}
      />
      <ConfirmSheet
        isOpen={signOutSheet.isOpen}
        onClose={signOutSheet.close}
        tone="accent"
        icon="log-out-outline"
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t('settings.signOut.confirm')}
        onConfirm={controller.signOut}
      >
        <UnsentChangesBanner />
      </ConfirmSheet>
      <DepartureSheet
        sheet={controller.deletionSheet}
        icon="trash-outline"
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
        confirmLabel={t('settings.deletion.confirm')}
        cancelLabel={t('settings.deletion.cancel')}
        onDepart={controller.deleteAccount}
      />
    </>
  );
}
