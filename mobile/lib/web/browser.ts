import { Platform } from 'react-native';

const agent = Platform.OS === 'web' ? navigator.userAgent : '';

/** Its built-in browser cannot install the app, and on an iPhone cannot open it offline. */
export const isInKakaoTalk = /KAKAOTALK/i.test(agent);

/** Has KakaoTalk hand an address to the phone's own browser. */
export function openOutsideKakaoTalk(address: string): void {
  window.location.href = `kakaotalk://web/openExternal?url=${encodeURIComponent(address)}`;
}

/** The kind of phone whose browser this is. Null on a computer, and once the app is installed. */
export function phoneToInstallOn(): 'iphone' | 'android' | null {
  if (!agent || window.matchMedia('(display-mode: standalone)').matches) return null;
  if (/Android/.test(agent)) return 'android';
  // An iPad calls itself a Mac.
  return /iPhone|iPad|Macintosh/.test(agent) && navigator.maxTouchPoints > 0 ? 'iphone' : null;
}

export const focusedField = (): Element | null =>
  document.querySelector('input:focus, textarea:focus');

export const removeSplash = (): void => {
  if (Platform.OS === 'web') document.getElementById('splash')?.remove();
};
