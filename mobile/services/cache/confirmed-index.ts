import type { WeekRecord } from '@ministry-records/core';
import type { QueryClient } from '@tanstack/react-query';
import { idOf, type RecordAddress } from '../records/record-write';

/**
 * Finds the cached reply to a record's last write. The status strip asks for every student on
 * every tap, and hashing a query key each time would cost more than drawing the row.
 */
export function indexConfirmed(
  queries: QueryClient,
): (address: RecordAddress) => WeekRecord | undefined {
  const byRecordId = new Map<string, WeekRecord | undefined>();
  queries.getQueryCache().subscribe(({ type, query }) => {
    const [, , kind, weekKey, studentId] = query.queryKey;
    if (kind !== 'confirmed') return;
    byRecordId.set(idOf({ studentId, weekKey }), type === 'removed' ? undefined : query.state.data);
  });
  return (address) => byRecordId.get(idOf(address));
}
