import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { createAtomically } from '../db/engines/disk';
import { holdsDatabase } from '../db/engines/embedded';
import { submit } from './operations';
import type { Settings } from './settings';

export async function backUp(settings: Settings, file: string): Promise<void> {
  if (settings.databaseUrl === undefined && !holdsDatabase(settings.dataDir)) {
    throw new Error(`There is no database in ${settings.dataDir}. Check DATA_DIR.`);
  }
  if (fs.existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const folder = path.dirname(file);
  if (!fs.existsSync(folder)) throw new Error(`There is no folder ${folder}.`);
  await createAtomically(file, async (draft) => {
    const output = fs.createWriteStream(draft, { flags: 'wx', mode: 0o600 });
    await once(output, 'open');
    await submit(settings, { name: 'backup' }, output);
  });
}
