import type { Topic } from '@ministry-records/core';
import type { Query, QueryClient } from '@tanstack/react-query';
import { parseKey } from '@/services/cache/cache-keys';
import { succeeds } from '@/services/session/storage';
import type { RecordSync } from './record-sync';

/** Rereads the queries on screen that have one of the topics, and the others when next shown. */
export async function reread(
  queries: QueryClient,
  topics: readonly Topic[],
  isSpared: (query: Query) => boolean = () => false,
): Promise<void> {
  const predicate = (query: Query): boolean =>
    topics.includes(query.meta?.topic as Topic) && !isSpared(query);
  // An answer already on its way may be from before the change.
  const underWay = queries.getQueryCache().findAll({ predicate, fetchStatus: 'fetching' });
  await queries.invalidateQueries({ predicate }, { cancelRefetch: false });
  await Promise.all(underWay.map((query) => succeeds(query.promise ?? Promise.resolve())));
  if (underWay.length === 0) return;
  await queries.invalidateQueries({ predicate: (query) => underWay.includes(query) });
}

/** The same, when only these classes' rosters have changed. */
export async function rereadClasses(
  { queries, sync }: { queries: QueryClient; sync: RecordSync },
  topics: readonly Topic[],
  classIds: string[],
): Promise<void> {
  const isWholeWeek = (query: Query): boolean =>
    parseKey(query.queryKey).kind === 'rosters' && query.isActive() && !query.isStale();
  const weeks = queries.getQueryCache().findAll({ predicate: isWholeWeek, fetchStatus: 'idle' });
  const patched = weeks.map(({ queryKey }) => {
    const { departmentId, weekKey } = parseKey(queryKey);
    const rereadWhole = (): Promise<void> => queries.invalidateQueries({ queryKey });
    return sync.readRosters(departmentId, weekKey, { only: classIds.join() }).catch(rereadWhole);
  });
  const isSpared = (query: Query): boolean => {
    const { kind, subjectId } = parseKey(query.queryKey);
    return weeks.includes(query) || (kind === 'roster' && !classIds.includes(subjectId));
  };
  await Promise.all([...patched, reread(queries, topics, isSpared)]);
}
