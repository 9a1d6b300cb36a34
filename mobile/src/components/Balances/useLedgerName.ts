import { useTrip } from '@/components/Expenses/ledgerHooks';
import { useReplica } from '@/sync/hooks';

/** The name of the trip `tripId`, or of the household. */
export function useLedgerName(tripId?: string): string {
  const householdName = useReplica((replica) => replica.household.name);
  return useTrip(tripId)?.name ?? householdName;
}
