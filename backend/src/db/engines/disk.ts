import fs from 'node:fs/promises';
import path from 'node:path';

async function syncPath(target: string): Promise<void> {
  const isFolder = (await fs.stat(target)).isDirectory();
  // Windows cannot sync a folder.
  if (isFolder && process.platform === 'win32') return;
  const file = await fs.open(target, isFolder ? 'r' : 'r+');
  await file.sync().finally(() => file.close());
}

async function syncTree(target: string): Promise<void> {
  if ((await fs.stat(target)).isDirectory()) {
    for (const name of await fs.readdir(target)) await syncTree(path.join(target, name));
  }
  await syncPath(target);
}

/**
 * Makes a file or folder under another name first, so a crash leaves all of it or none. A caller
 * that holds no lock needs a draft name of its own.
 */
export async function createAtomically<Result>(
  target: string,
  make: (draft: string) => Promise<Result>,
  draft = `${target}.partial`,
): Promise<Result> {
  const discardDraft = (): Promise<void> => fs.rm(draft, { recursive: true, force: true });
  await discardDraft();
  try {
    const result = await make(draft);
    await syncTree(draft);
    await fs.rename(draft, target);
    await syncPath(path.dirname(target));
    return result;
  } finally {
    await discardDraft();
  }
}
