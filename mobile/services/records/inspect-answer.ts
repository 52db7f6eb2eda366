import { TOPICS, type TimelineEntry } from '@ministry-records/core';
import type { Account } from '../account';
import { LOST_MEMOS_KEY } from '../cache/cache-keys';
import { reread } from '../reread';

/** Before a fresh answer is stored: has the server gone back in time, or has a text of hers lost? */
export function inspectAnswer(
  { api, queries, store, work }: Account,
  studentId: string,
  record: TimelineEntry,
): void {
  if (work.confirmed.compareRecord(studentId, record)) void reread(queries, TOPICS);
  const lostTexts = ({ replacedMemos = [] }: Partial<TimelineEntry> = {}): string =>
    replacedMemos.flatMap(({ id, authorId }) => (authorId === api.userId ? id : [])).join();
  if (lostTexts(record) !== lostTexts(store.known.get(studentId, record.weekKey))) {
    void queries.invalidateQueries({ queryKey: LOST_MEMOS_KEY });
  }
}
