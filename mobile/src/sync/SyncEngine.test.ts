import AsyncStorage from '@react-native-async-storage/async-storage';

import { createQueryClient } from '@/api/queryClient';
import { LEDGER_QUERY_KEY } from '@/api/queryKeys';
import { getStorageKeys, MAX_STORED_BYTES } from '@/lib/storage';
import { apiMock, mockReplica } from '@/testing/apiMock';
import { buildCartLine, buildChanges, buildItem } from '@/testing/fixtures';
import { buildStatusOperation, buildUseOperation } from '@/testing/operations';

import { SyncEngine } from './SyncEngine';

const STORAGE_KEYS = getStorageKeys('ananya', 'household');

async function startEngine(userId = 'ananya', queryClient = createQueryClient()) {
  const engine = new SyncEngine(queryClient, userId, 'household');
  await engine.start();
  return engine;
}

async function queueUse(engine: SyncEngine) {
  await engine.enqueueOperations([buildUseOperation()]);
  await engine.sync();
}

function buildReply(request, status, rows) {
  const results = JSON.parse(request.data).operations.map(({ id }) => ({ id, status }));
  return [200, { results, changes: buildChanges({ cursor: 2, ...rows }) }];
}

beforeEach(() => {
  jest.useFakeTimers();
  mockReplica({ pantryItems: [buildItem({ quantity: 6 })] });
  apiMock.onPost('/sync').networkError();
});

afterEach(() => {
  jest.clearAllTimers();
});

test('an offline use shows at once', async () => {
  const engine = await startEngine();

  void engine.enqueueOperations([buildUseOperation()]);

  expect(engine.getState().replica.pantryItems.eggs.quantity).toBe(5);
});

test('a restart without a connection shows the cache with the queued use', async () => {
  await queueUse(await startEngine());

  const restartedEngine = await startEngine();

  expect(restartedEngine.getState().replica.pantryItems.eggs.quantity).toBe(5);
});

test.each([401, 429, 500])('a %i keeps the outbox', async (status) => {
  apiMock.onPost('/sync').reply(status);
  const engine = await startEngine();

  await queueUse(engine);

  expect(engine.getState().outbox).toHaveLength(1);
});

test("one user's outbox is not sent as another's", async () => {
  await queueUse(await startEngine('ananya'));
  apiMock.resetHistory();

  await startEngine('rohan');

  expect(apiMock.history.post).toHaveLength(0);
});

test('an acknowledged use is not counted twice', async () => {
  apiMock
    .onPost('/sync')
    .reply((request) =>
      buildReply(request, 'applied', { pantryItems: [buildItem({ quantity: 5 })] }),
    );
  const engine = await startEngine();

  await engine.enqueueOperations([buildUseOperation()]);
  await engine.syncToCursor(2);

  expect(engine.getState().replica.pantryItems.eggs.quantity).toBe(5);
});

test('a rejected operation moves from the outbox to the rejections', async () => {
  apiMock.onPost('/sync').reply((request) => buildReply(request, 'rejected', {}));
  const engine = await startEngine();

  await queueUse(engine);

  expect(engine.getState()).toMatchObject({
    outbox: [],
    rejections: [{ entry: { subject: { name: 'Eggs' } } }],
  });
});

test('a failed sync is retried', async () => {
  const engine = await startEngine();
  await queueUse(engine);
  apiMock.onPost('/sync').reply((request) => buildReply(request, 'applied', {}));

  await jest.advanceTimersByTimeAsync(60_000);

  expect(engine.getState().outbox).toEqual([]);
});

test('three lines ticked during a slow sync all stay ticked', async () => {
  const cartLines = ['first', 'second', 'third'].map((id) => buildCartLine({ id, itemId: null }));
  mockReplica({ cartLines });
  const engine = await startEngine();
  apiMock.onGet(/^\/sync/).reply(async () => {
    await engine.enqueueOperations(cartLines.map(({ id }) => buildStatusOperation(id, 'bought')));
    return [200, buildChanges({ cursor: 2, cartLines })];
  });

  await engine.sync();

  expect(Object.values(engine.getState().replica.cartLines).map(({ status }) => status)).toEqual([
    'bought',
    'bought',
    'bought',
  ]);
});

test('an unreadable replica is fetched in full, with the outbox', async () => {
  await queueUse(await startEngine());
  await AsyncStorage.setItem(STORAGE_KEYS.replica, '{"version":1,"repl');

  await startEngine();

  expect(JSON.parse(apiMock.history.post.at(-1).data)).toMatchObject({
    since: 0,
    operations: [{ type: 'create_stock_event' }],
  });
});

test('resync_required replaces the replica', async () => {
  const engine = await startEngine();
  apiMock
    .onGet(/^\/sync/)
    .reply(({ url }) =>
      url.includes('since=0')
        ? [200, buildChanges({ pantryItems: [buildItem({ id: 'milk' })] })]
        : [409, { code: 'resync_required' }],
    );

  await engine.sync();

  expect(Object.keys(engine.getState().replica.pantryItems)).toEqual(['milk']);
});

test('a new ledgerVersion invalidates money queries', async () => {
  const queryClient = createQueryClient();
  const engine = await startEngine('ananya', queryClient);
  queryClient.setQueryData([LEDGER_QUERY_KEY, 'balances'], []);
  mockReplica({ cursor: 2, ledgerVersion: 2 });

  await engine.sync();

  expect(queryClient.getQueryState([LEDGER_QUERY_KEY, 'balances']).isInvalidated).toBe(true);
});

test('a response that arrives after stop is not stored', async () => {
  const engine = new SyncEngine(createQueryClient(), 'ananya', 'household');
  apiMock.onGet(/^\/sync/).reply(() => {
    engine.stop();
    return [200, buildChanges()];
  });

  await engine.start();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('an operation that would overflow the outbox is refused', async () => {
  const engine = await startEngine();
  const payload = { id: 'eggs', name: 'x'.repeat(MAX_STORED_BYTES) };

  await expect(engine.enqueueOperations([{ type: 'update_item', payload }])).rejects.toThrow(
    'Too many changes are waiting',
  );
});

test('an outbox in format 1 opens', async () => {
  const entry = {
    id: 'operation',
    type: 'delete_item',
    occurredAt: '2027-01-08T04:00:00.000Z',
    payload: { id: 'eggs' },
    subject: { name: 'Eggs' },
  };
  await AsyncStorage.setItem(
    'user/ananya/household/household/outbox',
    JSON.stringify({ version: 1, outbox: [entry], rejections: [] }),
  );

  const engine = await startEngine();

  expect(engine.getState().outbox).toEqual([entry]);
});
