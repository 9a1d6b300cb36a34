import noop from 'lodash/noop';
import { z } from 'zod';

import { getErrorStatus, hasErrorCode } from '@/api/errors';
import { createSession, deleteCurrentUser, deleteSession } from '@/api/generated';
import { fetchHouseholdId } from '@/api/households';
import { buildAuthorizationHeaders, configureApiClient } from '@/api/http';
import { clearHouseholdStorage, clearUserStorage, parseStoredValue } from '@/lib/storage';
import type { Services } from '@/services/types';

const STORAGE_KEY = 'session';
const HOUSEHOLD_MISMATCH_CODES = ['no_household', 'already_in_household', 'resync_required'];

const sessionSchema = z.object({
  token: z.string(),
  userId: z.string(),
  userName: z.string(),
  householdId: z.string().nullable(),
});

/** Enough to open the cached household at a cold start without a connection. */
export type Session = z.infer<typeof sessionSchema>;

/** Owns the signed-in user: in secure storage, in the API client, and for React to subscribe to. */
export class SessionStore {
  private session: Session | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(private readonly services: Pick<Services, 'apiUrl' | 'secureStorage'>) {}

  getSession = (): Session | null => this.session;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async restoreSession(): Promise<void> {
    // Android cannot decrypt the value after its keystore is reset; the user then signs in again.
    const text = await this.services.secureStorage.getItem(STORAGE_KEY).catch(() => null);
    this.publishSession(parseStoredValue(text, sessionSchema));
  }

  signIn = async (idToken: string): Promise<void> => {
    const { token, user } = (await createSession({ body: { idToken } })).data;
    const householdId = await fetchHouseholdId(token);
    await this.saveSession({ token, userId: user.id, userName: user.name, householdId });
  };

  /** Revokes this device's token and deletes the user's cache and outbox. */
  signOut = async (): Promise<void> => {
    if (!this.session) {
      return;
    }
    const { token, userId } = this.session;
    // Signing out works offline too: the token is deleted here and expires on the server.
    deleteSession({ headers: buildAuthorizationHeaders(token) }).catch(noop);
    await this.saveSession(null);
    await clearUserStorage(userId);
  };

  deleteAccount = async (successorId: string | undefined): Promise<void> => {
    // Read first: a concurrent request can get a 401 and end the session before this one returns.
    const userId = this.session?.userId;
    await deleteCurrentUser({ query: { successorId } });
    await this.saveSession(null);
    if (userId) {
      await clearUserStorage(userId);
    }
  };

  /** Opens the household `householdId`, or Household Setup when it is null. */
  setHouseholdId = async (householdId: string | null): Promise<void> => {
    const { session } = this;
    if (!session || session.householdId === householdId) {
      return;
    }
    await this.saveSession({ ...session, householdId });
    if (session.householdId) {
      await clearHouseholdStorage(session.userId, session.householdId);
    }
  };

  /** Follows a change of household that was made on another device. */
  refreshHouseholdId = async (): Promise<void> => {
    const { session } = this;
    if (!session) {
      return;
    }
    const householdId = await fetchHouseholdId(session.token);
    if (this.session === session) {
      await this.setHouseholdId(householdId);
    }
  };

  handleApiError = (error: unknown): void => {
    if (getErrorStatus(error) === 401) {
      // The outbox stays in storage, and is sent when the same user signs in again.
      void this.saveSession(null);
    } else if (HOUSEHOLD_MISMATCH_CODES.some((code) => hasErrorCode(error, code))) {
      // If this fails, the next request reports the mismatch again.
      this.refreshHouseholdId().catch(noop);
    }
  };

  private async saveSession(session: Session | null): Promise<void> {
    this.publishSession(session);
    const { secureStorage } = this.services;
    await (session
      ? secureStorage.setItem(STORAGE_KEY, JSON.stringify(session))
      : secureStorage.removeItem(STORAGE_KEY));
  }

  private publishSession(session: Session | null): void {
    this.session = session;
    configureApiClient(this.services.apiUrl, session?.token);
    this.listeners.forEach((listener) => listener());
  }
}
