import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import noop from 'lodash/noop';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetLayer } from '@/components/Shared/Sheet/SheetLayer';
import {
  loadPreferences,
  type Preferences,
  PreferencesProvider,
} from '@/context/PreferencesContext';
import { ServicesContext } from '@/context/ServicesContext';
import { SessionContext } from '@/context/SessionContext';
import { FONT_ASSETS } from '@/lib/theme';
import { ErrorBoundary } from '@/navigation/ErrorBoundary';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Services } from '@/services/types';
import { SessionStore } from '@/session/SessionStore';

void SplashScreen.preventAutoHideAsync();
SplashScreen.setOptions({ duration: 450, fade: true });

interface AppProps {
  services: Services;
  /** Overlays that an implementation of `services` renders with the app's theme. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps) {
  const [sessionStore] = useState(() => new SessionStore(services));
  const [initialPreferences, setInitialPreferences] = useState<Preferences | null>(null);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isReady = initialPreferences !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    // If this fails, the next start tries again.
    services.files.deleteTemporaryFiles().catch(noop);
  }, [services]);

  useEffect(() => {
    void Promise.all([loadPreferences(), sessionStore.restoreSession()]).then(([preferences]) =>
      setInitialPreferences(preferences),
    );
  }, [sessionStore]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <SessionContext value={sessionStore}>
              <PreferencesProvider initialPreferences={initialPreferences}>
                <SheetLayer>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                  {children}
                </SheetLayer>
              </PreferencesProvider>
            </SessionContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
