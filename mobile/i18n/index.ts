import type { Locale } from '@ministry-records/core';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import * as en from '@/locales/en';
import * as ko from '@/locales/ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function phoneLocale(): Locale {
  // On the web, getLocales also builds number formats, which slows the launch.
  const tag = Platform.OS === 'web' ? navigator.language : getLocales()[0]?.languageTag;
  return /^ko\b/.test(tag ?? '') ? 'ko' : 'en';
}

// Without Intl.PluralRules, as on Hermes, i18next picks _one or _other in every language,
// so Korean has both forms too.
void i18next.use(initReactI18next).init({
  lng: phoneLocale(),
  resources: { en: { translation: { ...en } }, ko: { translation: { ...ko } } },
  initAsync: false,
  // React shows text as text. Nothing inside a name or a memo is ever looked up or expanded.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export { i18next };
