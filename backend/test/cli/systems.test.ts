import fs from 'node:fs';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openUnderLock } from '../../src/db/engines/folder-lock';
import { createSandbox, refusal } from './sandbox';

const sandbox = createSandbox();

test('Ctrl+C during a backup leaves no file', async () => {
  const installation = sandbox.install();
  const { DATA_DIR } = installation.variables;
  // While this holds the folder's lock, the command waits with its draft open.
  fs.mkdirSync(path.join(DATA_DIR, 'database'), { recursive: true });
  const lock = await openUnderLock(DATA_DIR, async () => ({ close: async () => undefined }));
  onTestFinished(lock.close);
  const folder = sandbox.newPath('backups');
  fs.mkdirSync(folder);
  const command = installation.launch(['backup', path.join(folder, 'one.backup')]);
  await vi.waitUntil(() => fs.readdirSync(folder).length > 0, 30_000);
  await command.stop('SIGINT');
  expect(fs.readdirSync(folder)).toEqual([]);
});

test('without its native modules, the command still helps, and says what is missing', async () => {
  const installation = sandbox.install({ NODE_OPTIONS: '--no-addons' });
  expect(await installation.run(['--help'])).toMatchObject({ code: 0 });
  expect(await installation.run(['serve'])).toMatchObject(refusal(/set DATABASE_URL/));
});
