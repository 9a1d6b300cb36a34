import { expect, type Page, test } from '@playwright/test';

import {
  createRecurringExpense,
  getCurrentHousehold,
  joinHousehold,
  listRecurringExpenses,
} from '../../mobile/src/api/generated';
import { buildExpenseRequest, getToday } from '../support/expenses';
import { openHousehold } from '../support/household';
import { pressButton } from '../support/interactions';
import { addTripWithExpense, readDialogAfterPressing } from '../support/settlements';
import { chooseCsvFile, openImport } from '../support/splitwise';
import { createMembers, createUser, openApp } from '../support/users';

async function removeMeera(page: Page): Promise<void> {
  await pressButton(page, 'Remove Meera Iyer');
  await pressButton(page, 'Remove from household');
  await pressButton(page, 'Remove');
}

test('an imported guest who joins, travels and moves out has all of it on their statement', async ({
  page,
}) => {
  const [ananya] = await createMembers('Ananya Rao', 'Rohan Mehta');
  const { inviteCode } = (await getCurrentHousehold({ client: ananya.client })).data;
  await openImport(page, ananya);
  await chooseCsvFile(page);
  await pressButton(page, 'Import 3 expenses');
  await pressButton(page, 'Done');

  await joinHousehold({ client: (await createUser('Meera Iyer')).client, body: { inviteCode } });
  await openHousehold(page);
  await pressButton(page, 'Meeru: Has joined?');
  await page.getByRole('radio', { name: 'Meera' }).click();
  await pressButton(page, 'Yes, move the history');
  await addTripWithExpense(ananya);
  await removeMeera(page);
  await pressButton(page, /^Meera Iyer/);

  expect(await readDialogAfterPressing(page, 'Share statement')).toContain(
    'Home\nMeera pays Ananya ₹9,899.00\n\nGoa\nMeera pays Ananya ₹3,000.00',
  );
});

test('rent that a departure paused is resumed from Bills', async ({ page }) => {
  const [ananya] = await createMembers('Ananya Rao', 'Rohan Mehta', 'Meera Iyer');
  const { client } = ananya;
  const rent = { ...(await buildExpenseRequest(ananya)), title: 'Rent', amountPaise: 3_000_000 };
  await createRecurringExpense({
    client,
    body: { ...rent, startDate: getToday(), frequency: 'monthly' },
  });
  await openApp(page, ananya);
  await openHousehold(page);
  await removeMeera(page);
  await expect(page.getByText('Meera was removed')).toBeVisible();
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'Bills' }).click();
  await pressButton(page, /^Rent is paused/);
  await pressButton(page, 'Remove their share');
  await pressButton(page, 'Save');

  await expect(page.getByText('Recurring bill saved')).toBeVisible();
  expect((await listRecurringExpenses({ client })).data.myMonthlySharePaise).toBe(1_500_000);
});
