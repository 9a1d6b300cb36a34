import Constants from 'expo-constants';
import { useRef, useState } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { useSheet } from '@/lib/hooks/useSheet';
import type * as DeviceServices from '@/services/device';
import type { Services } from '@/services/types';

import { createBrowserServices } from './browser';
import { preloadBundledImages } from './browser/bundledImages';
import { openExternalLinksInNewTab } from './browser/externalLinks';
import { TestLoginSheet } from './TestLoginSheet';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8000';

/** The API runs on the computer that serves the bundle. */
function createPlatformServices(): Services {
  if (Platform.OS === 'web') {
    preloadBundledImages();
    openExternalLinksInNewTab();
    return createBrowserServices(`http://${window.location.hostname}:${API_PORT}`);
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Native modules throw when a browser imports them.
  const { createDeviceServices }: typeof DeviceServices = require('@/services/device');
  return createDeviceServices(`http://${hostname}:${API_PORT}`);
}

const platformServices = createPlatformServices();

type IdTokenResult = string | null | Promise<string | null>;
type GetIdToken = () => IdTokenResult;

/** The app, with a chooser of test logins in place of Google's account chooser. */
export function DevApp() {
  const loginSheet = useSheet<{ resolveIdToken: (idToken: IdTokenResult) => void }>();
  const getSelectedIdToken = useRef<GetIdToken>(() => null);
  const [services] = useState<Services>(() => ({
    ...platformServices,
    requestGoogleIdToken: () =>
      new Promise((resolveIdToken) => loginSheet.open({ resolveIdToken })),
  }));

  function finishLogin(getIdToken: GetIdToken): void {
    getSelectedIdToken.current = getIdToken;
    loginSheet.close();
  }

  return (
    <App services={services}>
      <TestLoginSheet
        isOpen={loginSheet.isOpen}
        onClose={() => finishLogin(() => null)}
        onClosed={() => loginSheet.value?.resolveIdToken(getSelectedIdToken.current())}
        onSelectName={(name) => finishLogin(() => `dev:${name}`)}
        onSelectGoogle={() => finishLogin(platformServices.requestGoogleIdToken)}
      />
    </App>
  );
}
