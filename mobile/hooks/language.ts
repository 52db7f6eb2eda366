import type { Locale } from '@ministry-records/core';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { i18next, phoneLocale } from '@/i18n';
import { onForeground } from '@/services/foreground';
import { usePreferences } from '@/stores/preferences';

export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}

export function chooseLocale(locale: Locale): void {
  usePreferences.setState({ locale });
}

export function applyLanguage(): void {
  const locale = usePreferences.getState().locale ?? phoneLocale();
  if (i18next.language !== locale) void i18next.changeLanguage(locale);
  if (Platform.OS !== 'web') return;
  document.documentElement.lang = locale;
  document.title = i18next.t('common.appName');
}

export function followLanguage(): () => void {
  const stops = [usePreferences.subscribe(applyLanguage), onForeground(applyLanguage)];
  return () => stops.forEach((stop) => stop());
}
