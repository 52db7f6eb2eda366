import path from 'node:path';
import { bundleServer } from './bundle-server';
import { exportWeb } from './export-web';
import { ROOT } from './processes';

export const DIST = path.join(ROOT, 'dist');

/** Brings dist/ up to date, and gives the path of the command in it. */
export async function buildDist(): Promise<string> {
  const command = await bundleServer(DIST);
  await exportWeb(DIST);
  return command;
}
