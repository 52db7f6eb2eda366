import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { createAtomically } from '../db/engines/disk';
import { holdsDatabase } from '../db/engines/embedded';
import { LOCK_FILE } from '../db/engines/folder-lock';

const SECRET_FILE = 'secret';
const DEMO_FOLDER = 'demo';
const DEMO_MARK = 'SAMPLE_DATA.txt';

export function keepSecret(dataDir: string, secret: string): Promise<void> {
  return createAtomically(path.join(dataDir, SECRET_FILE), (draft) =>
    fs.promises.writeFile(draft, `${secret}\n`, { mode: 0o600 }),
  );
}

/** A different secret would quietly break every PIN and invite, so one is never swapped in. */
export async function secretOf(dataDir: string, given: string | undefined): Promise<string> {
  const file = path.join(dataDir, SECRET_FILE);
  const kept = fs.existsSync(file) ? fs.readFileSync(file, 'utf8').replace(/\r?\n$/, '') : '';
  if (kept && given !== undefined && given !== kept) {
    throw new Error(`SECRET differs from the one in ${file}. Unset it, or remove that file.`);
  }
  if (kept) return kept;
  if (given !== undefined) return given;
  if (holdsDatabase(dataDir)) {
    throw new Error(`This database's secret is missing. Set SECRET, or put back ${file}.`);
  }
  const made = randomBytes(32).toString('hex');
  await keepSecret(dataDir, made);
  return made;
}

export const isDemoFolder = (dataDir: string): boolean =>
  fs.existsSync(path.join(dataDir, DEMO_MARK));

export const demoFolderIn = (dataDir: string): string =>
  isDemoFolder(dataDir) ? dataDir : path.join(dataDir, DEMO_FOLDER);

export function markAsDemo(dataDir: string): Promise<void> {
  return createAtomically(path.join(dataDir, DEMO_MARK), (draft) =>
    fs.promises.writeFile(draft, 'This folder holds the demo. Its passwords are public.\n'),
  );
}

/** Whether it holds more than the demo's folder and what an interrupted start leaves behind. */
export function holdsData(dataDir: string): boolean {
  const harmless = [LOCK_FILE, SECRET_FILE, DEMO_FOLDER, 'lost+found'];
  return fs
    .readdirSync(dataDir)
    .some((name) => !harmless.includes(name) && !name.endsWith('.partial'));
}
