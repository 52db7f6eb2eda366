import fs from 'node:fs';
import path from 'node:path';
import { wallClockAt } from '@ministry-records/core';
import type { Context } from '../context';
import { createAtomically } from '../db/engines/disk';
import { knownMigrations } from '../db/engines/migrate';
import type { PooledDatabase } from '../db/engines/pooled';
import { rowsOf } from '../db/engines/rows';
import { churches } from '../db/tables';
import { HOUR, timeOf } from '../services/time';
import { writeAndCheck, writeBackup, type BackupSource } from './backup-file';
import { plainMessage } from './plain-message';

const DAYS_KEPT = 14;
/** A day's backup is due from this hour, where the first church is. */
const NIGHT_HOUR = 3;
/** Enough for the database's log to grow by two files. */
const SPARE_BYTES = 32 * 2 ** 20;
/** Other files in the folder are the operator's, and are left alone. */
const OWN_FILE =
  /^automatic-(\d{4}-\d\d-\d\d)(-before-upgrade-\d+|-misdated)?\.backup(\.partial)?$/;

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

/** A backup is compressed and holds no index, so it is smaller than this. */
const SIZE_OF_TABLES = `
  select sum(pg_table_size(oid)) as bytes from pg_class
  where relkind = 'r' and relnamespace = 'public'::regnamespace`;

/** A backup that filled the disk would stop the database beside it. */
async function requireFreeSpace({ db }: Context, folder: string): Promise<void> {
  const [size] = await db.asOwnerBypassingRowSecurity((tx) => rowsOf(tx, SIZE_OF_TABLES));
  const { bavail, bsize } = fs.statfsSync(folder);
  if (bavail * bsize < Number(size?.bytes) + SPARE_BYTES) {
    throw new Error(`The disk of ${folder} is nearly full. Free some space, or set BACKUP_DIR.`);
  }
}

async function save(source: BackupSource, file: string, signal?: AbortSignal): Promise<void> {
  fs.mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  await requireFreeSpace(source.context, path.dirname(file));
  await createAtomically(file, (draft) =>
    writeAndCheck(draft, (output) => writeBackup(source, output, signal)),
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

/** One that was made while the clock ran ahead must not pass for that day's when the day comes. */
function setAsideMisdated(folder: string, today: string): void {
  for (const name of fs.existsSync(folder) ? fs.readdirSync(folder) : []) {
    const [, day = '', kind, unfinished] = OWN_FILE.exec(name) ?? [];
    if (day <= today || kind || unfinished) continue;
    fs.renameSync(path.join(folder, name), path.join(folder, `automatic-${day}-misdated.backup`));
  }
}

/** Makes the day's backup, unless it has been made. */
export async function backUpDaily(
  context: Context,
  folder: string,
  signal?: AbortSignal,
): Promise<void> {
  const day = await backupDay(context);
  if (day === undefined) return;
  setAsideMisdated(folder, day);
  const file = path.join(folder, `automatic-${day}.backup`);
  if (fs.existsSync(file)) return;
  await save({ context, isDemo: false }, file, signal);
  removeOld(folder, day);
}

/**
 * Migrates only after a checked backup, which the old release can restore. A migration that fails
 * at every restart replaces that one file, and so cannot fill the disk.
 */
export async function upgrade(
  db: PooledDatabase,
  source: BackupSource,
  folder: string,
): Promise<void> {
  const applied = await db.appliedMigrations();
  if (applied > 0 && applied < knownMigrations()) {
    const day = (await backupDay(source.context)) ?? timeOf(source.context).slice(0, 10);
    const file = path.join(folder, `automatic-${day}-before-upgrade-${applied}.backup`);
    await save(source, file).catch((error: unknown) => {
      throw new Error(
        `The backup before upgrading failed, so nothing was changed and the old release still works. Give BACKUP_DIR a folder with room, and start again. (${plainMessage(error)})`,
      );
    });
  }
  await db.migrate();
}
