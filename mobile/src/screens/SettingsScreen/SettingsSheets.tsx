import { useTranslation } from 'react-i18next';

import { PatchedUpdateUserRequestSchema } from '@/api/generated/schemas.gen';
import { DepartureSheet } from '@/components/Household/DepartureSheet';
import { UpiIdSheet } from '@/components/Household/UpiIdSheet';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { TextSheet } from '@/components/Shared/TextSheet';
import { UnsentChangesBanner } from '@/components/Sync/UnsentChangesBanner';
import { createTextSchema } from '@/lib/forms/schemas';

import { OpenBalances } from './OpenBalances';
import type { SettingsController } from './useSettingsController';

const nameSchema = createTextSchema(PatchedUpdateUserRequestSchema.properties.name.maxLength);

export function SettingsSheets({ controller }: { controller: SettingsController }) {
  const { t } = useTranslation();
  const { currentPerson, updateProfile, signOutSheet } = controller;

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
      <UpiIdSheet sheet={controller.upiSheet} />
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
      >
        <OpenBalances onNavigate={controller.deletionSheet.close} />
      </DepartureSheet>
    </>
  );
}
