import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonAvatar } from '@/components/Shared/Avatar';
import { Banner } from '@/components/Shared/Banner';
import { RowCard } from '@/components/Shared/Card';
import { ConfirmSheet } from '@/components/Shared/ConfirmSheet';
import type { IconName } from '@/components/Shared/Icon';
import { Row } from '@/components/Shared/Row';
import { TextLink } from '@/components/Shared/TextLink';
import { UnsentChangesBanner } from '@/components/Sync/UnsentChangesBanner';
import { usePeople } from '@/lib/hooks/usePeople';
import { type SheetState, useSheet } from '@/lib/hooks/useSheet';
import { useReplica } from '@/sync/hooks';

import { SuccessorSheet } from './SuccessorSheet';

interface DepartureSheetProps {
  sheet: SheetState;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  /** `successorId` is the next owner's user id, when the owner leaves other members behind. */
  onDepart: (successorId: string | undefined) => Promise<void>;
  children?: ReactNode;
}

/** Confirms leaving the household or deleting the account, and states the consequences. */
export function DepartureSheet({
  sheet,
  onDepart,
  children,
  ...confirmProps
}: DepartureSheetProps) {
  const { t } = useTranslation();
  const householdName = useReplica((replica) => replica.household.name);
  const { members, isOwner } = usePeople();
  const successorSheet = useSheet();
  const [selectedId, setSelectedId] = useState<string>();
  const departMutation = useMutation({ mutationFn: onDepart });

  const otherMembers = members.filter((member) => !member.isCurrentUser);
  const successor = isOwner
    ? (otherMembers.find(({ id }) => id === selectedId) ?? otherMembers[0])
    : undefined;

  return (
    <ConfirmSheet
      {...confirmProps}
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      onClosed={departMutation.reset}
      isBusy={departMutation.isPending}
      error={departMutation.error}
      onConfirm={() => departMutation.mutate(successor?.userId ?? undefined)}
    >
      {otherMembers.length === 0 ? (
        <Banner
          tone="danger"
          title={t('household.soleMemberTitle', { householdName })}
          message={t('household.soleMemberMessage')}
        />
      ) : (
        <>
          <UnsentChangesBanner />

          {successor && (
            <RowCard>
              <Row
                title={t('household.becomesOwner', { name: successor.shortName })}
                subtitle={householdName}
                leading={<PersonAvatar person={successor} size={40} />}
                trailingControl={
                  otherMembers.length > 1 && (
                    <TextLink
                      label={t('household.changeSuccessor')}
                      onPress={successorSheet.open}
                    />
                  )
                }
              />
            </RowCard>
          )}
          {children}
        </>
      )}
      <SuccessorSheet
        sheet={successorSheet}
        successor={successor}
        onChange={({ id }) => setSelectedId(id)}
      />
    </ConfirmSheet>
  );
}
