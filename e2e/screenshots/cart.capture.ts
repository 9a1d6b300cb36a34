import { test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { addExpense } from '../support/expenses';
import { pressButton } from '../support/interactions';
import { addItem, openCartTab, typeCartEntry } from '../support/pantry';
import { createMembers, signInDemoOwner } from '../support/users';

const LONG_NAME = 'Kashmiri Mongra Saffron Premium Gift Box';

test('Cart', async ({ page }) => {
  await openCartTab(page, await signInDemoOwner());
  await captureScreen(page, 'cart/filled');

  await page.getByLabel('Add an item').fill('2 kg ba');
  await captureScreen(page, 'cart/typing');
  await typeCartEntry(page, '0 kg aloo');
  await captureScreen(page, 'cart/invalid-entry');

  await pressButton(page, /^Tomato/);
  await captureScreen(page, 'cart/edit-line');
  await pressButton(page, 'Close');

  await pressButton(page, /^\d+ suggestions$/);
  await captureScreen(page, 'cart/suggestions');

  await pressButton(page, 'Order on…');
  await captureScreen(page, 'cart/order');
});

test('an empty cart, then extreme lines offline', async ({ page, context }) => {
  const [user] = await createMembers('Ananya Rao');
  await addItem(user, { name: 'Milk', quantity: 1, unit: 'l' });
  await addExpense(user, {
    type: 'groceries',
    amountPaise: 100_000_000,
    lines: [
      { name: LONG_NAME, quantity: 99_999, unit: 'pc', pricePaise: 100_000_000, addToPantry: true },
    ],
  });
  await openCartTab(page, user);
  await captureScreen(page, 'cart/empty');

  await context.setOffline(true);
  for (const text of [LONG_NAME, '2 packets doodh', 'Birthday candles']) {
    await typeCartEntry(page, text);
  }
  await page.getByRole('checkbox', { name: 'Bought Birthday candles' }).click();
  await captureScreen(page, 'cart/extreme-offline');

  await page.getByRole('checkbox', { name: 'Bought Milk' }).click();
  await captureScreen(page, 'cart/pack-size');

  await page.getByLabel('Size of one piece').fill('500');
  await pressButton(page, 'Save');
  await pressButton(page, /^Old stock finished/);
  await captureScreen(page, 'cart/old-stock');
});
