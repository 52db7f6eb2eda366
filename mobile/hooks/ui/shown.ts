import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useState } from 'react';
import { afterPaint } from './after-paint';

/** Like useIsFocused, but a screen that is being covered renders only after the new one is painted. */
export function useIsShown(): boolean {
  const navigation = useNavigation();
  const [isShown, setShown] = useState(navigation.isFocused);
  useFocusEffect(
    useCallback(() => {
      setShown(true);
      return () => void afterPaint(() => setShown(navigation.isFocused()));
    }, [navigation]),
  );
  return isShown;
}
