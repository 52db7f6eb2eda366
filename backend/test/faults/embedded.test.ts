import { randomBytes, randomInt } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import { buildSync } from 'esbuild';
import { expect, onTestFinished, test, vi } from 'vitest';
import { vacuumAndCheckpoint } from '../../src/db/engines/housekeeping';
import { rowsOf } from '../../src/db/engines/rows';
import { setUpClassroom } from '../cli/classroom';
import { createSandbox, refusal } from '../cli/sandbox';
import { openEmbedded } from '../embedded';

const KILLS = Number(process.env.KILLS ?? 4);
const WRITERS = 8;
const sandbox = createSandbox();

function faultyDisk() {
  const folder = sandbox.newPath('disk');
  const outfile = path.join(folder, 'preload.mjs');
  buildSync({ entryPoints: [path.join(import.meta.dirname, 'faulty-disk.ts')], outfile });
  return {
    variables: { FAULTY_DISK: folder, NODE_OPTIONS: `--import=${pathToFileURL(outfile)}` },
    syncs: () => fs.statSync(path.join(folder, 'syncs')).size,
    fail: (fault: string) => fs.writeFileSync(path.join(folder, 'fault'), fault),
  };
}

test(
  `every confirmed write survives ${KILLS} kills`,
  { timeout: 300_000 + KILLS * 15_000 },
  async () => {
    const installation = sandbox.install();
    const firstBoot = installation.launch(['serve']);
    const draft = path.join(installation.variables.DATA_DIR, 'database.partial/global');
    await vi.waitUntil(() => fs.existsSync(draft), { timeout: 60_000, interval: 5 });
    await firstBoot.stop('SIGKILL');

    let server = await installation.start();
    const room = await setUpClassroom(installation, server.api, WRITERS);
    const confirmed = room.students.map(() => 0);
    for (let round = 1; round <= KILLS; round += 1) {
      const { api } = server;
      const before = [...confirmed];
      const writers = room.students.map(async (_, student) => {
        for (;;) {
          const write = room.memoWrite(student, String(confirmed[student] + 1));
          const status = await api.status('putRecord', write, room.token).catch(() => 'cut off');
          if (status !== 200) return status;
          confirmed[student] += 1;
        }
      });
      await vi.waitUntil(() => confirmed.every((count, index) => count > before[index]), 30_000);
      await sleep(randomInt(300));
      await server.stop('SIGKILL');
      expect(new Set(await Promise.all(writers))).toEqual(new Set(['cut off']));

      server = await installation.start();
      const stored = (await room.memos(server.api)).map(Number);
      // The write in flight may have landed too.
      stored.forEach((count, index) => expect([0, 1]).toContain(count - confirmed[index]));
    }
  },
);

test('commits are synced before they are confirmed, and a failing disk loses none', async () => {
  const disk = faultyDisk();
  const installation = sandbox.install(disk.variables);
  let server = await installation.start();
  const room = await setUpClassroom(installation, server.api);
  let confirmed = '';
  const write = async () => {
    // Random, so that it does not compress and the table has to grow.
    const memo = randomBytes(900).toString('hex');
    const status = await server.api.status('putRecord', room.memoWrite(0, memo), room.token);
    if (status === 200) confirmed = memo;
    return status;
  };

  for (let count = 0; count < 20; count += 1) {
    const before = disk.syncs();
    expect(await write()).toBe(200);
    expect(disk.syncs()).toBeGreaterThan(before);
  }

  disk.fail('tables full');
  let status = 200;
  for (let count = 0; status === 200 && count < 50; count += 1) {
    const body = {
      studentId: room.students[0],
      priority: 'normal',
      body: randomBytes(500).toString('hex'),
    } as const;
    status = await server.api.status('createBriefing', { body }, room.token);
  }
  expect(status).toBe(503);
  expect(await room.memos(server.api)).toEqual([confirmed]);
  disk.fail('');
  expect(await write()).toBe(200);

  disk.fail('log full');
  await expect(write()).rejects.toThrow();
  expect(await server.ended).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No space left'),
  });
  disk.fail('');
  server = await installation.start();
  expect(await room.memos(server.api)).toEqual([confirmed]);

  const repeated = room.memoWrite(0, confirmed);
  disk.fail('sync fails');
  await expect(server.api.status('putRecord', repeated, room.token)).rejects.toThrow();
  expect(await server.ended).toMatchObject({ code: 1, stderr: expect.stringContaining('EIO') });
  disk.fail('');
  server = await installation.start();
  expect(await room.memos(server.api)).toEqual([confirmed]);

  // A stalled server keeps its folder.
  process.kill(server.pid, 'SIGSTOP');
  expect(await installation.run(['serve'])).toEqual(refusal(/in use by another process/));
  process.kill(server.pid, 'SIGCONT');
  expect(await write()).toBe(200);
});

test('housekeeping keeps a table that is rewritten from growing, and trims the log', async () => {
  const db = await openEmbedded({ dataDir: sandbox.newPath('data') });
  onTestFinished(db.close);
  const run = (text: string) => db.asOwnerBypassingRowSecurity((tx) => rowsOf(tx, text));
  await run('create table worn as select n from generate_series(1, 5000) n');
  const sizes = [];
  for (let round = 0; round < 4; round += 1) {
    await run('update worn set n = n + 1');
    await vacuumAndCheckpoint(db);
    sizes.push((await run("select pg_relation_size('worn')::int as size"))[0].size);
  }
  expect(sizes[3]).toBeLessThanOrEqual(sizes[0] * 1.1);
  const [{ behind }] = await run(
    'select (pg_current_wal_lsn() - redo_lsn)::int as behind from pg_control_checkpoint()',
  );
  expect(behind).toBeLessThan(32_768);
});
