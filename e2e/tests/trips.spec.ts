import { expect, test } from '@playwright/test';

import { getBalances } from '../../mobile/src/api/generated';
import { addExpense, fillNewExpense } from '../support/expenses';
import {
  addTrip,
  getPlannedPayments,
  openTripsTab,
  readDialogAfterPressing,
} from '../support/settlements';
import { createMembers } from '../support/users';

test('a trip splits an expense with a guest, apart from the household', async ({ page }) => {
  const [ananya] = await createMembers('Ananya Rao', 'Rohan Mehta');
  await openTripsTab(page, ananya);
  await page.getByRole('button', { name: 'New trip' }).click();
  await page.getByRole('textbox', { name: 'Trip name' }).fill('Munnar');
  await page.getByRole('textbox', { name: 'Add a guest by name' }).fill('Kabir');
  await page.getByRole('button', { name: 'Create trip for 3' }).click();

  await fillNewExpense(page, 'Homestay', '9000');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Settle Up' }).click();

  await expect(getPlannedPayments(page)).toHaveText([
    /^Rohan pays you₹3,000\.00/,
    /^Kabir pays you₹3,000\.00/,
  ]);
  expect(await readDialogAfterPressing(page, 'Share statement')).toContain(
    'Kabir pays Ananya ₹3,000.00',
  );
  expect((await getBalances({ client: ananya.client })).data.payments).toEqual([]);
});

test('a guest with expenses cannot be dropped from a trip', async ({ page }) => {
  const [ananya] = await createMembers('Ananya Rao');
  const trip = await addTrip(ananya, { guestNames: ['Kabir'] });
  await addExpense(ananya, { tripId: trip.id, payerId: trip.participantIds[1] });
  await openTripsTab(page, ananya);
  await page.getByRole('button', { name: /^Goa/ }).click();
  await page.getByRole('button', { name: 'Edit trip' }).click();

  await page.getByRole('button', { name: 'Remove Kabir' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('alert')).toContainText('Kabir has expenses or payments');
});
