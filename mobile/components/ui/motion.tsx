import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { MOTION } from '@/constants/theme';
import { POP_START_SCALE, SLIDE_START, type PopProps, type SlideProps } from './motion-props';

let isReduced = false;
void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => (isReduced = enabled));
AccessibilityInfo.addEventListener('reduceMotionChanged', (enabled) => (isReduced = enabled));

function ease(value: Animated.Value, toValue: number, duration: number): void {
  if (isReduced) return value.setValue(toValue);
  const easing = Easing.out(Easing.cubic);
  Animated.timing(value, { toValue, duration, easing, useNativeDriver: true }).start();
}

/** Rests at 0. Jumps to 1 when `value` grows, or to -1 when it shrinks, and eases back. */
function useNudge(value: string, duration: number): Animated.Value {
  const [nudge] = useState(() => new Animated.Value(0));
  const previous = useRef(value);
  useLayoutEffect(() => {
    if (previous.current === value) return;
    nudge.setValue(value > previous.current ? 1 : -1);
    previous.current = value;
    ease(nudge, 0, duration);
  }, [value, nudge, duration]);
  return nudge;
}

const eitherWay = (nudge: Animated.Value, start: number): Animated.AnimatedInterpolation<number> =>
  nudge.interpolate({ inputRange: [-1, 0, 1], outputRange: [start, 1, start] });

export function Slide({ page, children }: SlideProps): ReactElement {
  const nudge = useNudge(page, MOTION.calm);
  const transform = [{ translateX: Animated.multiply(nudge, SLIDE_START.distance) }];
  return (
    <Animated.View style={{ flex: 1, opacity: eitherWay(nudge, SLIDE_START.opacity), transform }}>
      {children}
    </Animated.View>
  );
}

export function Pop({ value, children }: PopProps): ReactElement {
  const scale = eitherWay(useNudge(value, MOTION.quick), POP_START_SCALE);
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
