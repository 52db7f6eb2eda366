import { LIMITS, TOPICS, type Changes } from '@ministry-records/core';
import type { Context } from '../context';
import type { Database } from '../db/database';
import type { LogPosition } from '../db/stored';
import { callFunction, evaluate } from './caller';
import { inBatches } from './in-batches';
import type { Service } from './requests';
import { writtenRecord } from './stored-records';
import { timeOf } from './time';

interface Ask {
  person: string;
  version: number;
  run: string;
  /** An array, as SQL writes one. */
  since: string;
}

/** Gives where the log stands, or nothing if the caller has something to hear. */
type QuickCheck = (ask: Ask) => Promise<LogPosition | undefined>;

const quickChecks = new WeakMap<Database, QuickCheck>();

/** Most asks find nothing new, so those that wait together share one query. */
function quickCheckOf(db: Database): QuickCheck {
  const check =
    quickChecks.get(db) ??
    inBatches(async (asks: Ask[]) => {
      const found = await callFunction({ db }, 'find_unchanged', { asks: JSON.stringify(asks) });
      return found.unchanged.map((isUnchanged) => (isUnchanged ? found : undefined));
    });
  quickChecks.set(db, check);
  return check;
}

function nothingNewAt({ run, position, databaseId }: LogPosition): Changes {
  return {
    cursor: [run, ...position].join('.'),
    databaseId,
    stale: [],
    staleClassIds: null,
    records: [],
    erasedStudentIds: [],
  };
}

function fewClasses(ids: (string | null)[] | null): string[] | null {
  return ids?.every((id) => id !== null) && ids.length <= LIMITS.classesPerChange ? ids : null;
}

export const getChanges: Service<'getChanges'> = async (context, { query }) => {
  const { cursor = '' } = query;
  const [run = '', ...position] = /^[0-9a-f]+(\.\d{1,15})+$/.test(cursor) ? cursor.split('.') : [];
  const since = `{${position.join()}}`;
  const ask = { person: context.userId, version: context.passwordVersion, run, since };
  const unchangedAt = run && (await quickCheckOf(context.db)(ask));
  if (unchangedAt) return nothingNewAt(unchangedAt);

  const found = await callFunction(context, 'get_changes', {
    cursor_run: run,
    cursor_position: since,
    most: LIMITS.recordsPerChange,
  });
  return {
    ...nothingNewAt(found),
    stale: TOPICS.filter((topic) => found.stale?.includes(topic) ?? true),
    staleClassIds: fewClasses(found.classIds),
    records: found.records.map((written) => ({
      studentId: written.studentId,
      departmentId: written.departmentId,
      ...writtenRecord(written),
    })),
    erasedStudentIds: found.erasedStudentIds,
  };
};

/** A cursor older than the call before this one then finds everything stale. */
export async function pruneChanges(context: Context): Promise<void> {
  await context.db.asOwnerBypassingRowSecurity((tx) =>
    evaluate(tx, 'prune_changes', { present: timeOf(context) }),
  );
}
