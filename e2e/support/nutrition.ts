import type { Page } from '@playwright/test';

import type { Unit } from '../../mobile/src/api/generated';
import { addItem } from './pantry';
import { openApp, type TestUser } from './users';

export async function openNutrition(page: Page, user: TestUser): Promise<void> {
  await openApp(page, user);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Nutrition/ }).click();
}

export async function stockPantry(
  user: TestUser,
  items: [name: string, quantity: number, unit: Unit][],
): Promise<void> {
  for (const [name, quantity, unit] of items) {
    await addItem(user, { name, quantity, unit, category: 'other' });
  }
}

export async function openRecipe(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Search by name' }).click();
  await page.getByRole('textbox', { name: 'Search by name' }).fill(title);
  await page.getByRole('button', { name: title }).click();
}
