import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import {
  applyOperations,
  createCartLine,
  type CreateCartLineRequest,
  type CreateItemRequest,
  getChanges,
  type OperationRequest,
  type SyncChanges,
} from '../../mobile/src/api/generated';
import { getDateInTimeZone } from '../../mobile/src/lib/format/date';
import { openApp, type TestUser } from './users';

const MS_PER_DAY = 86_400_000;

function getInstantAfterDays(dayCount: number): Date {
  return new Date(Date.now() + dayCount * MS_PER_DAY);
}

/** Returns the ISO date that is `dayCount` days after the household's today. */
export function getDateAfterDays(dayCount: number): string {
  return getDateInTimeZone(getInstantAfterDays(dayCount), 'Asia/Kolkata');
}

export async function applyOperation(
  { client }: TestUser,
  draft: Pick<OperationRequest, 'type' | 'payload'>,
  ageDays = 0,
): Promise<void> {
  const occurredAt = getInstantAfterDays(-ageDays).toISOString();
  const operation = { ...draft, id: randomUUID(), occurredAt } as OperationRequest;
  const body = { since: 0, sentAt: new Date().toISOString(), operations: [operation] };
  const { data } = await applyOperations({ client, body });
  expect(data.results).toMatchObject([{ status: 'applied' }]);
}

/** Creates an item, by default six eggs, `ageDays` ago. Returns its id. */
export async function addItem(
  user: TestUser,
  fields: Partial<CreateItemRequest> = {},
  ageDays = 0,
): Promise<string> {
  const payload: CreateItemRequest = {
    id: randomUUID(),
    name: 'Eggs',
    category: 'dairy',
    quantity: 6,
    unit: 'pc',
    ...fields,
  };
  await applyOperation(user, { type: 'create_item', payload }, ageDays);
  return payload.id;
}

export async function recordUse(
  user: TestUser,
  itemId: string,
  quantity: number,
  ageDays: number,
): Promise<void> {
  const payload = { id: randomUUID(), itemId, kind: 'use', delta: -quantity } as const;
  await applyOperation(user, { type: 'create_stock_event', payload }, ageDays);
}

export async function addCartLine(
  { client }: TestUser,
  fields: Partial<CreateCartLineRequest> & { name: string },
): Promise<void> {
  const body = { id: randomUUID(), quantity: 1, unit: 'pc', source: 'manual', ...fields } as const;
  await createCartLine({ client, body });
}

export async function getServerRows({ client }: TestUser): Promise<SyncChanges> {
  return (await getChanges({ client })).data;
}

export async function openCartTab(page: Page, user: TestUser): Promise<void> {
  await openApp(page, user);
  await page.getByRole('tab', { name: 'Cart' }).click();
}

/** Opens Item Detail through the search, because the list renders only its first rows. */
export async function openItem(page: Page, name: string): Promise<void> {
  await page.getByLabel('Search the pantry').fill(name);
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

export async function typeCartEntry(page: Page, text: string): Promise<void> {
  await page.getByLabel('Add an item').fill(text);
  await page.getByRole('button', { name: 'Add to cart', exact: true }).click();
}
