import { startTransition, useEffect, useState } from 'react';

/** Runs `task` once the next frame is on screen, and gives a way to call that off. */
export function afterPaint(task: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(task)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

/**
 * Follows `value` a frame late, so that what is under the finger is painted first. React's
 * useDeferredValue would not do: its second render usually comes before that same frame.
 */
export function useAfterPaint<Value>(value: Value, first = value): Value {
  const [shown, setShown] = useState(first);
  useEffect(() => afterPaint(() => startTransition(() => setShown(value))), [value]);
  return shown;
}
