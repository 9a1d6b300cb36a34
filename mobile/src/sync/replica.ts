import dayjs from 'dayjs';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';

import type {
  CartLine,
  Household,
  PantryItem,
  Participant,
  Suggestion,
  SyncChanges,
  Trip,
} from '@/api/generated';

/** A first sync omits lines that were bought longer ago, and later syncs drop them to match. */
const BOUGHT_LINE_RETENTION_DAYS = 3;

/** `isPending` marks a row that an operation in the outbox has changed. */
export type ReplicaItem = PantryItem & { isPending?: boolean };
export type ReplicaCartLine = CartLine & { isPending?: boolean };

/** The household's rows by id. A row or collection keeps its identity until it changes. */
export interface Replica {
  cursor: number;
  ledgerVersion: number;
  household: Household;
  participants: Record<string, Participant>;
  pantryItems: Record<string, ReplicaItem>;
  cartLines: Record<string, ReplicaCartLine>;
  /** Keyed by item id. */
  suggestions: Record<string, Suggestion>;
  trips: Record<string, Trip>;
}

function mergeRows<Row extends { id: string; isDeleted?: boolean }>(
  rowsById: Record<string, Row> | undefined,
  changedRows: Row[],
  isRetained: (row: Row) => boolean = () => true,
): Record<string, Row> {
  if (rowsById && changedRows.length === 0) {
    return rowsById;
  }
  const retainedRows = Object.values(rowsById ?? {}).filter(isRetained);
  const latestRows = Object.values(keyBy([...retainedRows, ...changedRows], 'id'));
  return keyBy(
    latestRows.filter((row) => !row.isDeleted),
    'id',
  );
}

function isOpenOrRecent({ boughtAt }: CartLine): boolean {
  return !boughtAt || dayjs().diff(boughtAt, 'day') < BOUGHT_LINE_RETENTION_DAYS;
}

/** Applies the server's `changes` to `replica`, which is null for a full sync. */
export function mergeChanges(replica: Replica | null, changes: SyncChanges): Replica {
  return {
    cursor: changes.cursor,
    ledgerVersion: changes.ledgerVersion,
    household:
      replica && isEqual(replica.household, changes.household)
        ? replica.household
        : changes.household,
    participants: mergeRows(replica?.participants, changes.participants),
    pantryItems: mergeRows(replica?.pantryItems, changes.pantryItems),
    cartLines: mergeRows(replica?.cartLines, changes.cartLines, isOpenOrRecent),
    suggestions: mergeRows(replica?.suggestions, changes.suggestions),
    trips: mergeRows(replica?.trips, changes.trips),
  };
}
