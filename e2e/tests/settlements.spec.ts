import { expect, test } from '@playwright/test';

import { updateCurrentUser } from '../../mobile/src/api/generated';
import {
  createMembersWithBalances,
  getPlannedPayments,
  openSettleUp,
  readDialogAfterPressing,
  recordPayment,
} from '../support/settlements';

test('acceptance check 8: balances of +300, −200 and −100 are settled by two payments', async ({
  page,
}) => {
  const [ananya] = await createMembersWithBalances();

  await openSettleUp(page, ananya);

  await expect(getPlannedPayments(page)).toHaveText([
    /^Rohan pays you₹200\.00/,
    /^Meera pays you₹100\.00/,
  ]);
});

test('a partial payment leaves the rest in the plan', async ({ page }) => {
  const [ananya] = await createMembersWithBalances();
  await openSettleUp(page, ananya);

  await recordPayment(page, 'Rohan pays you', '150.50');

  await expect(getPlannedPayments(page)).toHaveText([
    /^Rohan pays you₹49\.50/,
    /^Meera pays you₹100\.00/,
  ]);
});

test('Undo puts a recorded payment back in the plan', async ({ page }) => {
  const [ananya] = await createMembersWithBalances();
  await openSettleUp(page, ananya);
  await recordPayment(page, 'Rohan pays you');

  await page.getByRole('button', { name: /^Rohan paid you/ }).click();
  await page.getByRole('button', { name: 'Undo payment' }).click();

  await expect(getPlannedPayments(page).first()).toHaveText(/^Rohan pays you₹200\.00/);
});

test('paying by UPI opens a payment app with the amount, and is recorded once confirmed', async ({
  page,
}) => {
  const [ananya, , meera] = await createMembersWithBalances();
  await updateCurrentUser({ client: ananya.client, body: { upiId: 'ananya@example' } });
  await openSettleUp(page, meera);
  await page.getByRole('button', { name: 'Pay by UPI' }).click();

  const message = await readDialogAfterPressing(page, 'Open UPI app');
  await page.getByRole('button', { name: 'Yes, mark paid' }).click();

  expect(message).toContain('upi://pay?pa=ananya@example&pn=Ananya%20Rao&am=100.00&cu=INR');
  await expect(getPlannedPayments(page)).toHaveText([/^Rohan pays Ananya₹200\.00/]);
});
