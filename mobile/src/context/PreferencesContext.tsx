import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import {
  createContext,
  type ReactNode,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { useColorScheme } from 'react-native';
import { z } from 'zod';

import { STORES } from '@/lib/domain/stores';
import { useRequiredContext } from '@/lib/hooks/useRequiredContext';
import { parseStoredValue } from '@/lib/storage';
import { ThemeContext, THEMES } from '@/lib/theme';
import { applyLanguage } from '@/locales/i18n';

import { useServices } from './ServicesContext';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'dark', 'light']).default('system'),
  language: z.enum(['system', 'en', 'hi']).default('system'),
  isReminderEnabled: z.boolean().default(true),
  orderStore: z.enum(STORES).catch('Blinkit'),
});

/** Settings of this phone, which outlive signing out. */
export type Preferences = z.infer<typeof preferencesSchema>;

interface PreferencesContextValue {
  preferences: Preferences;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const PreferencesContext = createContext<PreferencesContextValue | null>(null);

export async function loadPreferences(): Promise<Preferences> {
  const text = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  return parseStoredValue(text, preferencesSchema) ?? preferencesSchema.parse({});
}

interface PreferencesProviderProps {
  initialPreferences: Preferences;
  children: ReactNode;
}

/** Holds the preferences, and applies the theme and language that they select. */
export function PreferencesProvider({ initialPreferences, children }: PreferencesProviderProps) {
  const { setColorScheme } = useServices();
  const [preferences, setPreferences] = useState(initialPreferences);
  const { appearance } = preferences;
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const systemLanguage = useLocales()[0].languageCode === 'hi' ? 'hi' : 'en';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const language = preferences.language === 'system' ? systemLanguage : preferences.language;

  useLayoutEffect(() => applyLanguage(language), [language]);
  useEffect(() => {
    setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, setColorScheme]);
  useEffect(() => {
    void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(preferences));
  }, [preferences]);

  const value = useMemo<PreferencesContextValue>(
    () => ({
      preferences,
      updatePreferences: (changes) => setPreferences((current) => ({ ...current, ...changes })),
    }),
    [preferences],
  );

  return (
    <PreferencesContext value={value}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>
    </PreferencesContext>
  );
}

export function usePreferences(): PreferencesContextValue {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}
