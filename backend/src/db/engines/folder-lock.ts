import fs from 'node:fs';
import path from 'node:path';

export const LOCK_FILE = 'lock';

export class DataFolderInUseError extends Error {
  constructor(dataDir: string) {
    super(`The data folder ${dataDir} is in use by another process. Stop it, or set DATA_DIR.`);
  }
}

/** The kernel holds this lock: a stalled process keeps it, and a killed one loses it at once. */
async function lockDataFolder(dataDir: string): Promise<() => void> {
  const { tryLock } = await import('fs-native-extensions').catch((cause: unknown) => {
    throw new Error(
      'The embedded database cannot lock its folder on this system. Use 64-bit Linux with glibc, or set DATABASE_URL to use PostgreSQL.',
      { cause },
    );
  });
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const descriptor = fs.openSync(path.join(dataDir, LOCK_FILE), 'a+', 0o600);
  const unlock = (): void => fs.closeSync(descriptor);
  if (tryLock(descriptor)) return unlock;
  unlock();
  throw new DataFolderInUseError(dataDir);
}

/** Holds the folder's lock from before `open` until after its result is closed. */
export async function openUnderLock<Opened extends { close(): Promise<void> }>(
  dataDir: string,
  open: () => Promise<Opened>,
): Promise<Opened> {
  const unlock = await lockDataFolder(dataDir);
  try {
    const opened = await open();
    return { ...opened, close: () => opened.close().finally(unlock) };
  } catch (error) {
    unlock();
    throw error;
  }
}
