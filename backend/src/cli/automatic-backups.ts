import fs from 'node:fs';
import path from 'node:path';
import { wallClockAt } from '@ministry-records/core';
import type { Context } from '../context';
import { createAtomically } from '../db/engines/disk';
import { churches } from '../db/tables';
import { HOUR } from '../services/time';
import { writeAndCheck, writeBackup } from './backup-file';

const DAYS_KEPT = 14;
/** A day's backup is due from this hour, where the first church is. */
const NIGHT_HOUR = 3;
/** Enough for the database's log to grow by two files. */
const SPARE_BYTES = 32 * 2 ** 20;
/** Other files in the folder are the operator's, and are left alone. */
const OWN_FILE = /^automatic-(\d{4}-\d\d-\d\d)(-before-upgrade-\d+)?\.backup(\.partial)?$/;

/** Undefined while there is no church: an empty database must not push out a good backup. */
async function backupDay({ db, clock }: Context): Promise<string | undefined> {
  const [first] = await db.asOwnerBypassingRowSecurity((tx) =>
    tx
      .select({ timezone: churches.timezone })
      .from(churches)
      .orderBy(churches.registeredAt)
      .limit(1),
  );
  return first && wallClockAt(clock() - NIGHT_HOUR * HOUR, first.timezone).date;
}

/** A backup that filled the disk would stop the database beside it. */
function requireRoom(folder: string): void {
  const own = fs.readdirSync(folder).filter((name) => OWN_FILE.test(name));
  const sizes = own.map((name) => fs.statSync(path.join(folder, name)).size);
  const { bavail, bsize } = fs.statfsSync(folder);
  if (bavail * bsize < Math.max(0, ...sizes) + SPARE_BYTES) {
    throw new Error(`The disk of ${folder} is nearly full. Free some space, or set BACKUP_DIR.`);
  }
}

async function save(context: Context, file: string, signal?: AbortSignal): Promise<void> {
  fs.mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  requireRoom(path.dirname(file));
  await createAtomically(file, (draft) =>
    writeAndCheck(draft, (output) => writeBackup({ context, isDemo: false }, output, signal)),
  );
}

/** Counts the days that have a backup, so that neither a pause nor a wrong clock empties the folder. */
function removeOld(folder: string, today: string): void {
  const own = fs.readdirSync(folder).flatMap((name) => {
    const [, day, , unfinished] = OWN_FILE.exec(name) ?? [];
    return day === undefined ? [] : [{ name, day, unfinished }];
  });
  const days = own
    .filter(({ day, unfinished }) => !unfinished && day <= today)
    .map(({ day }) => day);
  const oldestKept = [...new Set(days)].sort().at(-DAYS_KEPT) ?? '';
  for (const { name, day, unfinished } of own) {
    if (unfinished || day < oldestKept) fs.rmSync(path.join(folder, name));
  }
}

/** Makes the day's backup, unless it has been made. */
export async function backUpDaily(
  context: Context,
  folder: string,
  signal?: AbortSignal,
): Promise<void> {
  const day = await backupDay(context);
  const file = path.join(folder, `automatic-${day}.backup`);
  if (day === undefined || fs.existsSync(file)) return;
  await save(context, file, signal);
  removeOld(folder, day);
}

/** A migration that fails at every restart replaces this one file, and so cannot fill the disk. */
export async function backUpBeforeUpgrade(
  context: Context,
  folder: string,
  migrations: number,
): Promise<void> {
  const day = await backupDay(context);
  if (day === undefined) return;
  await save(context, path.join(folder, `automatic-${day}-before-upgrade-${migrations}.backup`));
}
