import { useTranslation } from 'react-i18next';

import { DepartureSheet } from '@/components/Household/DepartureSheet';
import { OpenBalanceRow } from '@/components/Household/OpenBalanceRow';
import { SuccessorSheet } from '@/components/Household/SuccessorSheet';
import { RowCard } from '@/components/Shared/Card';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import { TextSheet } from '@/components/Shared/TextSheet';
import { MAX_HOUSEHOLD_NAME_LENGTH } from '@/lib/constants/limits';
import { createTextSchema } from '@/lib/forms/schemas';

import type { HouseholdController } from './useHouseholdController';

const nameSchema = createTextSchema(MAX_HOUSEHOLD_NAME_LENGTH);

export function HouseholdSheets({ controller }: { controller: HouseholdController }) {
  const { t } = useTranslation();
  const { removal, transfer } = controller;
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
      {removal.member && (
        <ConfirmSheet
          {...removal.sheetProps}
          icon="person-remove-outline"
          title={t('household.remove.title', { name: removal.member.shortName })}
          message={t('household.remove.message')}
          confirmLabel={t('household.remove.confirm', {
            name: removal.member.shortName,
            householdName,
          })}
        >
          <RowCard>
            <OpenBalanceRow person={removal.member} onNavigate={removal.sheetProps.onClose} />
          </RowCard>
        </ConfirmSheet>
      )}
      <SuccessorSheet sheet={controller.successorSheet} onChange={transfer.open} />
      {transfer.member && (
        <ConfirmSheet
          {...transfer.sheetProps}
          tone="warning"
          icon="key-outline"
          title={t('household.transfer.title', { name: transfer.member.shortName })}
          message={t('household.transfer.message')}
          confirmLabel={t('household.transfer.confirm')}
        />
      )}
      <DepartureSheet
        sheet={controller.leaveSheet}
        icon="log-out-outline"
        title={t('household.leave.title', { householdName })}
        message={t('household.leave.message')}
        confirmLabel={t('household.leave.confirm')}
        cancelLabel={t('household.leave.cancel')}
        onDepart={controller.leaveCurrentHousehold}
      />
    </>
  );
}
