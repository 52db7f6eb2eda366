import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type Part = 'screen' | 'bar' | 'title' | 'card' | 'foot';

export interface LayoutFit {
  /** The full layout does not fit: a keyboard, a small phone, large text or a long list. */
  isCramped: boolean;
  measure: (part: Part) => (event: LayoutChangeEvent) => void;
}

export function useLayoutFit(): LayoutFit {
  const [heights, setHeights] = useState({ screen: Infinity, bar: 0, title: 0, card: 0, foot: 0 });
  const isCramped = heights.bar + heights.title + heights.card + heights.foot > heights.screen + 1;
  return {
    isCramped,
    measure:
      (part) =>
      ({ nativeEvent: { layout } }) => {
        // A screen behind another measures zero. And the cramped layout's own parts are not
        // counted, or it would find that it fits and flip back.
        if (layout.width === 0 || (isCramped && part !== 'screen')) return;
        setHeights((known) => ({ ...known, [part]: layout.height }));
      },
  };
}
