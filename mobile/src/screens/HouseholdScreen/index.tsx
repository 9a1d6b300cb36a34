import { useTranslation } from 'react-i18next';

import { RowCard } from '@/components/Shared/Card';
import { Header } from '@/components/Shared/Header';
import { MenuRow } from '@/components/Shared/MenuRow';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { Switch } from '@/components/Shared/Toggle';

import { GuestSection } from './GuestSection';
import { HouseholdSheets } from './HouseholdSheets';
import { InviteSection } from './InviteSection';
import { MemberSections } from './MemberSections';
import { useHouseholdController } from './useHouseholdController';

export function HouseholdScreen() {
  const { t } = useTranslation();
  const controller = useHouseholdController();
  const { household, members, isOwner } = controller;
  const canTransfer = isOwner && members.length > 1;

  return (
    <Screen header={<Header title={t('household.title')} />}>
      <ScrollBody onRefresh={controller.refreshHousehold}>
        <InviteSection controller={controller} />

        <MemberSections controller={controller} />

        <SectionHeader
          title={household.name}
          link={{ label: t('household.rename'), onPress: controller.renameSheet.open }}
        />
        <RowCard>
          <MenuRow
            icon="wallet-outline"
            title={t('onboarding.setup.sharedMoney')}
            subtitle={t(isOwner ? 'onboarding.setup.sharedMoneyHint' : 'household.ownerOnly')}
            trailingControl={
              <Switch
                label={t('onboarding.setup.sharedMoney')}
                isChecked={household.isMoneyShared}
                isDisabled={!isOwner || controller.isUpdating}
                onChange={controller.setIsMoneyShared}
              />
            }
          />
          {canTransfer && (
            <MenuRow
              icon="key-outline"
              title={t('household.transfer.row')}
              onPress={controller.successorSheet.open}
            />
          )}
          <MenuRow
            icon="log-out-outline"
            title={t('household.leave.row')}
            subtitle={t('household.leave.hint')}
            onPress={() => controller.openFinalStatement(controller.currentPerson)}
          />
        </RowCard>
        <GuestSection />
      </ScrollBody>
      <HouseholdSheets controller={controller} />
    </Screen>
  );
}
