import { BLANK_RECORD, hasText, type DatedRecord, type RecordState } from '@ministry-records/core';
import type { Names, StoredRecord, StoredWrite } from '../db/stored';

/** PostgreSQL writes UTC as +00:00, and drops trailing zeros. `Date` would take a tenth of a read. */
function inApiForm(moment: string | null): string | null {
  return moment && `${moment.slice(0, 19)}.${moment.slice(20, -6).padEnd(3, '0')}Z`;
}

export function recordState(stored: StoredRecord | null, names: Names): RecordState {
  if (!stored) return BLANK_RECORD;
  const { memo, memoBy } = stored;
  const memoAuthorName = memoBy && (names[memoBy] ?? '');
  return {
    attendance: stored.attendance,
    memo,
    attendanceUpdatedAt: inApiForm(stored.attendanceAt),
    bulkMarkedBy: stored.bulkBy,
    memoUpdatedAt: inApiForm(stored.memoAt),
    memoAuthorName,
    memoWriterNames: stored.writerNames ?? (hasText(memo) ? [memoAuthorName ?? ''] : []),
    replacedMemos: stored.beside ?? [],
    revision: stored.revision,
  };
}

export function datedRecord(stored: StoredRecord, names: Names): DatedRecord {
  return { weekKey: stored.weekKey, ...recordState(stored, names) };
}

export function writtenRecord({ record, authorName }: StoredWrite): DatedRecord {
  return datedRecord(record, { [record.memoBy ?? '']: authorName ?? '' });
}
