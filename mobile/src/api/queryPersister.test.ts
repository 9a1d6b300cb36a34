import { MAX_STORED_BYTES } from '@/lib/storage';

import { serializeRecentQueries } from './queryPersister';

function serializeStates(states: object[]) {
  const queries = states.map((state, index) => ({ queryHash: String(index), state }));
  return serializeRecentQueries({
    buster: '1',
    timestamp: 0,
    clientState: { mutations: [], queries },
  });
}

test('the older query is dropped when both do not fit', () => {
  const data = 'x'.repeat(MAX_STORED_BYTES * 0.6);

  const stored = JSON.parse(
    serializeStates([
      { data, dataUpdatedAt: 1 },
      { data, dataUpdatedAt: 2 },
    ]),
  );

  expect(stored.clientState.queries.map((query) => query.queryHash)).toEqual(['1']);
});

test('the token in a failed request is not stored', () => {
  const error = { config: { headers: { Authorization: 'Bearer secret' } } };

  expect(serializeStates([{ data: [], error, fetchFailureReason: error }])).not.toContain('secret');
});
