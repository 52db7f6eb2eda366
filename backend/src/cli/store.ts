import { createHmac } from 'node:crypto';
import { connectFolder, holdsDatabase } from '../db/engines/embedded';
import { openUnderLock } from '../db/engines/folder-lock';
import { vacuumAndCheckpoint } from '../db/engines/housekeeping';
import { readNote, writeNote } from '../db/engines/notes';
import { closeOnFailure, type PooledDatabase } from '../db/engines/pooled';
import { connectPostgres } from '../db/engines/postgres';
import { rowsOf } from '../db/engines/rows';
import { readInOneTransaction } from '../db/engines/snapshots';
import type { Job } from '../jobs/schedule';
import { backUpDaily, upgrade } from './automatic-backups';
import type { BackupSource } from './backup-file';
import { isDemoFolder, requireOwnFolder, secretOf } from './data-folder';
import { sourceOf, type Settings } from './settings';

/** The database that the settings name, open, with its secret. */
export interface Store extends BackupSource {
  /** The upkeep that this engine cannot do for itself. */
  jobs: Job[];
  close(): Promise<void>;
}

/** Only "serve" and "create" may make a database, and "copy" does not upgrade one either. */
export type Purpose = 'serve' | 'create' | 'manage' | 'copy';

const mayCreate = (purpose: Purpose): boolean => purpose === 'serve' || purpose === 'create';

const noDatabase = (settings: Settings): Error =>
  new Error(
    `There is no database in ${sourceOf(settings)}. Check DATA_DIR and DATABASE_URL, or begin with "church add".`,
  );

/** In the form of the server's own log, which does not exist yet. */
const logWarning = (msg: string, details: object = {}): void =>
  console.error(JSON.stringify({ level: 40, time: Date.now(), ...details, msg }));

export function requireSecret({ secret }: Settings): string {
  if (secret !== undefined) return secret;
  throw new Error('With DATABASE_URL, set SECRET too: the same one for every server and command.');
}

export function folderStore(db: PooledDatabase, dataDir: string, secret: string): Store {
  return {
    context: { db, clock: Date.now, secret },
    isDemo: isDemoFolder(dataDir),
    jobs: [{ name: 'housekeeping', when: '30 * * * * *', run: () => vacuumAndCheckpoint(db) }],
    close: db.close,
  };
}

async function openFolder(settings: Settings, purpose: Purpose): Promise<Store> {
  const { dataDir, backupDir } = settings;
  const secret = await secretOf(dataDir, settings.secret);
  const db = await connectFolder(dataDir);
  if (purpose === 'copy') {
    // With no requests to make way for, it can read without writing to a disk that may be full.
    return folderStore(
      { ...db, readSnapshot: (read) => readInOneTransaction(db, read) },
      dataDir,
      secret,
    );
  }
  const store = folderStore(db, dataDir, secret);
  await closeOnFailure(db, () => upgrade(db, store, backupDir));
  const run: Job['run'] = (signal) => backUpDaily(store.context, backupDir, signal);
  return { ...store, jobs: [...store.jobs, { name: 'backup', when: '7 * * * *', run }] };
}

const fingerprintOf = (secret: string): string =>
  createHmac('sha256', secret).update('fingerprint').digest('hex');

export function rememberSecret(db: PooledDatabase, secret: string): Promise<void> {
  return db.asOwnerBypassingRowSecurity((tx) =>
    writeNote(tx, 'secret fingerprint', fingerprintOf(secret)),
  );
}

/** The secret is the one that a server last started with. Only a server can bring in another. */
async function openServerDatabase(
  url: string,
  settings: Settings,
  purpose: Purpose,
): Promise<Store> {
  const secret = requireSecret(settings);
  const db = connectPostgres(url);
  const store = {
    context: { db, clock: Date.now, secret },
    isDemo: false,
    jobs: [],
    close: db.close,
  };
  // Servers that start together take turns, so that none backs up what another is migrating.
  const upgradeInTurn = (): Promise<void> =>
    db.asOwnerBypassingRowSecurity(async (tx) => {
      await rowsOf(tx, "select pg_advisory_xact_lock(hashtext('ministry-records upgrade'))");
      await upgrade(db, store, settings.backupDir);
    });
  await closeOnFailure(db, async () => {
    const isNew = (await db.appliedMigrations()) === 0;
    if (isNew && !mayCreate(purpose)) throw noDatabase(settings);
    if (isNew) await db.migrate();
    const known = await db.asOwnerBypassingRowSecurity((tx) => readNote(tx, 'secret fingerprint'));
    if (known !== undefined && known !== fingerprintOf(secret)) {
      if (purpose !== 'serve') {
        throw new Error("SECRET differs from the server's. Set the one that it last started with.");
      }
      logWarning('SECRET has changed, which ends every sign-in, PIN and open code');
    }
    if (purpose !== 'copy') await upgradeInTurn();
    if (isNew || purpose === 'serve') await rememberSecret(db, secret);
  });
  return store;
}

export async function openStore(settings: Settings, purpose: Purpose = 'serve'): Promise<Store> {
  const { dataDir, databaseUrl } = settings;
  if (databaseUrl !== undefined) return openServerDatabase(databaseUrl, settings, purpose);
  requireOwnFolder(dataDir);
  if (!holdsDatabase(dataDir) && !mayCreate(purpose)) throw noDatabase(settings);
  return openUnderLock(dataDir, () => openFolder(settings, purpose));
}
