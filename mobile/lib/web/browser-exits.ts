import { Platform } from 'react-native';

interface Hold {
  href: string;
  historyEntry: unknown;
  isOnTop: () => boolean;
  onBack: () => void;
}

const holds = new Set<Hold>();

export const isExitHeld = (): boolean => holds.size > 0;

function undoBack(event: Event): void {
  const hold = [...holds].find(({ isOnTop }) => isOnTop());
  if (!hold || hold.href === window.location.href) return;
  event.stopImmediatePropagation();
  window.history.pushState(hold.historyEntry, '', hold.href);
  hold.onBack();
}

/** Must run before the router starts listening: a window calls its listeners in that order. */
export function watchBrowserExits(): void {
  if (Platform.OS !== 'web') return;
  window.addEventListener('popstate', undoBack);
  window.addEventListener('beforeunload', (event) => {
    if (isExitHeld()) event.preventDefault();
  });
}

/**
 * Holds the ways out of a page that the navigator cannot: closing or reloading it, and the
 * browser's Back, which resets nested screens without asking them. Returns a way to let go.
 */
export function holdBrowserExits(isOnTop: () => boolean, onBack: () => void): () => void {
  const hold = { href: window.location.href, historyEntry: window.history.state, isOnTop, onBack };
  holds.add(hold);
  return () => void holds.delete(hold);
}
