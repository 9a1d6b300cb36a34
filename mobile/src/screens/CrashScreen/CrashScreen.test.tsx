import { screen } from '@testing-library/react-native';
import noop from 'lodash/noop';

import { createEntry } from '@/sync/outbox';
import { buildItem } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { buildUseOperation } from '@/testing/operations';
import { getQueuedOperations, renderApp } from '@/testing/renderApp';
import { buildReplica, storeReplica } from '@/testing/replica';

const VALID_REPLICA = buildReplica({ pantryItems: [buildItem()] });
/** usePeople throws for a replica that lacks the signed-in user. */
const INVALID_REPLICA = { ...VALID_REPLICA, participants: {} };

// React logs each error that a boundary catches.
jest.spyOn(console, 'error').mockImplementation(noop);

test('Restart renders the app again', async () => {
  await storeReplica(INVALID_REPLICA);
  await renderApp();
  await screen.findByText('Something went wrong');
  await storeReplica(VALID_REPLICA);

  await pressButton('Restart Samaan');

  expect(await screen.findByText('Eggs')).toBeOnTheScreen();
});

test('Reload replaces the cached household', async () => {
  await storeReplica(INVALID_REPLICA);
  await renderApp();

  await pressButton('Reload my data');

  expect(await screen.findByText(/Your pantry is empty/)).toBeOnTheScreen();
});

test('Reload keeps the pending changes', async () => {
  const outbox = [createEntry(VALID_REPLICA, buildUseOperation())];
  await storeReplica(INVALID_REPLICA, { outbox });
  await renderApp();

  await pressButton('Reload my data');

  expect(await getQueuedOperations()).toEqual(outbox);
});
