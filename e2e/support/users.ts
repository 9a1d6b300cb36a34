// Arranges test data through the real API, with the app's generated client.
import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  createHousehold,
  createSession,
  getCurrentHousehold,
  joinHousehold,
  updateCurrentUser,
} from '../../mobile/src/api/generated';
import { type Client, createClient } from '../../mobile/src/api/generated/client';
import { API_URL } from './environment';

export interface TestUser {
  /** Pass to a generated function, as in `createExpense({ client, body })`. */
  client: Client;
  token: string;
  userId: string;
  userName: string;
}

async function signInUser(userName: string): Promise<TestUser> {
  const client = createClient({ baseURL: API_URL, proxy: false, throwOnError: true });
  const { data } = await createSession({ client, body: { idToken: `dev:${userName}` } });
  client.setConfig({ headers: { Authorization: `Bearer ${data.token}` } });
  return { client, token: data.token, userId: data.user.id, userName };
}

/** The owner of the demo household, which tests share and therefore only read. */
export function signInDemoOwner(): Promise<TestUser> {
  return signInUser('Ananya Rao');
}

export async function createUser(userName: string): Promise<TestUser> {
  const user = await signInUser(randomUUID());
  await updateCurrentUser({ client: user.client, body: { name: userName } });
  return { ...user, userName };
}

/** Creates a household named Home whose owner is the first of `userNames`. */
export async function createMembers(...userNames: string[]): Promise<TestUser[]> {
  const users = await Promise.all(userNames.map(createUser));
  const [owner, ...members] = users;
  const { data: household } = await createHousehold({
    client: owner.client,
    body: { name: 'Home' },
  });
  for (const { client } of members) {
    await joinHousehold({ client, body: { inviteCode: household.inviteCode } });
  }
  return users;
}

/** Opens the app with the stored session that signing in as `user` would leave. */
export async function openApp(page: Page, { client, ...user }: TestUser): Promise<void> {
  const { data: household } = await getCurrentHousehold({ client, throwOnError: false });
  const session = JSON.stringify({ ...user, householdId: household?.id ?? null });
  await page.goto('/status');
  await page.evaluate((value) => localStorage.setItem('session', value), session);
  await page.goto('/');
}
