import type { Topic } from '@ministry-records/core';
import { sqlFunction } from '../sql-function';
import type { StoredWrite } from './records';

export interface LogPosition {
  run: string;
  /** The transactions that have not committed. The last stands for all later ones too. */
  position: number[];
  databaseId: string;
}

export const findUnchanged = sqlFunction('find_unchanged', { asks: 'json' }).gives<
  LogPosition & { unchanged: boolean[] }
>();

export const getChanges = sqlFunction('get_changes', {
  cursor_run: 'text',
  cursor_position: 'text',
  most: 'integer',
}).gives<
  LogPosition & {
    /** Null when the cursor cannot be followed. */
    stale: Topic[] | null;
    /** Holds a null where a change was to the whole department. */
    classIds: (string | null)[] | null;
    records: StoredWrite[];
    erasedStudentIds: string[];
  }
>();

export const pruneChanges = sqlFunction('prune_changes', {
  present: 'timestamp with time zone',
}).gives<''>();
