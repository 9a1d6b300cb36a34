// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import 'dayjs/locale/hi';

import dayjs from 'dayjs';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as english from './en';
import * as hindi from './hi';

type Language = 'en' | 'hi';

void i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english }, hi: { translation: hindi } },
  // React Native renders strings as text, so there is no markup to escape.
  interpolation: { escapeValue: false },
  showSupportNotice: false,
});

export function applyLanguage(language: Language): void {
  dayjs.locale(language);
  if (i18next.language !== language) {
    void i18next.changeLanguage(language);
  }
}
