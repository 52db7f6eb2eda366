import type { Topic } from '@ministry-records/core';
import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { isRefusal } from '@/services/api/api-error';

export interface Pages<Item> {
  query: UseInfiniteQueryResult;
  /** Undefined until the first page has come, and once the server has refused the list. */
  items: Item[] | undefined;
}

type Page<Field extends string, Item> = Record<Field, Item[]> & { nextCursor: string | null };

/** One of the API's lists, whose pages hold their rows under `field`. */
export function usePages<Field extends string, Item>(
  field: Field,
  fetchPage: (cursor: string | undefined) => Promise<Page<NoInfer<Field>, Item>>,
  options: {
    queryKey: QueryKey;
    refetchOnWindowFocus?: boolean;
    staleTime?: number;
    meta?: { topic: Topic };
  },
): Pages<Item> {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = isRefusal(query.error) ? undefined : query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page): Item[] => page[field]), [pages, field]);
  return { query, items };
}
