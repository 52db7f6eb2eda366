import { PixelRatio, Platform } from 'react-native';

const LARGEST_SCALE = 1.25;

/** A length that grows with the system's text size, as far as capped text does. On the web it is CSS. */
export function cappedSize(points: number): number {
  return Platform.OS === 'web'
    ? (`min(${points / 16}rem, ${points * LARGEST_SCALE}px)` as unknown as number)
    : points * Math.min(PixelRatio.getFontScale(), LARGEST_SCALE);
}
