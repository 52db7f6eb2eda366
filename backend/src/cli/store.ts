import type { Context } from '../context';
import { openLockedFolder, type FirstContents } from '../db/engines/embedded';
import { openUnderLock } from '../db/engines/folder-lock';
import { vacuumAndCheckpoint } from '../db/engines/housekeeping';
import { openPostgres } from '../db/engines/postgres';
import type { Job } from '../jobs/schedule';
import { isDemoFolder, secretOf } from './data-folder';
import type { Settings } from './settings';

/** The database that the settings name, open, with its secret. */
export interface Store {
  context: Context;
  isDemo: boolean;
  /** The upkeep that this engine cannot do for itself. */
  jobs: Job[];
  close(): Promise<void>;
}

export function requireSecret({ secret }: Settings): string {
  if (secret !== undefined) return secret;
  throw new Error('With DATABASE_URL, set SECRET too: the same one for every server and command.');
}

/** For a caller that holds the folder's lock. */
export async function openFolderStore(
  dataDir: string,
  secret: string,
  contents?: FirstContents,
): Promise<Store> {
  const db = await openLockedFolder(dataDir, contents);
  return {
    context: { db, clock: Date.now, secret },
    isDemo: isDemoFolder(dataDir),
    jobs: [{ name: 'housekeeping', when: '30 * * * * *', run: () => vacuumAndCheckpoint(db) }],
    close: db.close,
  };
}

export async function openStore(settings: Settings): Promise<Store> {
  const { dataDir, databaseUrl } = settings;
  if (databaseUrl === undefined) {
    return openUnderLock(dataDir, async () =>
      openFolderStore(dataDir, await secretOf(dataDir, settings.secret)),
    );
  }
  const secret = requireSecret(settings);
  const db = await openPostgres({ url: databaseUrl });
  return { context: { db, clock: Date.now, secret }, isDemo: false, jobs: [], close: db.close };
}
