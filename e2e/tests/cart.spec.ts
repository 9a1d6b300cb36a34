import { expect, test } from '@playwright/test';

import { pressButton } from '../support/interactions';
import { addItem, getServerRows, openCartTab, typeCartEntry } from '../support/pantry';
import { createMembers } from '../support/users';

test('acceptance check 6: a suggestion tapped twice adds one open forecast line', async ({
  page,
}) => {
  const [user] = await createMembers('Ananya Rao');
  const itemId = await addItem(user, { quantity: 2, lowThreshold: 2 });
  await openCartTab(page, user);

  // The first tap removes the suggestion, so both are dispatched before the next render.
  await page.getByRole('button', { name: /^Add Eggs to cart,/ }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(page.getByRole('checkbox', { name: 'Bought Eggs' })).toHaveCount(1);
  await expect(page.getByLabel('Waiting to sync')).toHaveCount(0);
  expect((await getServerRows(user)).cartLines).toMatchObject([
    { itemId, source: 'forecast', status: 'open' },
  ]);
});

test('"2 kg aloo", typed and ticked offline, restocks the potatoes', async ({ page, context }) => {
  const [user] = await createMembers('Ananya Rao');
  await addItem(user, { name: 'Potato', category: 'produce', quantity: 500, unit: 'g' });
  await openCartTab(page, user);
  await context.setOffline(true);

  await typeCartEntry(page, '2 kg aloo');
  await page.getByRole('checkbox', { name: 'Bought Potato' }).click();
  await context.setOffline(false);

  await expect.poll(() => getServerRows(user)).toMatchObject({ pantryItems: [{ quantity: 2500 }] });
});

test('packets of milk are stocked in litres once their size is given', async ({ page }) => {
  const [user] = await createMembers('Ananya Rao');
  await addItem(user, { name: 'Milk', quantity: 1, unit: 'l' });
  await openCartTab(page, user);
  await typeCartEntry(page, '3 packets doodh');

  await page.getByRole('checkbox', { name: 'Bought Milk' }).click();
  await page.getByLabel('Size of one piece').fill('500');
  await pressButton(page, 'Save');

  await expect.poll(() => getServerRows(user)).toMatchObject({ pantryItems: [{ quantity: 2.5 }] });
});

test('a bought line without an item becomes an item in its category', async ({ page }) => {
  const [user] = await createMembers('Ananya Rao');
  await openCartTab(page, user);
  await typeCartEntry(page, 'Paneer 200 g');
  await page.getByRole('checkbox', { name: 'Bought Paneer' }).click();

  await pressButton(page, 'Add Paneer to pantry');

  await expect
    .poll(() => getServerRows(user))
    .toMatchObject({ pantryItems: [{ name: 'Paneer', category: 'dairy', quantity: 200 }] });
});
