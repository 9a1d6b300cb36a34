import { screen } from '@testing-library/react-native';

import { apiMock, mockReplica } from '@/testing/apiMock';
import { buildItem } from '@/testing/fixtures';
import { buildStockEvent } from '@/testing/pantryFixtures';
import { renderScreen } from '@/testing/renderApp';

beforeEach(() => {
  mockReplica({ pantryItems: [buildItem()] });
  const firstPage = { results: [buildStockEvent({ at: new Date().toISOString() })], next: 'older' };
  apiMock.onGet('/stock-events?itemId=eggs&page=1').reply(200, firstPage);
  const olderEvent = buildStockEvent({ id: 'older', participantId: 'meera' });
  apiMock.onGet(/page=2/).reply(200, { results: [olderEvent], next: null });
});

test('an event shows when it happened', async () => {
  await renderScreen('ItemHistory', { itemId: 'eggs' });

  expect(await screen.findByText(/^Today, \d+:\d\d [ap]m$/)).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  await renderScreen('ItemHistory', { itemId: 'eggs' });

  expect(await screen.findByText('Meera used 2 pc')).toBeOnTheScreen();
});
