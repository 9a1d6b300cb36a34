import { expect, type Page, test } from '@playwright/test';

import {
  deleteExpense,
  removeMember,
  updateExpense,
  updateHousehold,
} from '../../mobile/src/api/generated';
import { captureScreen } from '../support/captureScreen';
import { API_URL } from '../support/environment';
import { addExpense, fillNewExpense, getParticipantIds, openBillsTab } from '../support/expenses';
import { pressButton } from '../support/interactions';
import { captureRequestStates } from '../support/requestStates';
import { createMembers, signInDemoOwner } from '../support/users';

const MEMBER_NAMES = ['Ananya Rao', 'Rohan Mehta', 'Meera Iyer'];
const LEDGER_URLS = new RegExp(`^${API_URL}/(expenses|balances)`);

/** Presses the first row or field whose name contains `text`. */
async function pressFirstMatch(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: text }).first().click();
}

/** Scrolls to `text` once it is visible, then captures the screen. */
async function captureAtText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().scrollIntoViewIfNeeded();
  await captureScreen(page, `expenses/${name}`);
}

test('Bills', async ({ page }) => {
  await openBillsTab(page, await signInDemoOwner());
  await captureAtText(page, /^spent/, 'bills');

  await pressButton(page, /^Choose a month/);
  await captureAtText(page, 'Choose a month', 'month-sheet');
  await pressButton(page, 'Close');

  await pressButton(page, 'Recently deleted');
  await captureAtText(page, 'Movie tickets', 'deleted');
  await pressButton(page, 'Back');

  await pressButton(page, 'Search bills');
  await page.getByRole('textbox', { name: 'Search bills' }).fill('paneer');
  await expect(page.getByRole('button', { name: 'Rent' })).toHaveCount(0);
  await captureAtText(page, 'Blinkit', 'search');
  await page.getByRole('textbox', { name: 'Search bills' }).fill('kokum');
  await captureAtText(page, 'No bills match', 'search-no-results');
});

test('Expense Detail and Edit', async ({ page, context }) => {
  await openBillsTab(page, await signInDemoOwner());
  await pressButton(page, 'Search bills');
  await pressFirstMatch(page, 'DMart');
  await captureAtText(page, 'added this bill', 'detail-lines');
  await pressButton(page, 'Back');

  await pressFirstMatch(page, 'Electricity');
  await captureAtText(page, 'Shares', 'detail');
  await pressButton(page, 'Delete expense');
  await captureAtText(page, 'Delete this expense?', 'detail-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Edit expense');
  await page.getByLabel('Percent for Meera').fill('20');
  await captureAtText(page, 'Percents must total 100', 'form-percent');
  await pressFirstMatch(page, 'Paid by');
  await captureScreen(page, 'expenses/form-payer');
  await page.getByRole('radio', { name: 'You' }).click();
  await context.setOffline(true);
  await captureAtText(page, 'Saving an edit', 'form-offline');
});

test('Bills and Search without their data', async ({ page, context }) => {
  const user = await signInDemoOwner();
  await captureRequestStates(page, LEDGER_URLS, 'expenses/bills', () => openBillsTab(page, user));
  await captureRequestStates(page, LEDGER_URLS, 'expenses/search', () =>
    pressButton(page, 'Search bills'),
  );
  await context.setOffline(true);
  await page.getByRole('textbox', { name: 'Search bills' }).fill('paneer');
  await captureAtText(page, "You're offline", 'search-offline');
});

test('Expense Detail without its data', async ({ page }) => {
  const [ananya] = await createMembers(...MEMBER_NAMES);
  await addExpense(ananya);
  await openBillsTab(page, ananya);
  await captureRequestStates(page, /\/expenses\/[\da-f-]{36}/, 'expenses/detail', () =>
    pressFirstMatch(page, 'Electricity'),
  );
});

test('Expense Detail offline', async ({ page, context }) => {
  const [ananya] = await createMembers(...MEMBER_NAMES);
  await addExpense(ananya);
  await openBillsTab(page, ananya);
  await expect(page.getByText('Electricity')).toBeVisible();
  await context.setOffline(true);
  await pressFirstMatch(page, 'Electricity');
  await captureAtText(page, "You're offline", 'detail-offline');
});

test('Recently deleted offline', async ({ page, context }) => {
  await openBillsTab(page, await signInDemoOwner());
  await pressButton(page, 'Recently deleted');
  await context.setOffline(true);
  await pressButton(page, /^Restore/);
  await captureAtText(page, "You're offline", 'deleted-offline');
});

test('Recently deleted after its last expense is restored', async ({ page }) => {
  const [ananya] = await createMembers(...MEMBER_NAMES);
  const { id } = await addExpense(ananya);
  await deleteExpense({ client: ananya.client, path: { id } });
  await openBillsTab(page, ananya);
  await pressButton(page, 'Recently deleted');
  await pressButton(page, 'Restore Electricity');
  await captureAtText(page, 'Nothing deleted', 'deleted-empty');
});

test('A new expense, queued offline and then rejected', async ({ page, context }) => {
  const [ananya, rohan] = await createMembers(...MEMBER_NAMES);
  await openBillsTab(page, ananya);
  await captureAtText(page, 'No bills in', 'bills-empty');

  await context.setOffline(true);
  await pressButton(page, 'Add expense');
  await captureScreen(page, 'expenses/form-empty');
  await pressButton(page, 'Save');
  await captureAtText(page, 'Fill this in', 'form-invalid');
  await page.getByLabel('Amount').fill('1250');
  await page.getByLabel('Title').fill('Water cans');
  await captureScreen(page, 'expenses/form-equal');
  await pressButton(page, 'Save');
  await captureAtText(page, 'Pending', 'bills-offline');

  await expect(page.getByRole('status')).toBeHidden();
  await pressFirstMatch(page, 'Water cans');
  await captureAtText(page, 'Waiting to sync', 'detail-pending');
  await pressButton(page, 'Back');
  await removeMember({ client: ananya.client, path: { userId: rohan.userId } });
  await context.setOffline(false);
  await pressFirstMatch(page, "1 change wasn't saved");
  await pressButton(page, 'Edit');
  await captureAtText(page, 'Rohan has left', 'form-rejected');
});

test('An expense that someone else changes', async ({ page }) => {
  const [ananya, { client }] = await createMembers(...MEMBER_NAMES);
  const expense = await addExpense(ananya);
  const path = { id: expense.id };
  await openBillsTab(page, ananya);
  await pressFirstMatch(page, 'Electricity');
  await pressButton(page, 'Edit expense');
  await page.getByLabel('Title').fill('Power');
  await updateExpense({ client, path, body: { ...expense, amountPaise: 250_000 } });
  await pressButton(page, 'Save');
  await captureAtText(page, 'This expense has changed', 'form-conflict');

  await pressButton(page, 'Keep theirs');
  await pressButton(page, 'Close');
  await deleteExpense({ client: ananya.client, path });
  await captureAtText(page, 'This expense was deleted', 'detail-deleted');
});

test('Shared money', async ({ page }) => {
  const [ananya] = await createMembers(...MEMBER_NAMES);
  await updateHousehold({ client: ananya.client, body: { isMoneyShared: true } });
  await addExpense(ananya);
  await openBillsTab(page, ananya);
  await captureAtText(page, /^spent/, 'bills-shared-money');
  await fillNewExpense(page, 'School bus', '3200.50');
  await captureScreen(page, 'expenses/form-shared-money');
});

test('Long names, the largest amount, twelve people and sixty lines', async ({ page }) => {
  const longName = 'Venkatanarasimharajuvaripeta-Subramanyam';
  const title = 'Society maintenance and sinking fund Q41';
  const otherNames = 'Kabir Zoya Ishaan Tara Dev Nisha Arjun Farah'.split(' ');
  const [ananya] = await createMembers(...MEMBER_NAMES, longName, ...otherNames);
  const participantIds = await getParticipantIds(ananya);
  const line = { name: title, quantity: 99_999, unit: 'pc', pricePaise: 1_500_000 } as const;
  const fields = { title, amountPaise: 100_000_000, lines: Array(60).fill(line) };
  await addExpense(ananya, fields);
  await addExpense(ananya, { ...fields, payerId: participantIds[3] });
  await openBillsTab(page, ananya);
  await captureAtText(page, /^spent/, 'extreme-bills');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 1000);
  await captureScreen(page, 'expenses/extreme-bills-rows');

  await pressFirstMatch(page, title);
  await captureAtText(page, 'Shares', 'extreme-detail');
  await captureAtText(page, 'Fees and discounts', 'extreme-detail-lines');
  await pressButton(page, 'Edit expense');
  await captureScreen(page, 'expenses/extreme-form-equal');
  await page.getByRole('radio', { name: 'Exact' }).click();
  await page.getByLabel(`Amount for ${longName}`).fill('999999.99');
  await captureScreen(page, 'expenses/extreme-form-exact');
});
