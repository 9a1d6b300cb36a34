import { screen } from '@testing-library/react-native';

import { createEntry } from '@/sync/outbox';
import { apiMock } from '@/testing/apiMock';
import { buildItem } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { buildUseOperation } from '@/testing/operations';
import { getQueuedOperations, renderTab } from '@/testing/renderApp';
import { buildReplica, storeReplica } from '@/testing/replica';

const REPLICA = buildReplica({ pantryItems: [buildItem()] });

describe('when requests time out', () => {
  beforeEach(async () => {
    apiMock.onPost('/sync').timeout();
    await storeReplica(REPLICA, { outbox: [createEntry(REPLICA, buildUseOperation())] });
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
    await storeReplica(REPLICA, { rejections: [{ entry, error }] });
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
