import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** A page of the web app, which the API's own server serves. */
export function webLink(path: string): string {
  const server = Platform.OS === 'web' ? location.href : Constants.expoConfig?.extra?.apiUrl;
  return new URL(server).origin + path;
}

/** It chooses the church and opens nothing, so it may be forwarded or logged. */
export const joinLink = (churchId: string): string => webLink(`/join/${churchId}`);
