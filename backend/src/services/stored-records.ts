import { BLANK_RECORD, type DatedRecord, type RecordState } from '@ministry-records/core';
import type { Names, StoredRecord } from '../db/functions/records';

/** PostgreSQL writes UTC as +00:00, and drops trailing zeros. `Date` would take a tenth of a read. */
function inApiForm(moment: string | null): string | null {
  return moment && `${moment.slice(0, 19)}.${moment.slice(20, -6).padEnd(3, '0')}Z`;
}

export function recordState(stored: StoredRecord | null, names: Names): RecordState {
  if (!stored) return BLANK_RECORD;
  const [, attendance, attendanceAt, bulkMarkedBy, memo, memoAt, memoBy, revision, replaced] =
    stored;
  return {
    attendance,
    memo,
    attendanceUpdatedAt: inApiForm(attendanceAt),
    bulkMarkedBy,
    memoUpdatedAt: inApiForm(memoAt),
    memoAuthorName: memoBy && (names[memoBy] ?? ''),
    replacedMemos: replaced ?? [],
    revision,
  };
}

export function datedRecord(stored: StoredRecord, names: Names): DatedRecord {
  const [weekKey] = stored;
  return { weekKey, ...recordState(stored, names) };
}

export function authorOf([, , , , , , memoBy]: StoredRecord): string | null {
  return memoBy;
}

/** For a record that comes with its own author's name. */
export function entryBy(authorName: string | null, stored: StoredRecord): DatedRecord {
  return datedRecord(stored, { [authorOf(stored) ?? '']: authorName ?? '' });
}
