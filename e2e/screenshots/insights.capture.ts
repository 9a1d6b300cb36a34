import { expect, type Page, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { addExpense, openBillsTab } from '../support/expenses';
import { pressButton } from '../support/interactions';
import { captureRequestStates } from '../support/requestStates';
import { createMembers, signInDemoOwner } from '../support/users';

async function openInsights(page: Page): Promise<void> {
  await openBillsTab(page, await signInDemoOwner());
  await page.getByRole('button', { name: 'Insights' }).click();
}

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

test('Insights with the largest amount', async ({ page }) => {
  const [ananya] = await createMembers('Ananya Rao');
  await addExpense(ananya, { type: 'groceries', amountPaise: 100_000_000 });
  await addExpense(ananya, { amountPaise: 100 });
  await openBillsTab(page, ananya);
  await pressButton(page, 'Insights');
  await expect(page.getByText('By category')).toBeVisible();
  await captureScreen(page, 'insights/extreme');
});
