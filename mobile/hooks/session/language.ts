import type { Locale, Me } from '@ministry-records/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { i18next, phoneLocale } from '@/i18n';
import type { Account } from '@/services/session/account';
import { onForeground } from '@/services/session/foreground';
import { succeeds } from '@/services/session/storage';
import { useConnection } from '@/stores/connection';
import { usePreferences } from '@/stores/preferences';

export function useLocale(): Locale {
  return useTranslation().i18n.language as Locale;
}

export function chooseLocale(locale: Locale): void {
  usePreferences.setState({ locale, localeSent: false });
}

/** On signing in, the account's language applies, unless she has just chosen one on this phone. */
export function adoptAccountLocale(me: Me | undefined): void {
  const { locale, localeSent } = usePreferences.getState();
  if (me?.localeChosen && (localeSent || !locale)) {
    usePreferences.setState({ locale: me.locale, localeSent: true });
  }
}

/** Tells the account of a language chosen on this phone, as soon as the server can be reached. */
export function useSendLocale(account: Account | null): void {
  const unsent = usePreferences(({ locale, localeSent }) => (localeSent ? null : locale));
  const online = useConnection((connection) => connection.online);
  useEffect(() => {
    if (!account || !unsent || !online) return;
    void succeeds(account.api.call('updateMe', { body: { locale: unsent } })).then((isSent) => {
      // An answer about an earlier choice means that the present one must be sent again.
      if (isSent) usePreferences.setState(({ locale }) => ({ localeSent: locale === unsent }));
    });
  }, [account, unsent, online]);
}

export function applyLanguage(): void {
  const locale = usePreferences.getState().locale ?? phoneLocale();
  if (i18next.language !== locale) void i18next.changeLanguage(locale);
  if (Platform.OS !== 'web') return;
  document.documentElement.lang = locale;
  document.querySelector('link[rel=manifest]')?.setAttribute('href', `/manifest.${locale}.json`);
  document.title = i18next.t('common.appName');
}

export function followLanguage(): () => void {
  const stops = [usePreferences.subscribe(applyLanguage), onForeground(applyLanguage)];
  return () => stops.forEach((stop) => stop());
}
