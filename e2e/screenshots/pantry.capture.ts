import { expect, type Route, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { getToday } from '../support/expenses';
import { pressButton, scrollToHeading } from '../support/interactions';
import { addItem, applyOperation, openItem, recordUse } from '../support/pantry';
import { createMembers, openApp, signInDemoOwner } from '../support/users';

const LONG_NAME = 'Aashirvaad Sugar Release Control Atta 10';

test('Pantry', async ({ page }) => {
  await openApp(page, await signInDemoOwner());
  await page.getByText('items at home').waitFor();
  await captureScreen(page, 'pantry/filled');

  await pressButton(page, 'Add to pantry');
  await captureScreen(page, 'pantry/add-sheet');
  await pressButton(page, 'Close');

  await page.getByRole('radio', { name: 'Dairy' }).click();
  await captureScreen(page, 'pantry/category');

  await pressButton(page, /^Stock check/);
  await captureScreen(page, 'stock-check/question');
  await pressButton(page, 'Close');

  await page.getByLabel('Search the pantry').fill('kokum');
  await captureScreen(page, 'pantry/no-results');
});

test('Item Detail', async ({ page }) => {
  await openApp(page, await signInDemoOwner());
  await openItem(page, 'Basmati rice');
  await page.getByRole('img', { name: /^Chart/ }).waitFor();
  await captureScreen(page, 'item-detail/forecast');
  await scrollToHeading(page, 'Price history');
  await captureScreen(page, 'item-detail/prices');

  await pressButton(page, 'Delete item');
  await captureScreen(page, 'item-detail/delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Amount/);
  await captureScreen(page, 'item-detail/amount');
  await pressButton(page, 'Close');

  await pressButton(page, 'See all');
  await captureScreen(page, 'item-detail/history');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openItem(page, 'Red Label tea');
  await page.getByRole('img', { name: /^Chart/ }).waitFor();
  await captureScreen(page, 'item-detail/bills-only');
});

test('Item Detail while loading and after a failure', async ({ page }) => {
  const routes: Route[] = [];
  await page.route(/\/(stock-events|prices)/, (route) => routes.push(route));
  await openApp(page, await signInDemoOwner());
  await openItem(page, 'Rajma');
  await captureScreen(page, 'item-detail/loading');

  for (const route of routes) {
    await route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
  }
  await page.getByText("Couldn't load the history").waitFor();
  await scrollToHeading(page, 'History');
  await captureScreen(page, 'item-detail/error');
});

test('Item Detail of an item that another member deletes', async ({ page }) => {
  const [user, member] = await createMembers('Ananya Rao', 'Rohan Mehta');
  const itemId = await addItem(user);
  await openApp(page, user);
  await openItem(page, 'Eggs');
  await page.getByText(/^Prices appear/).waitFor();
  await captureScreen(page, 'item-detail/new');

  await applyOperation(member, { type: 'delete_item', payload: { id: itemId } });
  await page.getByText('This item has been deleted').waitFor();
  await captureScreen(page, 'item-detail/deleted');
});

test('an empty pantry, then extreme items and an unscheduled stock check', async ({ page }) => {
  const [user] = await createMembers('Ananya Rao');
  await openApp(page, user);
  await page.getByText('Your pantry is empty').waitFor();
  await captureScreen(page, 'pantry/empty');

  const fields = { name: LONG_NAME, category: 'staples', quantity: 99_999, unit: 'kg' } as const;
  const itemId = await addItem(user, { ...fields, bestBeforeDate: '2020-01-01' }, 9);
  await recordUse(user, itemId, 0.125, 6);
  await recordUse(user, itemId, 0.25, 2);
  await addItem(user, { name: 'Paneer', quantity: 200, unit: 'g', bestBeforeDate: getToday() });
  await page.getByText('Use today').waitFor();
  await captureScreen(page, 'pantry/extreme');

  await pressButton(page, new RegExp(`^${LONG_NAME}`));
  await page.getByRole('img', { name: /^Chart/ }).waitFor();
  await captureScreen(page, 'item-detail/extreme');
  await pressButton(page, 'Edit item');
  await page.getByLabel('Quantity').fill('100000');
  await pressButton(page, 'Save');
  await captureScreen(page, 'items/edit-invalid');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Back');

  await pressButton(page, 'Stock check');
  await captureScreen(page, 'stock-check/nothing-due');
  await pressButton(page, 'Check 2 items anyway');
  await captureScreen(page, 'stock-check/extreme');
  await pressButton(page, /^Plenty/);
  await captureScreen(page, 'stock-check/second-question');
  await pressButton(page, /^Finished/);
  await captureScreen(page, 'stock-check/result');
});

test('offline, pending and rejected changes', async ({ page, context }) => {
  const [user, member] = await createMembers('Ananya Rao', 'Rohan Mehta');
  await addItem(user, { name: 'Toor dal', category: 'staples', quantity: 900, unit: 'g' });
  const eggsId = await addItem(user);
  await openApp(page, user);
  await page.getByText('Toor dal').waitFor();
  await page.waitForLoadState('networkidle');

  await context.setOffline(true);
  await pressButton(page, 'Use 50 g of Toor dal');
  await pressButton(page, 'Use 1 pc of Eggs');
  await captureScreen(page, 'sync/offline-banner');
  await pressButton(page, /2 changes will sync/);
  await captureScreen(page, 'sync/pending-changes');
  await pressButton(page, 'Close');

  await pressButton(page, /^Toor dal/);
  await scrollToHeading(page, 'Details');
  await captureScreen(page, 'item-detail/offline');
  await pressButton(page, 'Back');

  await applyOperation(member, { type: 'delete_item', payload: { id: eggsId } });
  await context.setOffline(false);
  await expect(page.getByText("1 change wasn't saved")).toBeVisible();
  await captureScreen(page, 'sync/rejected-banner');
  await pressButton(page, /1 change wasn't saved/);
  await captureScreen(page, 'sync/rejected-changes');
});
