import { useEffect } from 'react';
import { Platform } from 'react-native';
import { keepAppCurrent } from '@/lib/web/app-updates';
import { removeSplash } from '@/lib/web/browser';
import { followVisibleArea } from '@/lib/web/visible-area';
import { onForeground } from '@/services/session/foreground';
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

  const timer = setTimeout(updates.check, SETTLE_MS);
  askForLastingStorage();
  const stops = [
    () => clearTimeout(timer),
    updates.stop,
    onForeground(updates.check),
    onReconnect(updates.check),
    session.state.subscribe(askForLastingStorage),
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
