import { useRef } from 'react';
import type { ViewProps } from 'react-native';

const STARTS_AT = 24;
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
      if (start.current && Math.abs(nativeEvent.pageY - start.current.y) > STARTS_AT)
        start.current = null;
      return start.current !== null && Math.abs(nativeEvent.pageX - start.current.x) > STARTS_AT;
    },
    onResponderRelease: ({ nativeEvent }) => {
      const distance = start.current ? nativeEvent.pageX - start.current.x : 0;
      if (Math.abs(distance) >= COUNTS_AT) turn(distance > 0 ? -1 : 1);
    },
  };
}
