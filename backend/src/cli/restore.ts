import type { Database } from '../db/database';
import { openUnderLock } from '../db/engines/folder-lock';
import { knownMigrations } from '../db/engines/migrate';
import { openPostgres } from '../db/engines/postgres';
import { importRows } from '../db/engines/transfer';
import { readBackup, type Backup } from './backup-file';
import { holdsData, keepSecret, markAsDemo } from './data-folder';
import type { Settings } from './settings';
import { openFolderStore, requireSecret } from './store';

const load = (db: Database, backup: Backup): Promise<void> =>
  db.asOwnerBypassingRowSecurity((tx) => importRows(tx, backup.batches));

async function restoreIntoFolder(dataDir: string, backup: Backup): Promise<void> {
  const store = await openUnderLock(dataDir, async () => {
    if (holdsData(dataDir)) {
      throw new Error(`${dataDir} already holds data. Set DATA_DIR to an empty folder.`);
    }
    return openFolderStore(dataDir, backup.secret, {
      migrations: backup.migrations,
      fill: async (db) => {
        await load(db, backup);
        await keepSecret(dataDir, backup.secret);
        if (backup.isDemo) await markAsDemo(dataDir);
      },
    });
  });
  await store.close();
}

async function restoreIntoPostgres(url: string, backup: Backup): Promise<void> {
  if (backup.isDemo) throw new Error('That is a backup of the demo, whose passwords are public.');
  const db = await openPostgres({ url, migrations: backup.migrations });
  await load(db, backup).finally(db.close);
}

/** Loads all of a backup or none of it, and gives the time at which it was made. */
export async function restore(settings: Settings, file: string): Promise<string> {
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
  await (databaseUrl === undefined
    ? restoreIntoFolder(dataDir, backup)
    : restoreIntoPostgres(databaseUrl, backup));
  return backup.createdAt;
}
