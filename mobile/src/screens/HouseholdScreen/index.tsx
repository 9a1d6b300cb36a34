import { useTranslation } from 'react-i18next';

import { PersonAvatar } from '@/components/Shared/Avatar';
import { Badge } from '@/components/Shared/Badge';
import { RowCard } from '@/components/Shared/Card';
import { Header } from '@/components/Shared/Header';
import { MenuRow } from '@/components/Shared/MenuRow';
import { Row } from '@/components/Shared/Row';
import { Screen, ScrollBody } from '@/components/Shared/Screen';
import { SectionHeader } from '@/components/Shared/SectionHeader';
import { TextLink } from '@/components/Shared/TextLink';
import { Switch } from '@/components/Shared/Toggle';
import { formatMonth } from '@/lib/format/date';

import { GuestSection } from './GuestSection';
import { HouseholdSheets } from './HouseholdSheets';
import { InviteSection } from './InviteSection';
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

        <SectionHeader title={t('household.members')} detail={members.length} />
        <RowCard>
          {members.map((member) => (
            <Row
              key={member.id}
              title={member.name}
              subtitle={
                member.isCurrentUser
                  ? t('common.you')
                  : t('household.joined', { month: formatMonth(member.createdAt) })
              }
              leading={<PersonAvatar person={member} size={40} />}
              trailing={
                member.userId === household.ownerId && (
                  <Badge tone="accent" label={t('household.owner')} />
                )
              }
              trailingControl={
                isOwner &&
                !member.isCurrentUser && (
                  <TextLink
                    label={t('household.remove.link')}
                    accessibilityLabel={t('household.remove.linkLabel', { name: member.name })}
                    onPress={() => controller.removal.open(member)}
                  />
                )
              }
            />
          ))}
        </RowCard>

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
            subtitle={canTransfer && t('household.leave.ownerHint')}
            onPress={controller.leaveSheet.open}
          />
        </RowCard>
        <GuestSection />
      </ScrollBody>
      <HouseholdSheets controller={controller} />
    </Screen>
  );
}
