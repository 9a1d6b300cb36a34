import type { Page } from '@playwright/test';

export async function openHousehold(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Members and invite' }).click();
}
