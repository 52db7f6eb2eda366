import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { restore } from '../../src/cli/restore';
import { readSettings } from '../../src/cli/settings';
import { openStore } from '../../src/cli/store';
import { answersOf, folderFormatOf } from './answers';

const samples = fs.readdirSync(import.meta.dirname).filter((name) => name.endsWith('.backup'));

test.each(samples)('%s migrates, and gives the answers that it gave then', async (name) => {
  const file = path.join(import.meta.dirname, name);
  const expected = JSON.parse(fs.readFileSync(file.replace(/backup$/, 'json'), 'utf8'));
  const settings = readSettings({ DATA_DIR: fs.mkdtempSync(path.join(os.tmpdir(), 'ministry-')) });
  onTestFinished(() => fs.rmSync(settings.dataDir, { recursive: true }));

  const madeAt = Date.parse(await restore(settings, file));
  const store = await openStore(settings);
  onTestFinished(store.close);
  expect(store.isDemo).toBe(true);
  expect(await answersOf({ ...store.context, clock: () => madeAt })).toMatchObject(
    expected.answers,
  );
  expect(
    await folderFormatOf(store.context),
    "This PGlite cannot open that release's data folders. Upgrading would need a restore.",
  ).toEqual(expected.folderFormat);
});
