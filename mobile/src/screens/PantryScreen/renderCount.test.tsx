import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { apiMock, mockReplica } from '@/testing/apiMock';
import { buildChanges, buildItem } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { renderTab } from '@/testing/renderApp';
import { trackRowRenders } from '@/testing/rowRenders';

const ITEMS = times(1000, (index) =>
  buildItem({ id: `item-${index}`, name: `Item ${1000 + index}` }),
);
const takeRenderedTitles = trackRowRenders();

beforeEach(async () => {
  mockReplica({ pantryItems: ITEMS });
  await renderTab('Pantry');
});

test('1,000 items render only the rows near the viewport', () => {
  const titles = takeRenderedTitles();

  expect(titles).toContain('Item 1000');
  expect(titles.length).toBeLessThan(40);
});

test('using one of 1,000 items renders only its row, through to the sync', async () => {
  const syncedItem = buildItem({ id: 'item-3', name: 'Item 1003', quantity: 5, dailyRate: 1 });
  apiMock.onPost('/sync').reply(({ data }) => [
    200,
    {
      results: [{ id: JSON.parse(data).operations[0].id, status: 'applied' }],
      changes: buildChanges({ cursor: 2, participants: [], pantryItems: [syncedItem] }),
    },
  ]);
  takeRenderedTitles();

  await pressButton('Use 1 pc of Item 1003');
  await screen.findByText('5 days');

  expect(takeRenderedTitles()).toEqual(['Item 1003']);
});
