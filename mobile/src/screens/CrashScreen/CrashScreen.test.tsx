import { screen } from '@testing-library/react-native';
import noop from 'lodash/noop';

import { getStorageKeys } from '@/lib/storage';
import { createEntry } from '@/sync/outbox';
import { mergeChanges } from '@/sync/replica';
import { writeSyncResult } from '@/sync/syncStorage';
import { buildChanges, buildItem, HOUSEHOLD, SESSION } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { buildUseOperation } from '@/testing/operations';
import { getQueuedOperations, renderApp } from '@/testing/renderApp';

const STORAGE_KEYS = getStorageKeys(SESSION.userId, HOUSEHOLD.id);
const EMPTY_OUTBOX = { outbox: [], rejections: [] };
const VALID_REPLICA = mergeChanges(null, buildChanges({ pantryItems: [buildItem()] }));
/** usePeople throws for a replica that lacks the signed-in user. */
const INVALID_REPLICA = { ...VALID_REPLICA, participants: {} };

// React logs each error that a boundary catches.
jest.spyOn(console, 'error').mockImplementation(noop);

test('Restart renders the app again', async () => {
  await writeSyncResult(STORAGE_KEYS, EMPTY_OUTBOX, INVALID_REPLICA);
  await renderApp();
  await screen.findByText('Something went wrong');
  await writeSyncResult(STORAGE_KEYS, EMPTY_OUTBOX, VALID_REPLICA);

  await pressButton('Restart Samaan');

  expect(await screen.findByText('Eggs')).toBeOnTheScreen();
});

test('Reload replaces the cached household', async () => {
  await writeSyncResult(STORAGE_KEYS, EMPTY_OUTBOX, INVALID_REPLICA);
  await renderApp();

  await pressButton('Reload my data');

  expect(await screen.findByText(/Your pantry is empty/)).toBeOnTheScreen();
});

test('Reload keeps the pending changes', async () => {
  const outbox = [createEntry(VALID_REPLICA, buildUseOperation())];
  await writeSyncResult(STORAGE_KEYS, { outbox, rejections: [] }, INVALID_REPLICA);
  await renderApp();

  await pressButton('Reload my data');

  expect(await getQueuedOperations()).toEqual(outbox);
});
