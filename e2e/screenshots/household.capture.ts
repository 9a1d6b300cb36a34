import { expect, type Page, type Route, test } from '@playwright/test';

import { updateHousehold } from '../../mobile/src/api/generated';
import { captureScreen } from '../support/captureScreen';
import { pressButton } from '../support/interactions';
import { captureRequestStates } from '../support/requestStates';
import { createMembers, openApp, signInDemoOwner } from '../support/users';

async function captureSheet(page: Page, buttonName: string, name: string) {
  await page.getByRole('button', { name: buttonName }).click();
  await captureScreen(page, name);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('More and Household', async ({ page, context }) => {
  await openApp(page, await signInDemoOwner());
  await page.getByRole('tab', { name: 'More' }).click();
  await captureScreen(page, 'household/more');

  await page.getByRole('button', { name: 'Members and invite' }).click();
  await captureScreen(page, 'household/household');

  await captureSheet(page, 'Rename', 'household/rename');
  await captureSheet(page, 'Transfer ownership', 'household/transfer');
  await pressButton(page, 'Zoya: Has joined?');
  await page.getByRole('radio', { name: 'Rohan' }).click();
  await captureScreen(page, 'household/merge-guest');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'household/guests');
  await page.getByText('Invite code').scrollIntoViewIfNeeded();

  await context.setOffline(true);
  await captureScreen(page, 'household/offline');
});

test('twelve members with long names', async ({ page }) => {
  const names = Array.from(
    { length: 12 },
    (_, index) => `Venkatanarasimharajuvaripeta Subbarao ${index + 10}`,
  );
  const [owner] = await createMembers(...names);
  await updateHousehold({
    client: owner.client,
    body: { name: 'Prestige Shantiniketan Tower 14 Flat 402' },
  });
  await openApp(page, owner);
  await page.getByRole('tab', { name: 'More' }).click();
  await captureScreen(page, 'household/more-long-names');

  await page.getByRole('button', { name: 'Members and invite' }).click();
  await captureScreen(page, 'household/household-long-names');
  await pressButton(page, 'Back');
  await pressButton(page, 'Your account');
  await captureScreen(page, 'settings/long-name');
});

test('Settings', async ({ page }) => {
  await openApp(page, await signInDemoOwner());
  await page.getByRole('button', { name: 'Your account' }).click();
  await captureScreen(page, 'settings/settings');
  await captureSheet(page, 'Your UPI ID', 'settings/upi-id');
  await captureSheet(page, 'Sign out', 'settings/sign-out');
  await captureSheet(page, 'Request account deletion', 'settings/delete-account');

  for (const name of ['Privacy', 'Credits']) {
    await page.getByRole('button', { name }).click();
    await captureScreen(page, `settings/${name.toLowerCase()}`);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});

test('Credits without its photos', async ({ page }) => {
  await openApp(page, await signInDemoOwner());
  await pressButton(page, 'Your account');
  await captureRequestStates(page, /\/catalog\/credits/, 'settings/credits', () =>
    pressButton(page, /^Credits/),
  );
});

test('the tabs in Hindi', async ({ page }) => {
  await openApp(page, await signInDemoOwner());
  await page.getByRole('button', { name: 'Your account' }).click();
  await page.getByRole('radio', { name: 'हिन्दी' }).click();
  await captureScreen(page, 'hindi/settings');

  await page.getByRole('button', { name: 'वापस', exact: true }).click();
  for (const [index, tab] of (await page.getByRole('tab').all()).entries()) {
    await tab.click();
    await captureScreen(page, `hindi/tab-${index + 1}`);
  }
});

test('the first sync', async ({ page }) => {
  const syncRoute = new Promise<Route>((resolve) => page.route('**/sync?*', resolve));
  await openApp(page, await signInDemoOwner());
  const route = await syncRoute;
  await captureScreen(page, 'sync/first-sync-loading');

  await route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
  await expect(page.getByText("Couldn't load your pantry")).toBeVisible();
  await captureScreen(page, 'sync/first-sync-error');
});
