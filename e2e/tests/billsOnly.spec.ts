import { expect, type Page, test } from '@playwright/test';

import { pressButton } from '../support/interactions';
import { getDateAfterDays } from '../support/pantry';
import { openAddMenuEntry, saveBill, submitBillText } from '../support/scanning';
import { createMembers, openApp } from '../support/users';

const WEEKLY_BILLS = [
  { ageDays: 27, text: 'Tomato 1kg 44\nEggs 12 pc 84\nAashirvaad Atta 10kg 520' },
  { ageDays: 20, text: 'Tamatar 1kg 40\nAnda 1 dozen 86' },
  { ageDays: 13, text: 'TOMATO 1000GM 42\nEGGS 12 PCS 84' },
  { ageDays: 6, text: 'Tamatar 1 kg 40\nEggs 12 pc 90' },
];
const EXPECTED_STOCK = [/^Aashirvaad Atta10 kg/, /^Eggs12 pc/, /^Tomato1 kg/];

function getPantryRows(page: Page) {
  return page.getByRole('button', { name: /learning$/ });
}

test('a family that only scans bills and ticks the cart keeps one purchase in stock', async ({
  page,
}) => {
  const [user] = await createMembers('Ananya Rao');
  await openApp(page, user);

  await test.step('weekly bills replace the old stock', async () => {
    for (const { ageDays, text } of WEEKLY_BILLS) {
      await openAddMenuEntry(page, 'Scan Bill');
      await submitBillText(page, `Date: ${getDateAfterDays(-ageDays)}\n${text}`);
      await saveBill(page);
    }

    await expect(getPantryRows(page)).toHaveText(EXPECTED_STOCK);
  });

  await test.step('the weekly items are suggested in their usual quantities', async () => {
    await page.getByRole('tab', { name: 'Cart' }).click();
    await pressButton(page, 'Add Eggs to cart, 12 pc. You buy this about every 7 days');
    await pressButton(page, 'Add Tomato to cart, 1 kg. You buy this about every 7 days');

    await expect(page.getByText('₹130.00')).toBeVisible();
  });

  await test.step('ticked lines replace the old stock', async () => {
    await page.getByRole('checkbox', { name: 'Bought Eggs' }).click();
    await page.getByRole('checkbox', { name: 'Bought Tomato' }).click();
    await pressButton(page, /^Old stock finished/);
    await pressButton(page, 'All finished');
    await page.getByRole('tab', { name: 'Pantry' }).click();

    await expect(page.getByText('Nothing running low')).toBeVisible();
    await expect(getPantryRows(page)).toHaveText(EXPECTED_STOCK);
  });
});
