import { expect, test } from '@playwright/test';

import { formatWeekdayDate } from '../../mobile/src/lib/format/date';
import { pressButton } from '../support/interactions';
import { addItem, getDateAfterDays, getServerRows, openItem, recordUse } from '../support/pantry';
import { createMembers, openApp } from '../support/users';

const DANGER_COLOR = 'rgb(255, 92, 122)';

test('acceptance check 5: 10 pc at 1 pc a day run out in 10 days, and the badge is red at 3 pc', async ({
  page,
}) => {
  const [user] = await createMembers('Ananya Rao');
  const itemId = await addItem(user, { quantity: 14 }, 6);
  for (const ageDays of [4, 3, 2, 1]) {
    await recordUse(user, itemId, 1, ageDays);
  }
  const runOutDate = getDateAfterDays(10);
  await openApp(page, user);

  await openItem(page, 'Eggs');

  await expect(page.getByText('10 days left')).toBeVisible();
  await expect(page.getByText(formatWeekdayDate(runOutDate))).toBeVisible();

  await pressButton(page, 'Edit item');
  await page.getByLabel('Quantity').fill('3');
  await pressButton(page, 'Save');

  await expect(page.getByText('3 days left')).toHaveCSS('color', DANGER_COLOR);
});

test('Undo reverts a use that has reached the server', async ({ page }) => {
  const [user] = await createMembers('Ananya Rao');
  await addItem(user);
  await openApp(page, user);
  await pressButton(page, 'Use 1 pc of Eggs');
  await expect.poll(() => getServerRows(user)).toMatchObject({ pantryItems: [{ quantity: 5 }] });

  await pressButton(page, 'Undo');

  await expect.poll(() => getServerRows(user)).toMatchObject({ pantryItems: [{ quantity: 6 }] });
});

test('an item finished in a stock check is suggested in Cart', async ({ page }) => {
  const [user] = await createMembers('Ananya Rao');
  await addItem(user, {}, 9);
  await openApp(page, user);
  await pressButton(page, 'Stock check');
  await pressButton(page, 'Check 1 item anyway');

  await pressButton(page, /^Finished/);
  await pressButton(page, 'Back to Pantry');
  await page.getByRole('tab', { name: 'Cart' }).click();

  await expect(
    page.getByRole('button', { name: 'Add Eggs to cart, 6 pc. Finished' }),
  ).toBeVisible();
});
