import { screen } from '@testing-library/react-native';

import { getStorageKeys } from '@/lib/storage';
import { createEntry } from '@/sync/outbox';
import { mergeChanges } from '@/sync/replica';
import { writeSyncResult } from '@/sync/syncStorage';
import { apiMock } from '@/testing/apiMock';
import { buildChanges, buildItem, HOUSEHOLD, SESSION } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { buildUseOperation } from '@/testing/operations';
import { getQueuedOperations, renderTab } from '@/testing/renderApp';

const STORAGE_KEYS = getStorageKeys(SESSION.userId, HOUSEHOLD.id);
const REPLICA = mergeChanges(null, buildChanges({ pantryItems: [buildItem()] }));

describe('when requests time out', () => {
  beforeEach(async () => {
    apiMock.onPost('/sync').timeout();
    await writeSyncResult(
      STORAGE_KEYS,
      { outbox: [createEntry(REPLICA, buildUseOperation())], rejections: [] },
      REPLICA,
    );
    await renderTab('Pantry');
  });

  test('the cached pantry is shown', () => {
    expect(screen.getByText('Eggs')).toBeOnTheScreen();
  });

  test('the banner opens the list of pending changes', async () => {
    await pressButton(/1 change will sync when you reconnect/);

    expect(screen.getByText(/Used 1 pc/)).toBeOnTheScreen();
  });
});

describe('a rejected duplicate expense', () => {
  beforeEach(async () => {
    const entry = createEntry(REPLICA, {
      type: 'create_expense',
      payload: { id: 'expense', title: 'DMart', amountPaise: 10_000 },
    });
    const error = { code: 'duplicate_bill', message: 'This bill is already saved.' };
    await writeSyncResult(STORAGE_KEYS, { outbox: [], rejections: [{ entry, error }] }, REPLICA);
    await renderTab('Pantry');
    await pressButton(/1 change wasn't saved/);
  });

  test('shows its reason', () => {
    expect(screen.getByText('This bill is already saved.')).toBeOnTheScreen();
  });

  test('is queued again by Save anyway', async () => {
    await pressButton('Save anyway');

    expect(await getQueuedOperations()).toMatchObject([
      { payload: { id: 'expense', allowDuplicate: true } },
    ]);
  });

  test('is removed by Discard', async () => {
    await pressButton('Discard');

    expect(screen.queryByText("1 change wasn't saved")).not.toBeOnTheScreen();
  });
});
