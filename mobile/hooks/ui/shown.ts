import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { afterPaint } from './after-paint';

/** Like useIsFocused, but a screen that is being covered renders only after the new one is painted. */
export function useIsShown(): boolean {
  const navigation = useNavigation();
  const [isShown, setShown] = useState(navigation.isFocused);
  // useFocusEffect would render the caller a second time before its first paint.
  useEffect(() => navigation.addListener('focus', () => setShown(true)), [navigation]);
  useEffect(
    () => navigation.addListener('blur', () => afterPaint(() => setShown(navigation.isFocused()))),
    [navigation],
  );
  return isShown;
}
