import {
  LIMITS,
  type EndpointName,
  type ReplyOf,
  type RequestOf,
  type Topic,
} from '@ministry-records/core';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { ApiError, isRefusal } from '@/services/api/api-error';
import type { RequestParts } from '@/services/api/transport';
import { departmentKey } from '@/services/cache/cache-keys';
import { isOpenTo } from '@/services/session/account';
import { useAccount, useMe, useMembership } from './account';

export interface Loadable<Data = unknown> {
  data?: Data;
  error: unknown;
  refetch: () => unknown;
}
export type Read<Name extends EndpointName> = UseQueryResult<ReplyOf<Name>>;
export type Change<Input, Reply = unknown> = UseMutationResult<Reply, Error, Input>;

export interface Pages<Item> {
  query: UseInfiniteQueryResult;
  /** Undefined until the first page has come, and once the server has refused the list. */
  items: Item[] | undefined;
}

interface ReadOptions {
  /** It is read again when the server says that this has changed. With none, it is never kept. */
  topic?: Topic;
  enabled?: boolean;
  staleTime?: number;
}

/** The request for a route under the department that is being shown. */
export function useThisDepartment(): { params: { id: string } } {
  return { params: { id: useMembership().departmentId } };
}

function useQueryOptions(
  name: string,
  { params, query }: RequestParts,
  { topic, ...options }: ReadOptions,
): { queryKey: QueryKey } {
  // News comes from all her departments. The key names them, so one that she loses drops out at once.
  const open = useMe().memberships.flatMap((held) => (isOpenTo(held) ? held.departmentId : []));
  return {
    ...options,
    // The notifier rereads news on coming to the foreground.
    ...(topic ? { meta: { topic }, refetchOnWindowFocus: topic !== 'briefings' } : { gcTime: 0 }),
    queryKey: departmentKey(useMembership().departmentId, name, params?.id, params, query, open),
  };
}

export function useRead<Name extends EndpointName>(
  name: Name,
  request: RequestOf<Name>,
  options: ReadOptions = {},
): Read<Name> {
  const { api } = useAccount();
  const queryFn = (): Promise<ReplyOf<Name>> => api.call(name, request);
  return useQuery({ ...useQueryOptions(name, request as RequestParts, options), queryFn });
}

type RowsOf<Reply> = Extract<Reply[keyof Reply], unknown[]>;

/** One of the API's lists, each page of which holds one array. */
export function usePages<Name extends EndpointName>(
  name: Name,
  request: RequestOf<Name>,
  options: ReadOptions & { atOnce?: true },
): Pages<RowsOf<ReplyOf<Name>>[number]> {
  const { api } = useAccount();
  type Page = { rows: RowsOf<ReplyOf<Name>>[number][]; nextCursor?: string };

  async function readFrom(cursor?: string): Promise<Page> {
    const limit = options.atOnce && LIMITS.largestPage;
    const reply = await api.call(name, {
      ...request,
      query: { ...(request as RequestParts).query, cursor, limit },
    });
    const page: Page = {
      ...(reply as object),
      rows: Object.values(reply as object).find(Array.isArray) ?? [],
    };
    if (!options.atOnce || !page.nextCursor) return page;
    return { rows: [...page.rows, ...(await readFrom(page.nextCursor)).rows] };
  }

  const query = useInfiniteQuery({
    ...useQueryOptions(`pages of ${name}`, request as RequestParts, options),
    queryFn: ({ pageParam }) => readFrom(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
  const pages = isRefusal(query.error) ? undefined : query.data?.pages;
  return { query, items: useMemo(() => pages?.flatMap(({ rows }) => rows), [pages]) };
}

/** One item of a list, which is not found once the list has come without it. */
export function findById<Item extends { id: string }>(
  { items, query }: Pages<Item>,
  id: string,
): Loadable<Item> {
  const data = items?.find((candidate) => candidate.id === id);
  const error = query.error ?? (data || query.isFetching ? null : new ApiError('not_found'));
  return { data, error, refetch: query.refetch };
}

/**
 * A write that is not queued. The server is then asked what has changed, after a failure too, since
 * only the reply may have been lost. It is forgotten with its screen, since it may hold a PIN.
 */
export function useChange<Input, Reply>(
  send: (input: Input) => Promise<Reply>,
): Change<Input, Reply> {
  const { poller } = useAccount();
  return useMutation({ mutationFn: send, onSettled: () => void poller.pollAfresh(), gcTime: 0 });
}

/** A change that is one request. */
export function useCall<Name extends EndpointName>(
  name: Name,
): Change<RequestOf<Name>, ReplyOf<Name>> {
  const { api } = useAccount();
  return useChange((request) => api.call(name, request));
}

/** For a pull: rereads all that is on screen about the department. */
export function useDepartmentRefresh(): () => Promise<unknown> {
  const account = useAccount();
  const { departmentId } = useMembership();
  const queryKey = departmentKey(departmentId);
  return () => Promise.all([account.rereadMe(), account.queries.invalidateQueries({ queryKey })]);
}
