import type { Trip } from '@/api/generated';
import type { Person } from '@/lib/domain/people';
import { usePeople } from '@/lib/hooks/usePeople';
import { useReplica } from '@/sync/hooks';

export function useTrip(tripId: string | null | undefined): Trip | undefined {
  return useReplica((replica) => (tripId ? replica.trips[tripId] : undefined));
}

/** Who can pay or share a new expense of the trip `tripId`, or of the household. */
export function useLedgerPeople(tripId?: string | null): Person[] {
  const { people, members } = usePeople();
  const trip = useTrip(tripId);
  return trip
    ? people.filter(({ id, status }) => status !== 'former' && trip.participantIds.includes(id))
    : members;
}

/** Whether nobody will owe anything for a new expense. The setting does not apply to trips. */
export function useIsMoneyShared(tripId?: string | null): boolean {
  return useReplica((replica) => replica.household.isMoneyShared) && !tripId;
}

/** Returns a test of whether the server lets this user delete or restore a record. */
export function useCanDelete(): (record: { createdById: string }) => boolean {
  const { currentPerson, isOwner } = usePeople();
  return (record) => isOwner || record.createdById === currentPerson.id;
}
