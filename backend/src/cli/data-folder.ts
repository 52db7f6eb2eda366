import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { createAtomically } from '../db/engines/disk';
import { DATABASE_FOLDER, holdsDatabase } from '../db/engines/embedded';
import { LOCK_FILE } from '../db/engines/folder-lock';
import { SOCKET_FILE } from './operator-socket';
import { BACKUP_FOLDER, SECRET_RULE, SHORTEST_SECRET } from './settings';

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
  if (kept && kept.length < SHORTEST_SECRET && !isDemoFolder(dataDir)) {
    throw new Error(`The secret in ${file} ${SECRET_RULE}`);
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

/** Whether it holds more than the demo, backups and what an interrupted start leaves behind. */
export function holdsData(dataDir: string): boolean {
  const harmless = [LOCK_FILE, SECRET_FILE, SOCKET_FILE, DEMO_FOLDER, BACKUP_FOLDER, 'lost+found'];
  return fs
    .readdirSync(dataDir)
    .some((name) => !harmless.includes(name) && !name.endsWith('.partial'));
}

export class ForeignFolderError extends Error {}

/** Files that another user made there, above all root, would keep the server from starting. */
export function requireOwnFolder(dataDir: string): void {
  const me = process.getuid?.();
  const hasDatabase = holdsDatabase(dataDir);
  const folder = hasDatabase ? path.join(dataDir, DATABASE_FOLDER) : dataDir;
  const found = fs.statSync(folder, { throwIfNoEntry: false });
  if (me === undefined || !found || found.uid === me) return;
  const isOffered = me !== 0 && !hasDatabase && (found.mode & 0o022) !== 0;
  if (isOffered) return;
  const named = spawnSync('id', ['-nu', String(found.uid)], { encoding: 'utf8' });
  const owner = named.status === 0 ? named.stdout.trim() : `number ${found.uid}`;
  throw new ForeignFolderError(`${dataDir} belongs to the user ${owner}. Run this as that user.`);
}
