import { expect, type Page, test } from '@playwright/test';

import { updateCurrentUser } from '../../mobile/src/api/generated';
import { captureScreen } from '../support/captureScreen';
import { openBillsTab } from '../support/expenses';
import { captureRequestStates } from '../support/requestStates';
import {
  createMembersWithBalances,
  getPlannedPayments,
  openSettleUp,
  readDialogAfterPressing,
  recordPayment,
} from '../support/settlements';
import { signInDemoOwner } from '../support/users';

async function openInsights(page: Page): Promise<void> {
  await openBillsTab(page, await signInDemoOwner());
  await page.getByRole('button', { name: 'Insights' }).click();
}

test('Settle Up in the demo household', async ({ page, context }) => {
  await openSettleUp(page, await signInDemoOwner());
  await expect(page.getByText('Undo').first()).toBeVisible();
  await captureScreen(page, 'settlements/plan');

  await context.setOffline(true);
  await captureScreen(page, 'settlements/offline');
  await context.setOffline(false);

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

test('Insights', async ({ page, context }) => {
  await openInsights(page);
  await expect(page.getByText('By category')).toBeVisible();
  await captureScreen(page, 'insights/household');

  await page.getByRole('radio', { name: /₹/ }).nth(4).click();
  await page.getByRole('radio', { name: 'My share' }).click();
  await captureScreen(page, 'insights/my-share');

  await page.getByRole('button', { name: 'Export as CSV' }).click();
  await captureScreen(page, 'insights/export');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Next month' }).click({ clickCount: 2 });
  await expect(page.getByText(/^No spending in/)).toBeVisible();
  await captureScreen(page, 'insights/empty');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Next month' }).click();
  await captureScreen(page, 'insights/offline');
});

test('Insights without its data', async ({ page }) => {
  await captureRequestStates(page, /\/insights/, 'insights/month', () => openInsights(page));
});
