import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // A failed query shows Retry, and refetches on reconnection and on foreground.
      queries: { retry: false, staleTime: 30_000 },
      // Without a connection a mutation fails at once. Only the outbox defers writes.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Forwards connectivity and foreground changes to React Query. Returns a function that stops. */
export function subscribeToDeviceState(): () => void {
  // NetInfo's reachability check would call a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
  });
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
  });

  return () => {
    unsubscribeFromNetInfo();
    appStateSubscription.remove();
  };
}
