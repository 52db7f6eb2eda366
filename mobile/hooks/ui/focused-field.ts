import { useFocusEffect } from 'expo-router';
import { useCallback, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type View } from 'react-native';

const ROOM_FOR_LABEL = 36;

/** iOS leaves a field where it is when the keyboard shrinks the view around it. This scrolls to it. */
export function useFocusedFieldInView(
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () => {
        if (!content.current) return;
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          content.current,
          (_, y) => scroller.current?.scrollTo({ y: Math.max(0, y - ROOM_FOR_LABEL) }),
          // A field in the screen's footer is outside the scroller, and in view already.
          () => undefined,
        );
      });
      return () => subscription.remove();
    }, [scroller, content]),
  );
}
