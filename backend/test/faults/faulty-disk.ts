// Loaded into a server with --import. It notes each sync of the write-ahead log, and fails as the
// file "fault" in the folder FAULTY_DISK says.
import fs from 'node:fs';
import path from 'node:path';

const folder = process.env.FAULTY_DISK ?? '';
const { openSync, writeSync, fsyncSync, existsSync, readFileSync } = fs;
const syncLog = openSync(path.join(folder, 'syncs'), 'a');
const pathOf = new Map<number, string>();

function failIf(fault: string, code: string) {
  const file = path.join(folder, 'fault');
  if (existsSync(file) && readFileSync(file, 'utf8') === fault) {
    throw Object.assign(new Error(code), { code });
  }
}

Object.assign(fs, {
  openSync(...args: Parameters<typeof openSync>) {
    const descriptor = openSync(...args);
    pathOf.set(descriptor, String(args[0]));
    return descriptor;
  },
  writeSync(...args: Parameters<typeof writeSync>) {
    const file = pathOf.get(args[0]) ?? '';
    if (file.includes('pg_wal')) failIf('log full', 'ENOSPC');
    if (file.includes('/base/')) failIf('tables full', 'ENOSPC');
    return writeSync(...args);
  },
  fsyncSync(descriptor: number) {
    failIf('sync fails', 'EIO');
    fsyncSync(descriptor);
    if (pathOf.get(descriptor)?.includes('pg_wal')) writeSync(syncLog, '.');
  },
});
