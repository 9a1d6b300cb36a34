import { useOpenLedgersQuery } from '@/api/balances';
import type { Person } from '@/lib/domain/people';
import { buildStatement } from '@/lib/domain/statement';
import { formatFinalStatement } from '@/lib/format/payments';
import { usePeople } from '@/lib/hooks/usePeople';
import { useShareText } from '@/lib/hooks/useShareText';
import { useToday } from '@/lib/hooks/useToday';
import { useReplica } from '@/sync/hooks';

/** `statement` is undefined until `query` has loaded. */
export function useFinalStatement({ id, name }: Person) {
  const { getPerson } = usePeople();
  const shareText = useShareText();
  const date = useToday();
  const householdName = useReplica((replica) => replica.household.name);
  const trips = useReplica((replica) => replica.trips);
  const query = useOpenLedgersQuery();

  const getLedgerName = (tripId?: string) =>
    tripId ? (trips[tripId]?.name ?? '…') : householdName;
  const statement = query.data && buildStatement(id, query.data, { getPerson, getLedgerName });

  function shareStatement(): void {
    if (statement) {
      shareText(formatFinalStatement(statement, { name, householdName, date }));
    }
  }

  return { query, statement, shareStatement };
}
