import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { createAtomically } from '../db/engines/disk';
import { writeAndCheck, type BackupSummary } from './backup-file';
import { submit } from './operations';
import type { Settings } from './settings';

export async function backUp(settings: Settings, file: string): Promise<BackupSummary> {
  const taken = new Error(`${file} already exists. Choose another name.`);
  if (fs.existsSync(file)) throw taken;
  const folder = path.dirname(file);
  if (!fs.existsSync(folder)) throw new Error(`There is no folder ${folder}.`);
  const draft = `${file}.${randomUUID()}.partial`;
  // The draft holds the secret. With its listener gone, the signal then takes its usual course.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.once(signal, () => {
      fs.rmSync(draft, { force: true });
      process.kill(process.pid, signal);
    });
  }
  return createAtomically(
    file,
    async () => {
      const summary = await writeAndCheck(draft, (output) =>
        submit(settings, { name: 'backup' }, output),
      );
      // Of two backups with one name, the first to finish claims it.
      await fs.promises.writeFile(file, '', { flag: 'wx' }).catch((error) => {
        throw error.code === 'EEXIST' ? taken : error;
      });
      return summary;
    },
    draft,
  );
}
