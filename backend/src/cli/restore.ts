import type { Database } from '../db/database';
import { connectFolder } from '../db/engines/embedded';
import { openUnderLock } from '../db/engines/folder-lock';
import { knownMigrations } from '../db/engines/migrate';
import { migrated } from '../db/engines/pooled';
import { connectPostgres } from '../db/engines/postgres';
import { importRows } from '../db/engines/transfer';
import { checkBackup, readBackup, type Backup, type BackupSummary } from './backup-file';
import { holdsData, keepSecret, markAsDemo, requireOwnFolder } from './data-folder';
import type { Settings } from './settings';
import { rememberSecret, requireSecret } from './store';

const load = (db: Database, backup: Backup): Promise<void> =>
  db.asOwnerBypassingRowSecurity((tx) => importRows(tx, backup.batches));

async function restoreIntoFolder(dataDir: string, backup: Backup): Promise<void> {
  requireOwnFolder(dataDir);
  const restored = await openUnderLock(dataDir, async () => {
    if (holdsData(dataDir)) {
      throw new Error(`${dataDir} already holds data. Set DATA_DIR to an empty folder.`);
    }
    const fill = async (db: Database): Promise<void> => {
      await load(db, backup);
      await keepSecret(dataDir, backup.secret);
      if (backup.isDemo) await markAsDemo(dataDir);
    };
    return migrated(await connectFolder(dataDir, { migrations: backup.migrations, fill }));
  });
  await restored.close();
}

export async function restoreIntoPostgres(url: string, backup: Backup): Promise<void> {
  const db = connectPostgres(url);
  try {
    if ((await db.appliedMigrations()) > backup.migrations) {
      throw new Error('That database is already set up. Use an empty one.');
    }
    await db.migrate(backup.migrations);
    await load(db, backup);
    await rememberSecret(db, backup.secret);
    await db.migrate();
  } finally {
    await db.close();
  }
}

/** Loads all of a backup or none of it. */
export async function restore(
  settings: Settings,
  file: string,
): Promise<BackupSummary & { createdAt: string }> {
  const { dataDir, databaseUrl } = settings;
  const backup = await readBackup(file);
  if (backup.migrations > knownMigrations()) {
    throw new Error(
      'A newer release made that backup. Restore it with that release or a later one.',
    );
  }
  const secret = databaseUrl === undefined ? settings.secret : requireSecret(settings);
  if (secret !== undefined && secret !== backup.secret) {
    throw new Error("SECRET differs from the backup's, so its PINs would stop working.");
  }
  if (databaseUrl !== undefined && backup.isDemo) {
    throw new Error('That is a backup of the demo, whose passwords are public.');
  }
  const summary = await checkBackup(file);
  await (databaseUrl === undefined
    ? restoreIntoFolder(dataDir, backup)
    : restoreIntoPostgres(databaseUrl, backup));
  return { createdAt: backup.createdAt, ...summary };
}
