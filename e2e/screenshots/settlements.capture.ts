import { expect, test } from '@playwright/test';

import { updateCurrentUser } from '../../mobile/src/api/generated';
import { captureScreen } from '../support/captureScreen';
import { openHousehold } from '../support/household';
import { pressButton } from '../support/interactions';
import { captureRequestStates } from '../support/requestStates';
import {
  createMembersWithBalances,
  getPlannedPayments,
  openSettleUp,
  readDialogAfterPressing,
  recordPayment,
} from '../support/settlements';
import { openApp, signInDemoOwner } from '../support/users';

test('Settle Up in the demo household', async ({ page, context }) => {
  await openSettleUp(page, await signInDemoOwner());
  await expect(page.getByText('Undo').first()).toBeVisible();
  await captureScreen(page, 'settlements/plan');

  await context.setOffline(true);
  await captureScreen(page, 'settlements/offline');
  await context.setOffline(false);

  await pressButton(page, 'Record a different payment');
  await captureScreen(page, 'settlements/unplanned');
  await pressButton(page, 'Close');
  await page.getByText('Undo').first().click();
  await captureScreen(page, 'settlements/undo');
});

test('Paying by UPI', async ({ page }) => {
  const [ananya, rohan] = await createMembersWithBalances();
  await openSettleUp(page, rohan);
  await page.getByRole('button', { name: 'Pay by UPI' }).click();
  await captureScreen(page, 'settlements/upi-id-missing');

  await updateCurrentUser({ client: ananya.client, body: { upiId: 'ananya.rao@example' } });
  await openSettleUp(page, rohan);
  await page.getByRole('button', { name: 'Pay by UPI' }).click();
  await captureScreen(page, 'settlements/upi');

  // Playwright dismisses the stand-in's dialog, which acts like a phone with no UPI app.
  await page.getByRole('button', { name: 'Open UPI app' }).click();
  await captureScreen(page, 'settlements/upi-no-app');

  await readDialogAfterPressing(page, 'Open UPI app');
  await expect(page.getByText('Did you pay Ananya?')).toBeVisible();
  await captureScreen(page, 'settlements/upi-question');
});

test('Recording payments', async ({ page }) => {
  const [ananya] = await createMembersWithBalances();
  await openSettleUp(page, ananya);
  await expect(getPlannedPayments(page)).toHaveCount(2);
  await captureScreen(page, 'settlements/plan-of-payee');

  await page.getByRole('button', { name: 'Mark paid: Rohan' }).click();
  await page.getByRole('textbox', { name: 'Amount paid' }).fill('100');
  await captureScreen(page, 'settlements/partial');
  await page.getByRole('button', { name: 'Record payment' }).click();
  await expect(getPlannedPayments(page).first()).toContainText('₹100.00');

  await recordPayment(page, 'Rohan pays you');
  await expect(page.getByText('This may already be recorded')).toBeVisible();
  await captureScreen(page, 'settlements/duplicate');

  await page.getByRole('button', { name: 'Record it again' }).click();
  await recordPayment(page, 'Meera pays you');
  await expect(page.getByRole('heading', { name: 'All settled' })).toBeVisible();
  await captureScreen(page, 'settlements/all-settled');
});

test('Settle Up without its history', async ({ page }) => {
  const user = await signInDemoOwner();
  await captureRequestStates(page, /\/settlements/, 'settlements/history', () =>
    openSettleUp(page, user),
  );
});

test('Settle Up without its balances', async ({ page }) => {
  await openApp(page, await signInDemoOwner());
  await openHousehold(page);
  await pressButton(page, /^Leave household/);
  await expect(page.getByRole('button', { name: 'Share statement' })).toBeEnabled();
  await captureRequestStates(page, /\/balances/, 'settlements/plan', () =>
    pressButton(page, 'Settle Up: Goa'),
  );
});
