import { useEffect } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useIsForeground, useIsOnline } from '@/lib/hooks/useDeviceState';

import { openCursorSocket } from './cursorSocket';
import type { SyncEngine } from './SyncEngine';

/** Syncs at start, on foreground, on reconnection, and when the server announces a change. */
export function useSyncTriggers(engine: SyncEngine, token: string): void {
  const { apiUrl } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    void engine.start();
    return () => engine.stop();
  }, [engine]);

  useEffect(() => {
    if (isOnline && isForeground) {
      void engine.sync();
      // After an ended access, the sync's 401 or 403 updates the session.
      return openCursorSocket({
        apiUrl,
        token,
        onCursor: engine.syncToCursor,
        onAccessEnded: engine.sync,
      });
    }
  }, [apiUrl, engine, isForeground, isOnline, token]);
}
