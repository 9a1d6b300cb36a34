import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { applyOperations, type Unit } from '../../mobile/src/api/generated';
import { openApp, type TestUser } from './users';

export async function openNutrition(page: Page, user: TestUser): Promise<void> {
  await openApp(page, user);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: /^Nutrition/ }).click();
}

export async function stockPantry(
  { client }: TestUser,
  items: [name: string, quantity: number, unit: Unit][],
): Promise<void> {
  const sentAt = new Date().toISOString();
  const operations = items.map(([name, quantity, unit]) => ({
    id: randomUUID(),
    type: 'create_item' as const,
    occurredAt: sentAt,
    payload: { id: randomUUID(), name, quantity, unit, category: 'other' as const },
  }));
  await applyOperations({ client, body: { since: 0, sentAt, operations } });
}

export async function openRecipe(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Search by name' }).click();
  await page.getByRole('textbox', { name: 'Search by name' }).fill(title);
  await page.getByRole('button', { name: title }).click();
}
