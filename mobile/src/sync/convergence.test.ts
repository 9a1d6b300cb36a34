import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { createQueryClient } from '@/api/queryClient';
import { apiMock } from '@/testing/apiMock';
import { buildChanges, buildItem } from '@/testing/fixtures';
import { buildUseOperation } from '@/testing/operations';

import { SyncEngine } from './SyncEngine';

const INITIAL_QUANTITY = 100;
const USER_IDS = ['ananya', 'rohan', 'meera'];

const stepsArbitrary = fc.array(
  fc.record({
    userId: fc.constantFrom(...USER_IDS),
    action: fc.constantFrom('use', 'sync', 'restart'),
    network: fc.constantFrom('working', 'dropsRequest', 'dropsResponse'),
  }),
  { maxLength: 30, size: 'max' },
);

/** Applies each operation id once, as the server does. The server's own property test covers that. */
function startModelServer() {
  const server = { network: 'working', appliedIds: new Set() };
  const getChanges = () =>
    buildChanges({
      cursor: server.appliedIds.size + 1,
      pantryItems: [buildItem({ quantity: INITIAL_QUANTITY - server.appliedIds.size })],
    });
  const buildReply = (body) => (server.network === 'working' ? [200, body] : [504]);

  apiMock.onGet(/^\/sync/).reply(() => buildReply(getChanges()));
  apiMock.onPost('/sync').reply(({ data }) => {
    const results = JSON.parse(data).operations.map(({ id }) => ({ id, status: 'applied' }));
    if (server.network !== 'dropsRequest') {
      results.forEach(({ id }) => server.appliedIds.add(id));
    }
    return buildReply({ results, changes: getChanges() });
  });
  return server;
}

async function startEngine(userId: string) {
  const engine = new SyncEngine(createQueryClient(), userId, 'household');
  await engine.start();
  return engine;
}

/** Runs `steps`, then syncs twice on a working network. Returns the quantity on each phone. */
async function runSteps(steps) {
  await AsyncStorage.clear();
  const server = startModelServer();
  const engines = {};
  for (const userId of USER_IDS) {
    engines[userId] = await startEngine(userId);
  }

  const finalSteps = [...USER_IDS, ...USER_IDS].map((userId) => ({
    userId,
    action: 'sync',
    network: 'working',
  }));
  for (const { userId, action, network } of [...steps, ...finalSteps]) {
    server.network = network;
    if (action === 'use') {
      await engines[userId].enqueueOperations([buildUseOperation()]);
    } else if (action === 'restart') {
      engines[userId].stop();
      engines[userId] = await startEngine(userId);
    }
    await engines[userId].sync();
  }
  return USER_IDS.map((userId) => engines[userId].getState().replica.pantryItems.eggs.quantity);
}

test('three phones count every use once, despite lost requests, lost responses and restarts', async () => {
  jest.useFakeTimers();

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const expected = INITIAL_QUANTITY - steps.filter(({ action }) => action === 'use').length;

      expect(await runSteps(steps)).toEqual([expected, expected, expected]);
    }),
    { seed: 402, numRuns: 50 },
  );
});
