import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { createAtomically } from '../backend/src/db/engines/disk';
import type manifest from '../package.json';
import { ROOT } from './processes';

/** An archive of a new embedded database. Making one takes seconds, so builds and tests share it. */
export async function emptyDatabase(): Promise<string> {
  const { dependencies } = createRequire(import.meta.url)('../package.json') as typeof manifest;
  const version = dependencies['@electric-sql/pglite'];
  const file = path.join(ROOT, `node_modules/.cache/empty-database-${version}.tgz`);
  if (fs.existsSync(file)) return file;
  const pglite = await PGlite.create();
  const archive = Buffer.from(await (await pglite.dumpDataDir('gzip')).arrayBuffer());
  await pglite.close();
  fs.mkdirSync(path.dirname(file), { recursive: true });
  const draft = `${file}.${process.pid}.partial`;
  await createAtomically(file, () => fs.promises.writeFile(draft, archive), draft);
  return file;
}
