import { openAsBlob } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { emptyDatabase } from '../../scripts/empty-database';
import { connectFolder, connectSession } from '../src/db/engines/embedded';
import { openUnderLock } from '../src/db/engines/folder-lock';
import { migrated } from '../src/db/engines/pooled';
import { sessionOnThisThread } from '../src/db/engines/sessions';

/** In memory, with no tables yet. */
export async function newPglite() {
  return PGlite.create({
    loadDataDir: await openAsBlob(await emptyDatabase(), { type: 'application/gzip' }),
  });
}

/** Migrates a running PGlite, and takes over closing it. */
export async function adoptPglite(pglite: PGlite, migrations?: number) {
  return migrated(connectSession(await sessionOnThisThread(pglite)), migrations);
}

/** Without a folder, the database is kept in memory. */
export async function openEmbedded({ dataDir }: { dataDir?: string }) {
  if (dataDir === undefined) return adoptPglite(await newPglite());
  return openUnderLock(dataDir, async () => migrated(await connectFolder(dataDir)));
}
