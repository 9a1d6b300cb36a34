import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { createTrip, type CreateTripRequest, type Trip } from '../../mobile/src/api/generated';
import { addExpense, getParticipantIds, getToday, openBillsTab } from './expenses';
import { createMembers, openApp, type TestUser } from './users';

/** Creates a household where Ananya is owed ₹300, Rohan owes ₹200 and Meera owes ₹100. */
export async function createMembersWithBalances(): Promise<TestUser[]> {
  const users = await createMembers('Ananya Rao', 'Rohan Mehta', 'Meera Iyer');
  const [, rohanId, meeraId] = await getParticipantIds(users[0]);
  await addExpense(users[0], {
    amountPaise: 30_000,
    splitMode: 'exact',
    shares: [
      { participantId: rohanId, amountPaise: 20_000 },
      { participantId: meeraId, amountPaise: 10_000 },
    ],
  });
  return users;
}

/** Adds a trip of today with all members. */
export async function addTrip(
  user: TestUser,
  fields: Partial<CreateTripRequest> = {},
): Promise<Trip> {
  const body = {
    id: randomUUID(),
    name: 'Goa',
    startDate: getToday(),
    endDate: getToday(),
    participantIds: await getParticipantIds(user),
    ...fields,
  };
  return (await createTrip({ client: user.client, body })).data;
}

/** Adds a trip on which the first member paid ₹3,000 for each member and two guests. */
export async function addTripWithExpense(user: TestUser): Promise<void> {
  const { id: tripId, participantIds } = await addTrip(user, { guestNames: ['Kabir', 'Zoya'] });
  const shares = participantIds.map((participantId) => ({ participantId }));
  await addExpense(user, { tripId, shares, amountPaise: 300_000 * shares.length });
}

export async function openSettleUp(page: Page, user: TestUser): Promise<void> {
  await openBillsTab(page, user);
  await page.getByRole('button', { name: 'Settle Up' }).click();
}

export async function openTripsTab(page: Page, user: TestUser): Promise<void> {
  await openApp(page, user);
  await page.getByRole('tab', { name: 'Trips' }).click();
}

export function getPlannedPayments(page: Page): Locator {
  return page.getByRole('listitem');
}

export async function recordPayment(
  page: Page,
  description: string,
  amountText?: string,
): Promise<void> {
  await page.getByRole('button', { name: `Mark paid: ${description}` }).click();
  if (amountText) {
    await page.getByRole('textbox', { name: 'Amount paid' }).fill(amountText);
  }
  await page.getByRole('button', { name: 'Record payment' }).click();
}

/** Presses a button, and returns the message of the dialog that stands in for another app. */
export async function readDialogAfterPressing(page: Page, buttonName: string): Promise<string> {
  const message = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.accept();
    return dialog.message();
  });
  await page.getByRole('button', { name: buttonName }).click();
  return message;
}
