import { useEffect } from 'react';
import { Platform } from 'react-native';
import { keepAppCurrent } from '@/lib/app-updates';
import { removeSplash } from '@/lib/browser';
import { loadMemberScreens } from '@/lib/member-screens';
import { followVisibleArea } from '@/lib/visible-area';
import { onForeground } from '@/services/foreground';
import { succeeds } from '@/services/storage';
import { onReconnect } from '@/stores/connection';
import { watchInstallOffers } from '@/stores/home-screen';
import { session } from '@/stores/session';
import { useLocale } from './language';

/** Downloads wait this long, so that the first screen has the processor and the link to itself. */
const SETTLE_MS = 300;

const isBusy = (): boolean =>
  session.hasUnstoredWork || (session.account?.queries.isMutating() ?? 0) > 0;

/** Otherwise the browser may clear unsent writes. Firefox asks her, so this waits for a sign-in. */
function askForLastingStorage(): void {
  if (session.account) void navigator.storage?.persist?.();
}

function watchBrowser(): () => void {
  const updates = keepAppCurrent(isBusy);
  const download = (): void => void succeeds(loadMemberScreens()).then(updates.check);
  const timer = setTimeout(download, SETTLE_MS);
  askForLastingStorage();
  const stops = [
    () => clearTimeout(timer),
    updates.stop,
    onForeground(download),
    onReconnect(download),
    session.subscribe(askForLastingStorage),
    followVisibleArea(),
    watchInstallOffers(),
  ];
  return () => stops.forEach((stop) => stop());
}

/** What a page must do to behave as an installed app, from the moment that it shows a screen. */
export function useBrowser(isShowing: boolean): void {
  const locale = useLocale();
  const isActive = isShowing && Platform.OS === 'web';
  useEffect(() => {
    if (!isActive) return;
    removeSplash();
    return watchBrowser();
  }, [isActive]);
  useEffect(() => {
    if (!isActive) return;
    document.querySelector('link[rel=manifest]')?.setAttribute('href', `/manifest.${locale}.json`);
  }, [isActive, locale]);
}
