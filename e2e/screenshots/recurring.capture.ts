import { expect, test } from '@playwright/test';

import { createRecurringExpense, removeMember } from '../../mobile/src/api/generated';
import { captureScreen } from '../support/captureScreen';
import {
  buildExpenseRequest,
  getToday,
  openBillsTab,
  openRecurringBills,
} from '../support/expenses';
import { captureRequestStates } from '../support/requestStates';
import { createMembers, signInDemoOwner } from '../support/users';

test('Recurring bills', async ({ page, context }) => {
  await openRecurringBills(page, await signInDemoOwner());
  await expect(page.getByText('Your share is')).toBeVisible();
  await captureScreen(page, 'recurring/list');
  await context.setOffline(true);
  await captureScreen(page, 'recurring/offline');
  await context.setOffline(false);

  await page.getByRole('button', { name: /Rent.*next on/ }).click();
  await captureScreen(page, 'recurring/form-edit');
  await page.getByRole('button', { name: 'Delete recurring bill' }).click();
  await captureScreen(page, 'recurring/form-delete');
});

test('Recurring bills while loading and after an error', async ({ page }) => {
  const [ananya] = await createMembers('Ananya Rao');
  await captureRequestStates(page, /\/recurring-expenses/, 'recurring/list', () =>
    openRecurringBills(page, ananya),
  );
});

test('The first recurring bill', async ({ page }) => {
  const [ananya] = await createMembers('Ananya Rao', 'Rohan Mehta');
  await openRecurringBills(page, ananya);
  await expect(page.getByText('No recurring bills')).toBeVisible();
  await captureScreen(page, 'recurring/empty');

  await page.getByRole('button', { name: 'Add a recurring bill' }).click();
  await captureScreen(page, 'recurring/form-new');
});

test('A bill that a departure paused, a long title and the largest amount', async ({ page }) => {
  const [ananya, rohan] = await createMembers('Ananya Rao', 'Rohan Mehta', 'Meera Iyer');
  const { client } = ananya;
  const startDate = getToday();
  await createRecurringExpense({
    client,
    body: { ...(await buildExpenseRequest(ananya)), startDate, frequency: 'monthly' },
  });
  await removeMember({ client, path: { userId: rohan.userId } });
  await createRecurringExpense({
    client,
    body: {
      ...(await buildExpenseRequest(ananya)),
      title: 'Society maintenance and sinking fund Q41',
      amountPaise: 100_000_000,
      startDate,
      frequency: 'yearly',
    },
  });
  await openRecurringBills(page, ananya);
  await expect(page.getByText('Paused because Rohan left')).toBeVisible();
  await captureScreen(page, 'recurring/paused');

  await page.getByRole('button', { name: 'Paused because Rohan left' }).click();
  await captureScreen(page, 'recurring/form-former-member');
  await openBillsTab(page, ananya);
  await expect(page.getByText('Electricity is paused')).toBeVisible();
  await captureScreen(page, 'recurring/paused-banner');
});
