import { useLayoutEffect, useRef, type ReactElement, type RefObject } from 'react';
import { MOTION } from '@/constants/theme';
import { POP_START_SCALE, SLIDE_START, type PopProps, type SlideProps } from './motion-props';

// The browser runs these off the main thread, where Animated would draw each frame in JavaScript.

const REDUCED = matchMedia('(prefers-reduced-motion: reduce)');

function useEntrance(
  value: string,
  duration: number,
  start: (direction: 1 | -1) => Keyframe,
): RefObject<HTMLDivElement | null> {
  const element = useRef<HTMLDivElement>(null);
  const previous = useRef(value);
  useLayoutEffect(() => {
    if (previous.current === value) return;
    const from = { ...start(value > previous.current ? 1 : -1), offset: 0 };
    previous.current = value;
    if (!REDUCED.matches) element.current?.animate([from], { duration, easing: 'ease-out' });
  });
  return element;
}

export function Slide({ page, children }: SlideProps): ReactElement {
  const element = useEntrance(page, MOTION.calm, (direction) => ({
    transform: `translateX(${direction * SLIDE_START.distance}px)`,
    opacity: SLIDE_START.opacity,
  }));
  return (
    <div ref={element} className="flex min-h-0 flex-1 flex-col">
      {children}
    </div>
  );
}

export function Pop({ value, children }: PopProps): ReactElement {
  const element = useEntrance(value, MOTION.quick, () => ({
    transform: `scale(${POP_START_SCALE})`,
  }));
  // Gaining a transform at each tap would lay the whole list out again.
  return (
    <div ref={element} className="web:will-change-transform">
      {children}
    </div>
  );
}
