import { expect, type Page, test } from '@playwright/test';

import { pressButton } from '../support/interactions';
import { getServerRows, openItem } from '../support/pantry';
import { openAddMenuEntry } from '../support/scanning';
import { createMembers, openApp, type TestUser } from '../support/users';

let owner: TestUser;

test.beforeEach(async ({ page }) => {
  [owner] = await createMembers('Ananya Rao');
  await openApp(page, owner);
});

async function listPantryItems() {
  return (await getServerRows(owner)).pantryItems;
}

async function scanSampleBarcode(page: Page, sampleName: RegExp): Promise<void> {
  await openAddMenuEntry(page, 'Scan Barcode');
  await page.getByRole('radio', { name: sampleName }).click();
}

test('acceptance check 4: a catalog barcode prefills Add Item', async ({ page }) => {
  await scanSampleBarcode(page, /catalog product/);

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(/^Maggi.*noodles$/i);
  await expect(page.getByRole('combobox', { name: 'Category' })).toHaveValue('snacks');
  await expect(page.locator('img[src*="noodles"]:visible')).toHaveCount(1);
});

test('the household remembers a barcode that the catalog lacks', async ({ page }) => {
  await scanSampleBarcode(page, /own label/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Corner shop mixture');
  await pressButton(page, 'Add to pantry');
  await expect.poll(listPantryItems).toHaveLength(1);

  await scanSampleBarcode(page, /own label/);
  await pressButton(page, 'Add stock');

  await expect.poll(listPantryItems).toMatchObject([{ name: 'Corner shop mixture', quantity: 2 }]);
});

test('an edit of the unit and the quantity reaches the server', async ({ page }) => {
  await openAddMenuEntry(page, 'Add Manually');
  await page.getByRole('textbox', { name: 'Name' }).fill('arhar');
  await pressButton(page, 'Toor Dal Staples');
  await pressButton(page, 'Add to pantry');
  await openItem(page, 'Toor Dal');
  await pressButton(page, /^Edit/);

  await page.getByRole('combobox', { name: 'Unit' }).selectOption('g');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('750');
  await pressButton(page, 'Save');

  await expect.poll(listPantryItems).toMatchObject([{ quantity: 750, unit: 'g' }]);
});
