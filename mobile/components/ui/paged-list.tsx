import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Pages } from '@/hooks/session/requests';
import { TextButton } from './button';
import { LoadState, RetryNotice } from './load-state';
import { LongList } from './long-list';
import { usePullToRefresh } from './pull-to-refresh';

interface PagedListProps<Item> extends Pages<Item> {
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  /** Draws the rows as one card. */
  grouped?: boolean;
}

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
    <LongList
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
            <TextButton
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
