import { FlashList } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import type { Pages } from '@/hooks/session/requests';
import { Button } from './button';
import { LoadState, RetryNotice } from './load-state';
import { usePullToRefresh } from './pull-to-refresh';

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

interface PagedListProps<Item> extends Pages<Item> {
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  /** Draws the rows as one card. */
  grouped?: boolean;
}

export const LIST_PROPS = {
  CellRendererComponent: ListCell,
  contentContainerStyle: { padding: 16 },
  keyboardShouldPersistTaps: 'handled',
  maintainVisibleContentPosition: { disabled: true },
} as const;

/** The classes that make a virtualised row look like part of one card. */
export function cardSlice(index: number, count: number): string {
  return `overflow-hidden bg-card ${index === 0 ? 'rounded-t-card' : ''} ${index === count - 1 ? 'rounded-b-card' : ''} ${index > 0 ? 'border-t border-line' : ''}`;
}

type Row = { id: string } | { weekKey: string };

export function PagedList<Item extends Row>(props: PagedListProps<Item>): ReactElement {
  const { query, items, renderItem, empty, header, grouped = true } = props;
  const { t } = useTranslation();
  const refreshControl = usePullToRefresh(query.refetch);
  const canLoadMore = query.hasNextPage && !query.isFetching;
  return (
    <FlashList
      {...LIST_PROPS}
      tabIndex={0}
      data={items}
      keyExtractor={(item) => ('id' in item ? item.id : item.weekKey)}
      renderItem={({ item, index }) => (
        <View className={grouped ? cardSlice(index, items?.length ?? 0) : 'pb-3'}>
          {renderItem(item)}
        </View>
      )}
      refreshControl={refreshControl}
      onEndReached={() => canLoadMore && !query.error && query.fetchNextPage()}
      ListHeaderComponent={header && <View className="gap-3 pb-3">{header}</View>}
      ListEmptyComponent={items ? empty : <LoadState query={query} />}
      ListFooterComponent={
        <View className="gap-2 pt-3">
          {items && <RetryNotice query={query} />}
          {query.hasNextPage && (
            <Button
              variant="plain"
              label={t('common.showMore')}
              busy={query.isFetching}
              onPress={query.fetchNextPage}
            />
          )}
        </View>
      }
    />
  );
}
