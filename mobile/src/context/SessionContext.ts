import { createContext, useSyncExternalStore } from 'react';

import { useRequiredContext } from '@/lib/hooks/useRequiredContext';
import type { Session, SessionStore } from '@/session/SessionStore';

export const SessionContext = createContext<SessionStore | null>(null);

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useSession(): Session | null {
  const { subscribe, getSession } = useSessionStore();
  return useSyncExternalStore(subscribe, getSession);
}
