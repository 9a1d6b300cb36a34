import { useTranslation } from 'react-i18next';

import {
  type PatchedUpdateHouseholdRequest,
  regenerateInvite,
  transferOwnership,
  updateHousehold,
} from '@/api/generated';
import { useShowError } from '@/context/SnackbarContext';
import { buildInviteLink } from '@/lib/domain/inviteCode';
import type { Person } from '@/lib/domain/people';
import { useConfirmation } from '@/lib/hooks/useConfirmation';
import { usePeople } from '@/lib/hooks/usePeople';
import { useShareText } from '@/lib/hooks/useShareText';
import { useSheet } from '@/lib/hooks/useSheet';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { useHouseholdMutation, useRefreshHousehold, useReplica } from '@/sync/hooks';

async function requestTransfer({ id, userId }: Person): Promise<void> {
  if (userId === null) {
    throw new Error(`The participant ${id} has no userId, so cannot be the owner`);
  }
  await transferOwnership({ body: { userId } });
}

export function useHouseholdController() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const shareText = useShareText();
  const showError = useShowError();
  const household = useReplica((replica) => replica.household);
  const { people, members, currentPerson, isOwner } = usePeople();
  const updateMutation = useHouseholdMutation((body: PatchedUpdateHouseholdRequest) =>
    updateHousehold({ body }),
  );
  const inviteMutation = useHouseholdMutation(() => regenerateInvite());

  function shareInvite(): void {
    const { name: householdName, inviteCode } = household;
    shareText(
      t('household.invite.message', {
        householdName,
        inviteCode,
        link: buildInviteLink(inviteCode),
      }),
    );
  }

  return {
    household,
    members,
    formerMembers: people.filter(({ status, userId }) => status === 'former' && userId !== null),
    currentPerson,
    isOwner,
    refreshHousehold: useRefreshHousehold(),
    shareInvite,
    regenerateInviteCode: () => inviteMutation.mutate(undefined, { onError: showError }),
    isRegenerating: inviteMutation.isPending,
    renameHousehold: (name: string) => updateMutation.mutateAsync({ name }),
    setIsMoneyShared: (isMoneyShared: boolean) =>
      updateMutation.mutate({ isMoneyShared }, { onError: showError }),
    isUpdating: updateMutation.isPending,
    openFinalStatement: ({ id }: Person) =>
      navigation.navigate('FinalStatement', { participantId: id }),
    renameSheet: useSheet(),
    successorSheet: useSheet(),
    transfer: useConfirmation({ sendRequest: requestTransfer }),
  };
}

export type HouseholdController = ReturnType<typeof useHouseholdController>;
