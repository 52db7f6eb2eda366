import { Platform } from 'react-native';

/** Browsers allow this only over HTTPS or on localhost. Elsewhere the page needs signal to load. */
export function keepAppInBrowser(): void {
  if (Platform.OS !== 'web') return;
  navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
}
