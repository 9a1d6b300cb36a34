import { expect, test } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { createUser, openApp } from '../support/users';

test('Sign-in', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Samaan' })).toBeVisible();
  await captureScreen(page, 'onboarding/sign-in');

  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await captureScreen(page, 'onboarding/test-logins');
  await page.getByRole('button', { name: 'Real Google account' }).click();
  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
  await captureScreen(page, 'onboarding/sign-in-failed');
});

test('Household Setup', async ({ page }) => {
  await openApp(page, await createUser('Ananya Rao'));
  await page.getByLabel('Household name').fill('Flat 402');
  await captureScreen(page, 'onboarding/create-household');

  await page.getByRole('radio', { name: 'Join with a code' }).click();
  await page.getByLabel('Invite code').fill('K7MP4XQ8');
  await page.getByRole('button', { name: 'Join household' }).click();
  await expect(page.getByText('Invite not valid')).toBeVisible();
  await captureScreen(page, 'onboarding/invalid-invite');
});
