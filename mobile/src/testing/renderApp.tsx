import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { getStorageKeys } from '@/lib/storage';
import { navigationRef } from '@/navigation/navigationRef';
import type { StackParamList, TabParamList } from '@/navigation/types';
import type { Services } from '@/services/types';
import type { Session } from '@/session/SessionStore';
import { readOutbox } from '@/sync/syncStorage';

import { HOUSEHOLD, SESSION } from './fixtures';
import { createMockServices } from './services';

interface RenderOptions {
  session?: Session | null;
  services?: Partial<Services>;
}

/** Renders the whole app, by default signed in as the household's owner. Returns its services. */
export async function renderApp({ session = SESSION, services: overrides }: RenderOptions = {}) {
  const services = { ...createMockServices(), ...overrides };
  if (session) {
    await services.secureStorage.setItem('session', JSON.stringify(session));
  }
  render(<App services={services} />);
  await waitFor(() => expect(screen.toJSON()).not.toBeNull());
  return services;
}

/** Renders the app and navigates to the stack screen `name`. */
export async function renderScreen<Name extends keyof StackParamList>(
  name: Name,
  params?: StackParamList[Name],
  options?: RenderOptions,
) {
  const services = await renderApp(options);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  await act(async () => navigationRef.navigate(name, params));
  return services;
}

export function renderTab(name: keyof TabParamList, options?: RenderOptions) {
  return renderScreen('Tabs', { screen: name }, options);
}

/** Returns the operations that the app has stored in its outbox. */
export async function getQueuedOperations() {
  const { outbox } = await readOutbox(getStorageKeys(SESSION.userId, HOUSEHOLD.id));
  return outbox;
}
