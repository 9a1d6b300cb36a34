import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/interactions';
import { openItem } from '../support/pantry';
import { captureRequestStates } from '../support/requestStates';
import { openAddMenuEntry } from '../support/scanning';
import { createMembers, openApp } from '../support/users';

test.beforeEach(async ({ page }) => {
  const [owner] = await createMembers('Ananya Rao');
  await openApp(page, owner);
});

test('Scan Barcode', async ({ page, context }) => {
  await openAddMenuEntry(page, 'Scan Barcode');
  await expect(page.getByText('Hold the barcode inside the frame')).toBeVisible();
  await captureScreen(page, 'items/barcode');

  await pressButton(page, 'Type the code instead');
  await page.getByRole('textbox', { name: 'Barcode' }).fill('8901058007290');
  await pressButton(page, 'Look up');
  await captureScreen(page, 'items/barcode-invalid');

  await page.keyboard.press('Escape');
  await context.setOffline(true);
  await captureScreen(page, 'items/barcode-offline');
});

test('Scan Barcode while looking up, after a failure and without a camera', async ({ page }) => {
  await openAddMenuEntry(page, 'Scan Barcode');
  await captureRequestStates(page, /\/pantry\/lookup/, 'items/barcode', () =>
    page.getByRole('radio', { name: /catalog product/ }).click(),
  );

  await page.goto('/?camera=denied');
  await openAddMenuEntry(page, 'Scan Barcode');
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'items/barcode-denied');
});

test('Add Item for an unknown barcode', async ({ page }) => {
  await openAddMenuEntry(page, 'Scan Barcode');
  await page.getByRole('radio', { name: /own label/ }).click();
  await expect(page.getByRole('heading', { name: 'Add Item' })).toBeVisible();
  await captureScreen(page, 'items/add-no-match');

  await page.getByRole('textbox', { name: 'Name' }).fill('dal');
  await expect(page.getByRole('button', { name: /Staples$/ }).first()).toBeVisible();
  await captureScreen(page, 'items/add-suggestions');
});

test('Add Item and Edit Item for a catalog barcode', async ({ page }) => {
  await openAddMenuEntry(page, 'Scan Barcode');
  await page.getByRole('radio', { name: /catalog product/ }).click();
  await page.getByRole('radio', { name: '2 weeks' }).click();
  await captureScreen(page, 'items/add-found');

  await pressButton(page, 'Add to pantry');
  await expect(page.getByText(/^Added /)).toBeVisible();
  await expect(page.getByText(/^Added /)).toBeHidden();
  await openAddMenuEntry(page, 'Scan Barcode');
  await page.getByRole('radio', { name: /catalog product/ }).click();
  await expect(page.getByRole('button', { name: 'Add stock' })).toBeVisible();
  await captureScreen(page, 'items/add-stock');

  await pressButton(page, 'Close');
  await openItem(page, 'Maggi');
  await pressButton(page, /^Edit/);
  await page.getByRole('combobox', { name: 'Unit' }).selectOption('g');
  await captureScreen(page, 'items/edit-pack-size');
});
