import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { Freeze } from 'react-freeze';
import { Platform, View, type ViewProps } from 'react-native';

/**
 * Holds a FlashList row. A row's size is reported a moment after it changed, and by then the row may
 * have moved up or left. FlashList would look up the old place and throw, so the report goes to the
 * row's present place, or nowhere.
 */
function ListCell({
  ref,
  style,
  onLayout,
  children,
}: ViewProps & { ref?: Ref<View> }): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => void (report.current = undefined);
  }, [onLayout]);
  return (
    <View ref={ref} style={style} onLayout={(event) => report.current?.(event)}>
      {children}
    </View>
  );
}

export function LongList<Item>(props: FlashListProps<Item>): ReactElement {
  // A browser gives a covered screen no size, so the list would draw every row and lose her place.
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return (
    <Freeze freeze={isCovered}>
      <FlashList
        tabIndex={0}
        CellRendererComponent={ListCell}
        contentContainerStyle={{ padding: 16 }}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </Freeze>
  );
}
