import { keepAppCurrent } from '@/lib/web/app-updates';
import { removeSplash } from '@/lib/web/browser';
import { followVisibleArea } from '@/lib/web/visible-area';
import { onForeground } from '@/services/session/foreground';
import { onReconnect } from '@/stores/connection';
import { watchInstallOffers } from '@/stores/home-screen';
import { session } from '@/stores/session';

/** Downloads wait this long, so that the first screen has the processor and the link to itself. */
const SETTLE_MS = 300;

const isBusy = (): boolean =>
  session.hasUnstoredWork || (session.account?.queries.isMutating() ?? 0) > 0;

/** Otherwise the browser may clear unsent writes. Firefox asks her, so this waits for a sign-in. */
function askForLastingStorage(): void {
  if (session.account) void navigator.storage?.persist?.();
}

/** What a page must do to behave as an installed app. Its listeners last as long as the page. */
export function watchBrowser(): void {
  const checkForUpdate = keepAppCurrent(isBusy);
  setTimeout(checkForUpdate, SETTLE_MS);
  onForeground(checkForUpdate);
  onReconnect(checkForUpdate);
  askForLastingStorage();
  session.state.subscribe(askForLastingStorage);
  followVisibleArea();
  watchInstallOffers();
  removeSplash();
}
