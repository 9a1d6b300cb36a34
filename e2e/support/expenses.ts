import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  createExpense,
  type CreateExpenseRequest,
  type Expense,
  getChanges,
} from '../../mobile/src/api/generated';
import { getDateInTimeZone } from '../../mobile/src/lib/format/date';
import { openApp, type TestUser } from './users';

export function getToday(): string {
  return getDateInTimeZone(new Date(), 'Asia/Kolkata');
}

/** Returns the participant ids of the members of the household of `user`, in order of joining. */
export async function getParticipantIds({ client }: TestUser): Promise<string[]> {
  const { data } = await getChanges({ client });
  return data.participants
    .filter((participant) => participant.status === 'member')
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt))
    .map((participant) => participant.id);
}

/** Returns a request for an expense that the first member paid today and all members share. */
export async function buildExpenseRequest(user: TestUser): Promise<CreateExpenseRequest> {
  const participantIds = await getParticipantIds(user);
  return {
    id: randomUUID(),
    type: 'utilities',
    title: 'Electricity',
    amountPaise: 234_000,
    date: getToday(),
    payerId: participantIds[0],
    splitMode: 'equal',
    shares: participantIds.map((participantId) => ({ participantId })),
  };
}

export async function addExpense(
  user: TestUser,
  fields: Partial<CreateExpenseRequest> = {},
): Promise<Expense> {
  const body = { ...(await buildExpenseRequest(user)), ...fields };
  return (await createExpense({ client: user.client, body })).data;
}

export async function openBillsTab(page: Page, user: TestUser): Promise<void> {
  await openApp(page, user);
  await page.getByRole('tab', { name: 'Bills' }).click();
}

/** Opens the expense form from the Bills tab, and types its amount and title. */
export async function fillNewExpense(page: Page, title: string, amountText: string): Promise<void> {
  await page.getByRole('button', { name: 'Add a bill' }).click();

  await page.getByLabel('Amount', { exact: true }).fill(amountText);
  await page.getByLabel('Title').fill(title);
}

export async function openRecurringBills(page: Page, user: TestUser): Promise<void> {
  await openApp(page, user);
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Recurring bills' }).click();
}
