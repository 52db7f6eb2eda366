import { useRef } from 'react';
import type { ViewProps } from 'react-native';

const SCROLLS_AT = 24;
/** More than a curved thumb moves sideways before it scrolls. */
const STARTS_AT = 40;
const COUNTS_AT = 64;

/** Props for a view that turns its page on a sideways swipe: 1 for the next, -1 for the one before. */
export function useSwipe(turn: (direction: -1 | 1) => void): ViewProps {
  const start = useRef<{ x: number; y: number } | null>(null);

  return {
    onStartShouldSetResponderCapture: ({ nativeEvent }) => {
      // A mouse drags to select text, and two fingers zoom.
      const isMouse = 'type' in nativeEvent && nativeEvent.type === 'mousedown';
      const isOneFinger = !isMouse && nativeEvent.touches.length === 1;
      start.current = isOneFinger ? { x: nativeEvent.pageX, y: nativeEvent.pageY } : null;
      return false;
    },
    // Taking the touch cancels the press of whatever it began on.
    onMoveShouldSetResponderCapture: ({ nativeEvent }) => {
      if (start.current && Math.abs(nativeEvent.pageY - start.current.y) > SCROLLS_AT)
        start.current = null;
      return start.current !== null && Math.abs(nativeEvent.pageX - start.current.x) > STARTS_AT;
    },
    onResponderRelease: ({ nativeEvent }) => {
      if (!start.current) return;
      const across = nativeEvent.pageX - start.current.x;
      const down = nativeEvent.pageY - start.current.y;
      if (Math.abs(across) >= Math.max(COUNTS_AT, 2 * Math.abs(down))) turn(across > 0 ? -1 : 1);
    },
  };
}
