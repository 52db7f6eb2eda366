import { useLayoutEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { MOTION } from '@/constants/theme';

let isReduced = false;
void AccessibilityInfo.isReduceMotionEnabled().then((enabled) => (isReduced = enabled));
AccessibilityInfo.addEventListener('reduceMotionChanged', (enabled) => (isReduced = enabled));

const easing = Easing.out(Easing.cubic);
const useNativeDriver = Platform.OS !== 'web';

/** The children move when `value` changes. */
type MotionProps = { value: string | number; children: ReactNode };

/** Rests at 0. Jumps to 1 when `value` grows, or to -1 when it shrinks, and eases back. */
function useNudge(value: MotionProps['value'], duration: number): Animated.Value {
  const [nudge] = useState(() => new Animated.Value(0));
  const previous = useRef(value);
  useLayoutEffect(() => {
    if (previous.current === value || isReduced) return;
    nudge.setValue(value > previous.current ? 1 : -1);
    previous.current = value;
    Animated.timing(nudge, { toValue: 0, duration, easing, useNativeDriver }).start();
  }, [value, nudge, duration]);
  return nudge;
}

const eitherWay = (nudge: Animated.Value, start: number): Animated.AnimatedInterpolation<number> =>
  nudge.interpolate({ inputRange: [-1, 0, 1], outputRange: [start, 1, start] });

/** A later page slides in from the right, and an earlier one from the left. */
export function Slide({ value, children }: MotionProps): ReactElement {
  const nudge = useNudge(value, MOTION.calm);
  const transform = [{ translateX: Animated.multiply(nudge, 32) }];
  const opacity = eitherWay(nudge, 0.4);
  return <Animated.View style={{ flex: 1, opacity, transform }}>{children}</Animated.View>;
}

export function Pop({ value, children }: MotionProps): ReactElement {
  const scale = eitherWay(useNudge(value, MOTION.quick), 0.92);
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}

export function Shake({ value, children }: MotionProps): ReactElement {
  const swings = { inputRange: [0, 0.05, 0.2, 0.5, 1], outputRange: [0, 6, -6, 10, -10] };
  const translateX = useNudge(value, MOTION.calm).interpolate(swings);
  return <Animated.View style={{ transform: [{ translateX }] }}>{children}</Animated.View>;
}
