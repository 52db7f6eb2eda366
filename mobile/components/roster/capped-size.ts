import { PixelRatio, Platform, type DimensionValue } from 'react-native';

const LARGEST_SCALE = 1.25;

/** A length that grows with the system's text size, as far as capped text does. */
export function cappedSize(points: number): DimensionValue {
  return Platform.OS === 'web'
    ? (`min(${points / 16}rem, ${points * LARGEST_SCALE}px)` as DimensionValue)
    : points * Math.min(PixelRatio.getFontScale(), LARGEST_SCALE);
}
