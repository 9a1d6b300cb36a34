import { expect, test } from '@playwright/test';

import { addTrip, getPlannedPayments, openTripsTab } from '../support/settlements';
import { chooseCsvFile, mapName, openImport, SPLITWISE_EXPORT } from '../support/splitwise';
import { createMembers } from '../support/users';

test('an import gives the household the balances in the footer of the file', async ({ page }) => {
  const [ananya] = await createMembers('Ananya Rao', 'Rohan Mehta', 'Meera Iyer');
  await openImport(page, ananya);
  await chooseCsvFile(page);
  await mapName(page, 'Meeru', 'Meera');

  await page.getByRole('button', { name: 'Import 3 expenses' }).click();
  await page.getByRole('button', { name: 'Settle Up' }).click();

  await expect(getPlannedPayments(page)).toHaveText([
    /^Meera pays you₹9,899\.00/,
    /^Rohan pays you₹300\.50/,
  ]);
});

test('an import into a trip adds an unmatched name as a guest', async ({ page }) => {
  const [ananya] = await createMembers('Ananya Rao', 'Rohan Mehta');
  await addTrip(ananya);
  await openTripsTab(page, ananya);
  await page.getByRole('button', { name: /^Goa/ }).click();
  await page.getByRole('button', { name: 'Import from Splitwise' }).click();
  await chooseCsvFile(page);

  await page.getByRole('button', { name: 'Import 3 expenses' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: /^Gas cylinder.*Meeru paid/ })).toBeVisible();
});

test('a file with another currency is refused with the number of its row', async ({ page }) => {
  const [ananya] = await createMembers('Ananya Rao');
  await openImport(page, ananya);

  await chooseCsvFile(page, SPLITWISE_EXPORT.replace('1500.00,INR', '1500.00,USD'));

  await expect(page.getByText('Row 4: the currency is “USD”')).toBeVisible();
});
