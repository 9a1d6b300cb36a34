import { screen } from '@testing-library/react-native';

import { mockReplica } from '@/testing/apiMock';
import { buildItem } from '@/testing/fixtures';
import { pressButton } from '@/testing/interactions';
import { POTATO } from '@/testing/pantryFixtures';
import { getQueuedOperations, renderScreen } from '@/testing/renderApp';

test('with nothing due, a check can be started anyway', async () => {
  mockReplica({ pantryItems: [POTATO] });
  await renderScreen('StockCheck');

  await pressButton('Check 1 item anyway');

  expect(screen.getByText('Potato: how much is left?')).toBeOnTheScreen();
});

describe('with two items due', () => {
  beforeEach(async () => {
    const stockCheckRequestedAt = '2027-01-04T03:30:00Z';
    mockReplica({
      pantryItems: [buildItem({ stockCheckRequestedAt }), { ...POTATO, stockCheckRequestedAt }],
    });
    await renderScreen('StockCheck');
  });

  test.each([
    [/^Finished/, 0],
    [/^Some/, 3],
    [/^Plenty/, 6],
  ])('%s counts %i of six pieces', async (buttonName, countedQuantity) => {
    await pressButton(buttonName);

    expect(await getQueuedOperations()).toMatchObject([
      { payload: { itemId: 'eggs', kind: 'use', countedQuantity } },
    ]);
  });

  test('skipping advances without a count', async () => {
    await pressButton('Skip this one');

    expect(screen.getByText('Potato: how much is left?')).toBeOnTheScreen();
    expect(await getQueuedOperations()).toEqual([]);
  });

  test('Undo asks again with the earlier quantity', async () => {
    await pressButton(/^Finished/);

    await pressButton('Undo');

    expect(await screen.findByText(/^6 pc on record/)).toBeOnTheScreen();
  });

  test('finished items can be added to the cart at the end', async () => {
    await pressButton(/^Plenty/);
    await pressButton(/^Finished/);

    await pressButton('Add 1 finished item to cart');

    expect((await getQueuedOperations()).at(-1)).toMatchObject({
      type: 'create_cart_line',
      payload: { itemId: 'potato' },
    });
  });
});
