import { expect, test } from '@playwright/test';

import {
  createExpense,
  getBalances,
  getExpense,
  listExpenses,
  removeMember,
  updateExpense,
} from '../../mobile/src/api/generated';
import {
  addExpense,
  fillNewExpense,
  getParticipantIds,
  openBillsTab,
  openRecurringBills,
} from '../support/expenses';
import { pressButton } from '../support/interactions';
import { createMembers } from '../support/users';

const MEMBER_NAMES = ['Ananya Rao', 'Rohan Mehta', 'Meera Iyer'];

test('acceptance check 7: ₹100.00 split equally among 3 members is ₹33.34, ₹33.33 and ₹33.33', async ({
  page,
}) => {
  const [ananya] = await createMembers(...MEMBER_NAMES);
  await openBillsTab(page, ananya);

  await fillNewExpense(page, 'Chai', '100');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Chai' }).click();

  await expect(page.getByText(/^₹33\.3\d$/).filter({ visible: true })).toHaveText([
    '₹33.34',
    '₹33.33',
    '₹33.33',
  ]);
});

test('acceptance check 9: a percent split totalling 90 cannot be saved', async ({ page }) => {
  const [ananya] = await createMembers(...MEMBER_NAMES);
  await openBillsTab(page, ananya);
  await fillNewExpense(page, 'Electricity', '2340');

  await page.getByRole('radio', { name: 'Percent' }).click();
  await page.getByLabel('Percent for You').fill('40');
  await page.getByLabel('Percent for Rohan').fill('30');
  await page.getByLabel('Percent for Meera').fill('20');

  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await expect(page.getByText('Percents must total 100')).toBeInViewport();
});

test('an expense added offline is pending, and reaches the server on reconnection', async ({
  page,
  context,
}) => {
  const [ananya, rohan] = await createMembers(...MEMBER_NAMES);
  await openBillsTab(page, ananya);
  await expect(page.getByText(/^No bills in/)).toBeVisible();
  await context.setOffline(true);

  await fillNewExpense(page, 'Auto fare', '180');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/· Pending$/)).toBeVisible();
  await context.setOffline(false);

  await expect(page.getByRole('button', { name: /Auto fare.*You paid/ })).toBeVisible();
  const { data } = await listExpenses({ client: rohan.client });
  expect(data.results).toMatchObject([{ title: 'Auto fare', mySharePaise: 6000 }]);
});

test('an expense whose response was lost is saved once', async ({ page }) => {
  const [ananya] = await createMembers(...MEMBER_NAMES);
  await openBillsTab(page, ananya);
  await page.route('**/expenses', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await fillNewExpense(page, 'Auto fare', '180');

  const resendResponse = page.waitForResponse(
    (response) => response.url().endsWith('/sync') && response.request().method() === 'POST',
  );
  await page.getByRole('button', { name: 'Save' }).click();
  await resendResponse;

  const { data } = await listExpenses({ client: ananya.client });
  expect(data.count).toBe(1);
});

test('a pending expense that the server already has can be corrected', async ({
  page,
  context,
}) => {
  const [ananya] = await createMembers(...MEMBER_NAMES);
  await openBillsTab(page, ananya);
  await fillNewExpense(page, 'Auto fare', '1800');
  await page.route('**/expenses', async (route) => {
    await context.setOffline(true);
    await createExpense({ client: ananya.client, body: route.request().postDataJSON() });
    await route.abort();
  });
  await pressButton(page, 'Save');

  await pressButton(page, /^Auto fare.*Pending/);
  await pressButton(page, 'Edit expense');
  await page.getByLabel('Amount').fill('180');
  await pressButton(page, 'Save');
  await context.setOffline(false);

  await expect(page.getByText('Amount: ₹1,800.00 to ₹180.00')).toBeVisible();
});

test('Undo brings a deleted expense back to the list', async ({ page }) => {
  const [ananya] = await createMembers(...MEMBER_NAMES);
  await addExpense(ananya);
  await openBillsTab(page, ananya);
  await page.getByRole('button', { name: 'Electricity' }).click();
  await page.getByRole('button', { name: 'Delete expense' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText(/^No bills in/)).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: 'Electricity' })).toBeVisible();
});

test("editing the title of a removed member's expense leaves the balances unchanged", async ({
  page,
}) => {
  const [ananya, rohan] = await createMembers(...MEMBER_NAMES);
  const { client } = ananya;
  const [, rohanId] = await getParticipantIds(ananya);
  await addExpense(rohan, { payerId: rohanId, amountPaise: 10_001 });
  await removeMember({ client, path: { userId: rohan.userId } });
  const { data: expected } = await getBalances({ client });
  await openBillsTab(page, ananya);

  await page.getByRole('button', { name: 'Electricity' }).click();
  await page.getByRole('button', { name: 'Edit expense' }).click();
  await page.getByLabel('Title').fill('Power');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Power' })).toBeVisible();
  expect((await getBalances({ client })).data).toEqual(expected);
});

test("saving over another member's edit asks first", async ({ page }) => {
  const [ananya, rohan] = await createMembers(...MEMBER_NAMES);
  const expense = await addExpense(ananya);
  const path = { id: expense.id };
  await openBillsTab(page, ananya);
  await page.getByRole('button', { name: 'Electricity' }).click();
  await page.getByRole('button', { name: 'Edit expense' }).click();
  await page.getByLabel('Title').fill('Power');
  const refetchResponse = page.waitForResponse(`**/expenses/${expense.id}`);
  await updateExpense({ client: rohan.client, path, body: { ...expense, amountPaise: 250_000 } });
  await refetchResponse;

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('dialog')).toContainText('Amount: ₹2,340.00 to ₹2,500.00');
  expect((await getExpense({ client: rohan.client, path })).data.title).toBe('Electricity');
});

test.describe('on a phone that is set to UTC', () => {
  test.use({ timezoneId: 'UTC' });

  test('an expense added at 00:30 IST on 1 February is listed in February', async ({ page }) => {
    const [ananya] = await createMembers('Ananya Rao');
    await page.clock.setSystemTime(new Date('2027-02-01T00:30:00+05:30'));
    await openBillsTab(page, ananya);

    await fillNewExpense(page, 'Late dinner', '450');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByRole('button', { name: /Late dinner.*1 Feb/ })).toBeVisible();
    await expect(page.getByText('February 2027')).toBeVisible();
  });
});

test('a recurring bill that starts today adds its first expense', async ({ page }) => {
  const [ananya] = await createMembers(...MEMBER_NAMES);
  await openRecurringBills(page, ananya);

  await page.getByRole('button', { name: 'Add a recurring bill' }).click();
  await page.getByLabel('Amount').fill('3000');
  await page.getByLabel('Title').fill('Maid');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Maid.*next on/ })).toBeVisible();
  const { data } = await listExpenses({ client: ananya.client });
  expect(data.results).toMatchObject([{ title: 'Maid', mySharePaise: 100_000 }]);
});
