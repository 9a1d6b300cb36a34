import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { captureRequestStates } from '../support/requestStates';
import { addTrip } from '../support/settlements';
import { chooseCsvFile, mapName, openImport, SPLITWISE_EXPORT } from '../support/splitwise';
import { createMembers, signInDemoOwner } from '../support/users';

const LONG_NAME = 'Venkatanarasimha Rajuvaripeta Srinivasan';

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
