import { Platform } from 'react-native';
import { onBackground, onForeground } from '@/services/session/foreground';
import { Session } from '@/services/session/session';
import { onReconnect } from './connection';
import { device } from './device';

export const session = new Session(device);

/** Keeps the account in step with the phone, the connection and other tabs. Returns a way to stop. */
export function watchSession(): () => void {
  const catchUp = (): void => session.account?.catchUp();
  const stops = [
    onReconnect(catchUp),
    onForeground(catchUp),
    onBackground(() => session.account?.sendNow()),
  ];
  return () => stops.forEach((stop) => stop());
}

if (Platform.OS === 'web') {
  window.addEventListener('storage', ({ key, newValue }) =>
    session.followOtherTab(key ?? '', newValue),
  );
  // A page that comes back from the browser's history has missed what other tabs did meanwhile.
  window.addEventListener('pageshow', ({ persisted }) => persisted && window.location.reload());
}
