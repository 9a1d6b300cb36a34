import { useTranslation } from 'react-i18next';

import { leaveHousehold, removeMember } from '@/api/generated';
import { useFinalStatement } from '@/components/Household/useFinalStatement';
import { useSessionStore } from '@/context/SessionContext';
import { useShowSnackbar } from '@/context/SnackbarContext';
import { useConfirmation } from '@/lib/hooks/useConfirmation';
import { usePeople } from '@/lib/hooks/usePeople';
import { useSheet } from '@/lib/hooks/useSheet';
import { useStackNavigation } from '@/navigation/useStackNavigation';
import { useRefreshHousehold, useReplica } from '@/sync/hooks';

export function useFinalStatementController(participantId: string) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showSnackbar = useShowSnackbar();
  const { setHouseholdId } = useSessionStore();
  const { getPerson, isOwner } = usePeople();
  const person = getPerson(participantId);

  const removal = useConfirmation({
    sendRequest: (userId: string) => removeMember({ path: { userId } }),
    onSuccess() {
      navigation.goBack();
      showSnackbar({ message: t('household.remove.done', { name: person.shortName }) });
    },
  });

  async function leaveCurrentHousehold(successorId: string | undefined): Promise<void> {
    await leaveHousehold({ body: { successorId } });
    await setHouseholdId(null);
  }

  return {
    ...useFinalStatement(person),
    person,
    householdName: useReplica((replica) => replica.household.name),
    canRemove: isOwner && person.status === 'member' && !person.isCurrentUser,
    removal,
    leaveSheet: useSheet(),
    leaveCurrentHousehold,
    refreshHousehold: useRefreshHousehold(),
  };
}
