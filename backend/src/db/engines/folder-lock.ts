import fs from 'node:fs';
import path from 'node:path';
import { tryLock } from 'fs-native-extensions';

export const LOCK_FILE = 'lock';

export class DataFolderInUseError extends Error {
  constructor(dataDir: string) {
    super(`The data folder ${dataDir} is in use by another process. Stop it, or set DATA_DIR.`);
  }
}

/** The kernel holds this lock: a stalled process keeps it, and a killed one loses it at once. */
export function lockDataFolder(dataDir: string): () => void {
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const descriptor = fs.openSync(path.join(dataDir, LOCK_FILE), 'a+', 0o600);
  const unlock = (): void => fs.closeSync(descriptor);
  if (tryLock(descriptor)) return unlock;
  unlock();
  throw new DataFolderInUseError(dataDir);
}
