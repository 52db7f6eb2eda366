import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver say `text` whenever it changes, since iOS ignores `aria-live`. Keep `aria-live` on
 * the view for Android and browsers. Nothing is said for an empty text, nor for the first one
 * unless `sayFirst` is set.
 */
export function useAnnouncement(text: string | null | undefined, sayFirst = false): void {
  const lastSaid = useRef(sayFirst ? null : text);
  useEffect(() => {
    if (text && text !== lastSaid.current && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    }
    lastSaid.current = text;
  }, [text]);
}
