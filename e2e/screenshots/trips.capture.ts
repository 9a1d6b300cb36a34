import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { addExpense } from '../support/expenses';
import { pressButton } from '../support/interactions';
import { captureRequestStates } from '../support/requestStates';
import { addTrip, getPlannedPayments, openTripsTab } from '../support/settlements';
import { createMembers, signInDemoOwner } from '../support/users';

const LONG_NAME = 'Venkatanarasimha Rajuvaripeta Srinivasan';

test('Trips of the demo household', async ({ page, context }) => {
  await openTripsTab(page, await signInDemoOwner());
  await expect(page.getByText('Earlier')).toBeVisible();
  await captureScreen(page, 'trips/list');

  await context.setOffline(true);
  await captureScreen(page, 'trips/list-offline');
  await context.setOffline(false);

  await page.getByRole('button', { name: /^Goa/ }).click();
  await expect(page.getByRole('button', { name: 'Settle Up' })).toBeVisible();
  await captureScreen(page, 'trips/detail');
  await context.setOffline(true);
  await captureScreen(page, 'trips/detail-offline');
  await context.setOffline(false);

  await page.getByRole('button', { name: 'Settle Up' }).click();
  await expect(getPlannedPayments(page).first()).toBeVisible();
  await captureScreen(page, 'trips/settle-up');
});

test('Trips without their balances', async ({ page }) => {
  const user = await signInDemoOwner();
  await captureRequestStates(page, /\/trips\/summaries/, 'trips/list', () =>
    openTripsTab(page, user),
  );
  await captureRequestStates(page, /\/(expenses|balances)\?/, 'trips/detail', () =>
    pressButton(page, /^Goa/),
  );
});

test('A first trip', async ({ page }) => {
  const [ananya] = await createMembers('Ananya Rao', 'Rohan Mehta', 'Meera Iyer');
  await openTripsTab(page, ananya);
  await captureScreen(page, 'trips/list-empty');

  await page.getByRole('button', { name: 'New trip' }).click();
  await page.getByRole('checkbox', { name: 'Rohan' }).click();
  for (const guestName of ['Kabir', 'Zoya', 'kabir']) {
    await page.getByRole('textbox', { name: 'Add a guest' }).fill(guestName);
    await page.getByRole('button', { name: 'Add', exact: true }).click();
  }
  await page.getByRole('button', { name: 'Create trip' }).click();
  await captureScreen(page, 'trips/form-invalid');

  await page.getByRole('textbox', { name: 'Add a guest' }).clear();
  await page.getByRole('textbox', { name: 'Trip name' }).fill('Munnar');
  await captureScreen(page, 'trips/form');

  await page.getByRole('button', { name: 'Create trip' }).click();
  await expect(page.getByText(/^Nothing spent yet/)).toBeVisible();
  await captureScreen(page, 'trips/detail-empty');

  await page.getByRole('button', { name: 'Edit trip' }).click();
  await page.getByRole('button', { name: 'Delete trip' }).click();
  await captureScreen(page, 'trips/delete');
});

test('Long names, twelve people and the largest amount', async ({ page }) => {
  const [ananya] = await createMembers('Ananya Rao', 'Rohan Mehta');
  const trip = await addTrip(ananya, {
    name: 'Thiruvananthapuram and Kanyakumari drive',
    cover: 'road',
    guestNames: [LONG_NAME, 'Kabir', 'Zoya', 'Dev', 'Isha', 'Neel', 'Tara', 'Om', 'Riya', 'Veer'],
  });
  const shares = trip.participantIds.map((participantId) => ({ participantId }));
  const fields = { tripId: trip.id, payerId: trip.participantIds[2], amountPaise: 100_000_000 };
  await addExpense(ananya, { ...fields, shares });
  await addExpense(ananya, { ...fields, shares: shares.slice(0, 1) });
  await addExpense(ananya, { ...fields, shares: shares.slice(1, 2) });
  await openTripsTab(page, ananya);
  await expect(page.getByText('On now')).toBeVisible();
  await captureScreen(page, 'trips/extreme-list');

  await page.getByText('On now').click();
  await expect(page.getByRole('button', { name: 'Settle Up' })).toBeVisible();
  await captureScreen(page, 'trips/extreme-detail');
  await pressButton(page, 'Edit trip');
  await page.getByRole('textbox', { name: 'Add a guest' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'trips/extreme-form');
  await pressButton(page, 'Close');

  await page.getByRole('button', { name: 'Settle Up' }).click();
  await expect(getPlannedPayments(page)).toHaveCount(11);
  await captureScreen(page, 'trips/extreme-settle-up');
});
