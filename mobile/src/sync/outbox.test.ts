import times from 'lodash/times';

import { buildReplica } from '@/testing/replica';

import { createEntry, selectBatch } from './outbox';

function buildRenameEntry(name: string) {
  return createEntry(buildReplica(), {
    type: 'update_item',
    payload: { id: 'eggs', name },
  });
}

test('a batch has at most 200 operations', () => {
  expect(selectBatch(times(201, () => buildRenameEntry('Eggs')))).toHaveLength(200);
});

test('the byte limit of a batch counts UTF-8 bytes', () => {
  const threeByteCharacters = 'अ'.repeat(200_000);

  expect(selectBatch(times(2, () => buildRenameEntry(threeByteCharacters)))).toHaveLength(1);
});

test('a batch carries no local fields', () => {
  const [operation] = selectBatch([buildRenameEntry('Eggs')]);

  expect(Object.keys(operation).sort()).toEqual(['id', 'occurredAt', 'payload', 'type']);
});
