import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * Holds a FlashList row. A row's size is reported a moment after it changed, and by then the row may
 * have moved up or left. FlashList would look up the old place and throw, so the report goes to the
 * row's present place, or nowhere.
 */
export function ListCell({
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
