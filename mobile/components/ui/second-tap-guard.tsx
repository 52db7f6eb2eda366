import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 400;

/** Covers a screen where one tap marks or dials, so that a double tap which opened it does neither. */
export function SecondTapGuard(): ReactElement | null {
  const [isFresh, setFresh] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setFresh(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isFresh ? <View testID="second-tap-guard" className="absolute inset-0" /> : null;
}
