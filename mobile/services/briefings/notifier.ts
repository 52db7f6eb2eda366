import type { QueryClient } from '@tanstack/react-query';

/** The seam for push delivery. */
export interface Notifier {
  /** Resolves to this phone's push token, or to null when it cannot get pushes. */
  register(): Promise<string | null>;
  /** Calls the handler when there may be something new. Returns a way to stop. */
  onReceive(handler: () => void): () => void;
}

/** No push vendor: the in-app list is read again whenever the app comes to the foreground. */
export function createPollingNotifier(onForeground: Notifier['onReceive']): Notifier {
  return { register: async () => null, onReceive: onForeground };
}

/** Rereads the news on screen at each signal, and the rest when next shown. Returns a way to stop. */
export function listenForNews(notifier: Notifier, queries: QueryClient): () => void {
  void notifier.register();
  return notifier.onReceive(
    () => void queries.invalidateQueries({ predicate: ({ meta }) => meta?.topic === 'briefings' }),
  );
}
