import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform } from 'react-native';
import { isExitHeld } from '@/lib/web/browser-exits';
import { onBackground, onForeground } from '@/services/session/foreground';

/**
 * An iPhone never asks before it reloads a page, and it unloads tabs that are out of sight. So while
 * the page is hidden, a guarded form's field waits in the tab's own storage, and is typed in again
 * on the next load. Returns the handler for the field's changes.
 */
export function useTextKeptOverReload(
  name: string | null,
  text: string | undefined,
  onChange: ((text: string) => void) | undefined,
): (text: string) => void {
  const wasTyped = useRef(false);
  const type = (typed: string): void => {
    wasTyped.current = true;
    onChange?.(typed);
  };
  const restore = useEffectEvent(type);
  const keep = useEffectEvent((key: string) => {
    try {
      if (wasTyped.current && text && isExitHeld()) sessionStorage.setItem(key, text);
    } catch {
      // With storage full, the text is still in the field.
    }
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || name === null) return;
    const key = `typed ${window.location.pathname} ${name}`;
    const forget = (): void => sessionStorage.removeItem(key);
    const kept = sessionStorage.getItem(key);
    forget();
    if (kept !== null) restore(kept);
    const stops = [onBackground(() => keep(key)), onForeground(forget), forget];
    return () => stops.forEach((stop) => stop());
  }, [name]);

  return type;
}
