import { expect, test } from '@playwright/test';

import { getCurrentHousehold, removeMember } from '../../mobile/src/api/generated';
import { openHousehold } from '../support/household';
import { createMembers, createUser, openApp } from '../support/users';

test('acceptance check 1: a new household has an empty pantry and an invite code', async ({
  page,
}) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name: 'New user' }).click();
  // The closing sheet traps the focus, which would drop the typed text.
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByLabel('Household name').fill('Home');
  await page.getByRole('button', { name: 'Create household' }).click();

  await expect(page.getByText('Your pantry is empty — scan a bill to start')).toBeVisible();
  await openHousehold(page);
  await expect(page.getByText(/^[A-Z2-9]{4} [A-Z2-9]{4}$/)).toBeVisible();
});

test('an invite code joins its household', async ({ page }) => {
  const [owner] = await createMembers('Ananya Rao');
  const { data: household } = await getCurrentHousehold({ client: owner.client });
  await openApp(page, await createUser('Rohan Mehta'));

  await page.getByRole('radio', { name: 'Join with a code' }).click();
  await page.getByLabel('Invite code').fill(household.inviteCode.toLowerCase());
  await page.getByRole('button', { name: 'Join household' }).click();
  await page.getByRole('tab', { name: 'More' }).click();

  await expect(page.getByText('Ananya and Rohan')).toBeVisible();
});

test("a removed member's open app goes to Household Setup", async ({ page }) => {
  const [owner, member] = await createMembers('Ananya Rao', 'Rohan Mehta');
  await openApp(page, member);
  await openHousehold(page);

  await removeMember({ client: owner.client, path: { userId: member.userId } });

  await expect(page.getByRole('heading', { name: 'Set up your household' })).toBeVisible();
});

test('deleting the account leaves none of its data on the phone', async ({ page }) => {
  const [owner] = await createMembers('Ananya Rao', 'Rohan Mehta');
  await openApp(page, owner);

  await page.getByRole('button', { name: 'Your account' }).click();
  await page.getByRole('button', { name: 'Request account deletion' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual(['preferences']);
});
