import { useTranslation } from 'react-i18next';

import {
  leaveHousehold,
  type PatchedUpdateHouseholdRequest,
  regenerateInvite,
  removeMember,
  transferOwnership,
  updateHousehold,
} from '@/api/generated';
import { useServices } from '@/context/ServicesContext';
import { useSessionStore } from '@/context/SessionContext';
import { useShowError } from '@/context/SnackbarContext';
import { buildInviteLink } from '@/lib/domain/inviteCode';
import type { Person } from '@/lib/domain/people';
import { usePeople } from '@/lib/hooks/usePeople';
import { useSheet } from '@/lib/hooks/useSheet';
import { useHouseholdMutation, useRefreshHousehold, useReplica } from '@/sync/hooks';

/** The state of a ConfirmSheet for a request about one member. */
function useMemberConfirmation(sendRequest: (userId: string) => Promise<unknown>) {
  const sheet = useSheet<Person>();
  const mutation = useHouseholdMutation(sendRequest);
  const userId = sheet.value?.userId;

  return {
    member: sheet.value,
    open: sheet.open,
    sheetProps: {
      isOpen: sheet.isOpen,
      isBusy: mutation.isPending,
      error: mutation.error,
      onClose: sheet.close,
      onClosed: mutation.reset,
      onConfirm: () => userId && mutation.mutate(userId, { onSuccess: sheet.close }),
    },
  };
}

export function useHouseholdController() {
  const { t } = useTranslation();
  const { shareText } = useServices();
  const { setHouseholdId } = useSessionStore();
  const showError = useShowError();
  const household = useReplica((replica) => replica.household);
  const { members, isOwner } = usePeople();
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
    ).catch(showError);
  }

  async function leaveCurrentHousehold(successorId: string | undefined): Promise<void> {
    await leaveHousehold({ body: { successorId } });
    await setHouseholdId(null);
  }

  return {
    household,
    members,
    isOwner,
    refreshHousehold: useRefreshHousehold(),
    shareInvite,
    regenerateInviteCode: () => inviteMutation.mutate(undefined, { onError: showError }),
    isRegenerating: inviteMutation.isPending,
    renameHousehold: (name: string) => updateMutation.mutateAsync({ name }),
    setIsMoneyShared: (isMoneyShared: boolean) =>
      updateMutation.mutate({ isMoneyShared }, { onError: showError }),
    isUpdating: updateMutation.isPending,
    leaveCurrentHousehold,
    renameSheet: useSheet(),
    successorSheet: useSheet(),
    leaveSheet: useSheet(),
    removal: useMemberConfirmation((userId) => removeMember({ path: { userId } })),
    transfer: useMemberConfirmation((userId) => transferOwnership({ body: { userId } })),
  };
}

export type HouseholdController = ReturnType<typeof useHouseholdController>;
