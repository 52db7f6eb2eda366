import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const MOBILE = path.join(ROOT, 'mobile');

export const packageFolder = (name: string): string =>
  path.dirname(createRequire(path.join(MOBILE, '/')).resolve(`${name}/package.json`));

/** The script behind an installed package's command. Node runs it alike on every system. */
export function toolOf(name: string, command = name): string {
  const folder = packageFolder(name);
  const { bin } = JSON.parse(fs.readFileSync(path.join(folder, 'package.json'), 'utf8')) as {
    bin: string | Record<string, string>;
  };
  return path.join(folder, typeof bin === 'string' ? bin : (bin[command] ?? ''));
}

export function startNode(args: string[], { env, ...options }: SpawnOptions = {}): ChildProcess {
  return spawn(process.execPath, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: { ...process.env, ...env },
    ...options,
  });
}

export async function runNode(args: string[], options?: SpawnOptions): Promise<void> {
  const [code, signal] = await once(startNode(args, options), 'exit');
  if (code !== 0) throw new Error(`${path.basename(args[0] ?? '')} ended with ${code ?? signal}.`);
}

export const EXPO_OPTIONS = { cwd: MOBILE, env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } };

export const exportApp = (folder: string, ...args: string[]): Promise<void> =>
  runNode([toolOf('expo'), 'export', '--output-dir', folder, ...args], EXPO_OPTIONS);

/** Every file under a folder, in order, apart from those in the skipped folders. */
export function filesIn(folder: string, skipped: string[] = []): string[] {
  return fs
    .readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !skipped.includes(name))
    .flatMap((entry) => {
      const target = path.join(folder, entry.name);
      return entry.isDirectory() ? filesIn(target, skipped) : [target];
    })
    .sort();
}
