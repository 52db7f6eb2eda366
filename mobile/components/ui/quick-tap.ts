import type { DOMAttributes } from 'react';

const QUIET_BEFORE_MS = 300;
const LONGEST_TAP_MS = 500;

let scrolledAt = -Infinity;
/** When a lone finger landed, for as long as it has not moved. */
let landedAt: number | undefined;

addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), { capture: true });

/**
 * Props for a browser's button that act as the finger lifts, a frame before the click would come.
 * Any doubtful touch, such as one that stops a scroll, is left to the browser's own judgement.
 */
export function quickTap(onPress: () => void): DOMAttributes<HTMLButtonElement> {
  return {
    onTouchStart: ({ touches, timeStamp }) =>
      (landedAt = touches.length === 1 ? timeStamp : undefined),
    onTouchMove: () => (landedAt = undefined),
    onTouchEnd(event) {
      if (landedAt === undefined || !event.cancelable || event.currentTarget.disabled) return;
      if (landedAt - scrolledAt < QUIET_BEFORE_MS) return;
      if (event.timeStamp - landedAt > LONGEST_TAP_MS) return;
      // This calls off the click.
      event.preventDefault();
      onPress();
    },
    onClick: onPress,
    // Moving the focus from row to row would cost a sixth of each tap.
    onMouseDown: (event) => event.preventDefault(),
  };
}
