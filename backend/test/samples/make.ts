// Run once for each release: npx tsx backend/test/samples/make.ts
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { format, resolveConfig } from 'prettier';
import { version } from '../../../package.json';
import { writeAndCheck, writeBackup } from '../../src/cli/backup-file';
import { seedDemo } from '../../src/cli/demo-data';
import { openEmbedded } from '../embedded';
import { answersOf, folderFormatOf } from './answers';

const now = Date.now();
const context = {
  db: await openEmbedded({}),
  clock: () => now,
  secret: 'the secret of a sample, which is public',
};
await seedDemo(context);

// It fails if the file exists, since a released sample must never change.
await writeAndCheck(fileURLToPath(new URL(`${version}.backup`, import.meta.url)), (output) =>
  writeBackup({ context, isDemo: true }, output),
);

const file = new URL(`${version}.json`, import.meta.url);
const expected = { folderFormat: await folderFormatOf(context), answers: await answersOf(context) };
const style = { ...(await resolveConfig(file)), parser: 'json' };
fs.writeFileSync(file, await format(JSON.stringify(expected), style));
await context.db.close();
