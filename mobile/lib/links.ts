import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** A page of the web app, which the API's own server serves. */
export function webLink(path: string): string {
  const server = Platform.OS === 'web' ? location.href : Constants.expoConfig?.extra?.apiUrl;
  return new URL(server).origin + path;
}

export type JoinLink = {
  churchId: string;
  /** Names a department, and opens nothing without its PIN. */
  key?: string | null;
  /** Leads to the invite code, and not to the PIN. */
  as?: 'minister';
};

export function joinPath({ churchId, key, as }: JoinLink): string {
  const query = as ? '?as=minister' : key ? `?key=${encodeURIComponent(key)}` : '';
  return `/join/${encodeURIComponent(churchId)}${query}`;
}
