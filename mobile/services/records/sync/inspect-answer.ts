import { TOPICS, type DatedRecord } from '@ministry-records/core';
import { LOST_MEMOS_KEY } from '@/services/cache/cache-keys';
import type { Account } from '@/services/session/account';
import { reread } from './reread';

/** Before a fresh answer is stored: has the server gone back in time, or has a text of hers lost? */
export function inspectAnswer(
  { api, queries, store, work }: Account,
  studentId: string,
  record: DatedRecord,
): void {
  if (work.confirmed.compareRecord(studentId, record)) void reread(queries, TOPICS);
  const lostTexts = ({ replacedMemos = [] }: Partial<DatedRecord> = {}): string =>
    replacedMemos.flatMap(({ id, authorId }) => (authorId === api.userId ? id : [])).join();
  if (lostTexts(record) !== lostTexts(store.known.get(studentId, record.weekKey))) {
    void queries.invalidateQueries({ queryKey: LOST_MEMOS_KEY });
  }
}
