import fs from 'node:fs';
import path from 'node:path';

function syncPath(target: string): void {
  const isFolder = fs.statSync(target).isDirectory();
  // Windows cannot sync a folder.
  if (isFolder && process.platform === 'win32') return;
  const descriptor = fs.openSync(target, isFolder ? 'r' : 'r+');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

function syncTree(target: string): void {
  if (fs.statSync(target).isDirectory()) {
    for (const name of fs.readdirSync(target)) syncTree(path.join(target, name));
  }
  syncPath(target);
}

/** Makes a file or folder under another name first, so a crash leaves all of it or none. */
export async function createAtomically(
  target: string,
  make: (draft: string) => Promise<void>,
): Promise<void> {
  const draft = `${target}.partial`;
  const discardDraft = (): void => fs.rmSync(draft, { recursive: true, force: true });
  discardDraft();
  try {
    await make(draft);
    syncTree(draft);
    fs.renameSync(draft, target);
    syncPath(path.dirname(target));
  } finally {
    discardDraft();
  }
}
