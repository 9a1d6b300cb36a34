import { useTranslation } from 'react-i18next';

import { SuccessorSheet } from '@/components/Household/SuccessorSheet';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { TextSheet } from '@/components/Shared/TextSheet';
import { MAX_HOUSEHOLD_NAME_LENGTH } from '@/lib/constants/limits';
import { createTextSchema } from '@/lib/forms/schemas';

import type { HouseholdController } from './useHouseholdController';

const nameSchema = createTextSchema(MAX_HOUSEHOLD_NAME_LENGTH);

export function HouseholdSheets({ controller }: { controller: HouseholdController }) {
  const { t } = useTranslation();
  const { transfer } = controller;
  const householdName = controller.household.name;

  return (
    <>
      <TextSheet
        sheet={controller.renameSheet}
        title={t('household.rename')}
        label={t('onboarding.setup.householdName')}
        autoCapitalize="words"
        savedText={householdName}
        schema={nameSchema}
        onSave={controller.renameHousehold}
      />

      <SuccessorSheet sheet={controller.successorSheet} onChange={transfer.open} />
      {transfer.subject && (
        <ConfirmSheet
          {...transfer.sheetProps}
          tone="warning"
          icon="key-outline"
          title={t('household.transfer.title', { name: transfer.subject.shortName })}
          message={t('household.transfer.message')}
          confirmLabel={t('household.transfer.confirm')}
        />
      )}
    </>
  );
}
