/** Prefix of every query that reads money records. A new ledgerVersion invalidates them. */
export const LEDGER_QUERY_KEY = 'ledger';

/** Prefix of every query that depends on stock. A changed pantry item invalidates them. */
export const PANTRY_QUERY_KEY = 'pantry';

/** The entry that holds the replica and the outbox. Only SyncEngine writes it. */
export const SYNC_QUERY_KEY = 'sync';
