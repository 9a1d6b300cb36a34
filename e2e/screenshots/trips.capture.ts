import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { addExpense } from '../support/expenses';
import { captureRequestStates } from '../support/requestStates';
import { addTrip, getPlannedPayments, openTripsTab } from '../support/settlements';
import { chooseCsvFile, mapName, openImport, SPLITWISE_EXPORT } from '../support/splitwise';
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

  await page.getByRole('button', { name: 'Settle Up' }).click();
  await expect(getPlannedPayments(page).first()).toBeVisible();
  await captureScreen(page, 'trips/settle-up');
});

test('Trips without their balances', async ({ page }) => {
  const user = await signInDemoOwner();
  await captureRequestStates(page, /\/trips\/summaries/, 'trips/list', () =>
    openTripsTab(page, user),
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

  await page.getByRole('button', { name: 'Settle Up' }).click();
  await expect(getPlannedPayments(page)).toHaveCount(11);
  await captureScreen(page, 'trips/extreme-settle-up');
});

test('Import from Splitwise', async ({ page, context }) => {
  const [ananya] = await createMembers('Ananya Rao', 'Rohan Mehta', 'Meera Iyer');
  await addTrip(ananya);
  await openImport(page, ananya);
  await captureScreen(page, 'splitwise/instructions');

  await chooseCsvFile(page, SPLITWISE_EXPORT.replace('1500.00,INR', '1500.00,USD'));
  await expect(page.getByText(/^Row 4/)).toBeVisible();
  await captureScreen(page, 'splitwise/invalid-row');

  await context.setOffline(true);
  await chooseCsvFile(page);
  await captureScreen(page, 'splitwise/offline');
  await context.setOffline(false);

  await chooseCsvFile(page, SPLITWISE_EXPORT.replace('Meeru', LONG_NAME));
  await expect(page.getByText('Who is who?')).toBeVisible();
  await captureScreen(page, 'splitwise/unmapped-name');

  await chooseCsvFile(page);
  await mapName(page, 'Meeru', 'Meera');
  await captureScreen(page, 'splitwise/preview');

  await page.getByRole('button', { name: 'Import 3 expenses' }).click();
  await expect(page.getByRole('button', { name: 'Settle Up' })).toBeVisible();
  await captureScreen(page, 'splitwise/result');
});

test('An import whose preview fails', async ({ page }) => {
  await openImport(page, await signInDemoOwner());
  await captureRequestStates(page, /\/imports\//, 'splitwise/preview', () => chooseCsvFile(page));
});
