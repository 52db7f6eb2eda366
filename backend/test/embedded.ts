import { PGlite } from '@electric-sql/pglite';
import { connectFolder, connectSession } from '../src/db/engines/embedded';
import { openUnderLock } from '../src/db/engines/folder-lock';
import { migrated } from '../src/db/engines/pooled';
import { sessionOnThisThread } from '../src/db/engines/sessions';

/** Migrates a running PGlite, and takes over closing it. */
export async function adoptPglite(pglite: PGlite, migrations?: number) {
  return migrated(connectSession(await sessionOnThisThread(pglite)), migrations);
}

/** Without a folder, the database is kept in memory. */
export async function openEmbedded({ dataDir }: { dataDir?: string }) {
  if (dataDir === undefined) return adoptPglite(await PGlite.create());
  return openUnderLock(dataDir, async () => migrated(await connectFolder(dataDir)));
}
