import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { checkBackup, readBackup } from '../../src/cli/backup-file';
import { restoreIntoPostgres } from '../../src/cli/restore';
import type { Database } from '../../src/db/database';
import { connectFolder } from '../../src/db/engines/embedded';
import { importRows } from '../../src/db/engines/transfer';
import { createSandbox, refusal } from '../cli/sandbox';
import { openEmbedded } from '../embedded';
import { createScratchDatabase, openPostgres, POSTGRES_URL } from '../engines';
import { answersOf, folderFormatOf } from './answers';

const sandbox = createSandbox();
const pathOf = (name: string) => path.join(import.meta.dirname, name);
const samples = fs.readdirSync(import.meta.dirname).filter((name) => name.endsWith('.backup'));

describe.each(samples)('%s', (name) => {
  const file = pathOf(name);
  const expected = JSON.parse(fs.readFileSync(file.replace(/backup$/, 'json'), 'utf8'));

  async function expectSameAnswers(db: Database) {
    onTestFinished(db.close);
    const { createdAt, secret } = await readBackup(file);
    const context = { db, secret, clock: () => Date.parse(createdAt) };
    expect(await answersOf(context)).toMatchObject(expected.answers);
    return context;
  }

  test('restores into a folder, and gives the answers that it gave then', async () => {
    const installation = sandbox.install();
    await installation.json('restore', file);
    expect((await installation.run(['serve'])).stderr).toMatch('holds the demo');
    const db = await openEmbedded({ dataDir: installation.variables.DATA_DIR });
    expect(
      await folderFormatOf(await expectSameAnswers(db)),
      "This PGlite cannot open that release's data folders. Upgrading would need a restore.",
    ).toEqual(expected.folderFormat);
  });

  test.skipIf(!POSTGRES_URL)('restores into PostgreSQL, with the same answers', async () => {
    const { url, drop } = await createScratchDatabase();
    onTestFinished(async () => void (await drop()));
    await restoreIntoPostgres(url, await readBackup(file));
    await expectSameAnswers(await openPostgres({ url }));
  });
});

test("the first release's folder is backed up as it was, and then upgraded", async () => {
  const installation = sandbox.install({ SECRET: 's'.repeat(32) });
  const { DATA_DIR } = installation.variables;
  const { migrations, batches } = await readBackup(pathOf('0.1.0.backup'));
  fs.mkdirSync(DATA_DIR);
  const old = await connectFolder(DATA_DIR, {
    migrations,
    fill: (db) => db.asOwnerBypassingRowSecurity((tx) => importRows(tx, batches)),
  });
  await old.close();

  // A folder cannot be made inside a file.
  const failed = await installation.run(['serve'], { BACKUP_DIR: pathOf('0.1.0.json/backups') });
  expect(failed).toMatchObject(refusal(/nothing was changed/));

  const byHand = sandbox.newPath('backup');
  await installation.json('backup', byHand);
  await (await installation.start()).stop();

  const folder = path.join(DATA_DIR, 'backups');
  const made = fs.readdirSync(folder).sort();
  expect(made).toEqual([
    expect.stringMatching(/^automatic-.*-before-upgrade-7\.backup$/),
    expect.stringMatching(/^automatic-[\d-]+\.backup$/),
  ]);
  const [beforeUpgrade, daily] = made.map((name) => path.join(folder, name));
  for (const file of [byHand, beforeUpgrade, daily]) {
    expect(await checkBackup(file)).toEqual(await checkBackup(pathOf('0.1.0.backup')));
    expect((await readBackup(file)).migrations === migrations).toBe(file !== daily);
  }
});

test.skipIf(!POSTGRES_URL)(
  'servers that upgrade PostgreSQL together leave one backup of it as it was',
  async () => {
    const { url, drop } = await createScratchDatabase();
    onTestFinished(async () => void (await drop()));
    const { migrations, batches, secret } = await readBackup(pathOf('0.2.0.backup'));
    const old = await openPostgres({ url, migrations });
    await old.asOwnerBypassingRowSecurity((tx) => importRows(tx, batches)).finally(old.close);

    const installation = sandbox.install({ DATABASE_URL: url, SECRET: secret });
    await Promise.all([installation.start(), installation.start()]);
    const folder = path.join(installation.variables.DATA_DIR, 'backups');
    const made = await Promise.all(
      fs.readdirSync(folder).map((name) => readBackup(path.join(folder, name))),
    );
    expect(made).toMatchObject([{ migrations }]);
  },
);
