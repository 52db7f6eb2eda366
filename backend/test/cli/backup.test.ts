import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { checkBackup } from '../../src/cli/backup-file';
import { createScratchDatabase, POSTGRES_URL, runSql } from '../engines';
import { MINISTER, setUpClassroom, signUp } from './classroom';
import type { Installation } from './command';
import { refusal, createSandbox } from './sandbox';

const sandbox = createSandbox();
const AWKWARD_MEMO = '줄\n바꿈\r\n\ttab \u2028 \u2029 "\'; drop table users; -- \\N 🙏\nend\n';

function rowsIn(file: string) {
  const lines = gunzipSync(fs.readFileSync(file)).toString().split('\n').slice(1, -2);
  const batches = lines.map((line) => line.split('\t'));
  return batches
    .flatMap(([table, rows]) =>
      rows
        .slice(2, -2)
        .split('},{')
        .map((row) => table + row),
    )
    .sort();
}

async function backUp(installation: Installation) {
  const file = sandbox.newPath('backup');
  await installation.json('backup', file);
  return file;
}

async function backUpWhileWriting() {
  const source = sandbox.install();
  const { api, stop } = await source.start();
  const room = await setUpClassroom(source, api, 3);
  await api.ok('putRecord', room.memoWrite(0, AWKWARD_MEMO), room.token);
  const briefing = { studentId: room.students[0], priority: 'urgent', body: '심방 요청' } as const;
  const { id } = await api.ok('createBriefing', { body: briefing }, room.token);
  await api.ok('addComment', { params: { id }, body: { body: 'first' } }, room.token);

  let file: string | undefined;
  const backingUp = backUp(source).then((written) => (file = written));
  for (let count = 1; file === undefined; count += 1) {
    await Promise.race([
      backingUp,
      api.ok('putRecord', room.memoWrite(1, `memo ${count}`), room.token),
    ]);
  }
  const databaseIdAt = async (server) =>
    (await server.ok('getChanges', { query: {} }, room.token)).databaseId;
  const sourceId = await databaseIdAt(api);
  await stop();

  async function expectEverythingIn(target: Installation) {
    expect(rowsIn(await backUp(target))).toEqual(rowsIn(await backingUp));
    const restored = (await target.start()).api;
    expect(await room.memos(restored)).toEqual([
      AWKWARD_MEMO,
      expect.stringMatching(/^memo \d+$/),
      '',
    ]);
    expect(await databaseIdAt(restored), 'phones must notice the restore').not.toBe(sourceId);
    expect(await restored.status('signIn', { body: MINISTER })).toBe(200);
    const newcomer = await signUp(restored, 'new@example.org');
    expect(await restored.status('verifyPin', { body: { pin: room.pin } }, newcomer)).toBe(200);
    const roster = { params: { id: room.classId, weekKey: room.weekKey } };
    expect(await restored.status('getRoster', roster, newcomer)).toBe(403);
    await restored.ok('addComment', { params: { id }, body: { body: 'second' } }, room.token);
    await restored.ok('addComment', { params: { id }, body: { body: 'third' } }, room.token);
    const { comments } = await restored.ok('getBriefing', { params: { id } }, room.token);
    expect(comments.map(({ body }) => body)).toEqual(['first', 'second', 'third']);
  }
  return { source, room, file, expectEverythingIn };
}

let shared: ReturnType<typeof backUpWhileWriting> | undefined;
const backedUpChurch = () => (shared ??= backUpWhileWriting());

test('a backup says what it holds, and of two with one name one is refused', async () => {
  const { source, room } = await backedUpChurch();
  const { api } = await source.start();
  const { memoUpdatedAt } = await api.ok('putRecord', room.memoWrite(1, '메모'), room.token);
  const folder = sandbox.newPath('backups');
  fs.mkdirSync(folder);
  const file = path.join(folder, 'one');
  const both = await Promise.all([1, 2].map(() => source.run(['backup', file, '--json'])));
  const [made, refused] = both.sort((a, b) => a.code - b.code);
  expect(refused).toEqual(refusal(/already exists/));
  const counts = { churches: 1, accounts: 1, students: 3, records: 2 };
  const summary = { counts, latestRecordAt: memoUpdatedAt };
  expect(JSON.parse(made.stdout)).toEqual({ file, source: source.variables.DATA_DIR, ...summary });
  expect(await checkBackup(file)).toEqual(summary);
  expect(fs.readdirSync(folder)).toEqual(['one']);
});

test('a backup made while serving restores whole, and a damaged one not at all', async () => {
  const { source, file, expectEverythingIn } = await backedUpChurch();
  expect(fs.statSync(file).mode & 0o777).toBe(0o600);
  expect(await source.run(['backup', file])).toEqual(refusal(/already exists/));
  expect(await source.run(['backup', `${file}-folder/file`])).toEqual(refusal(/no folder/));
  expect(await source.run(['restore', file])).toEqual(refusal(/already holds data/));

  const target = sandbox.install();
  const whole = fs.readFileSync(file);
  const text = gunzipSync(whole).toString();
  for (const [contents, message] of [
    [Buffer.from('not a backup'), /not a readable backup/],
    [whole.subarray(0, -20), /not a readable backup/],
    [gzipSync('something else\n'), /not a backup/],
    [gzipSync(text.replace(/end\n$/, '')), /not a complete backup/],
    [gzipSync(text.replace(/\nweek_records\t[^\n]*/, '')), /0 of the 2 rows of week_records/],
    [gzipSync(text.replace('"심방 요청"', '심방 요청')), /its briefings are damaged/],
    [gzipSync(text.replace(/"migrations":\d+/, '"migrations":999')), /newer release/],
  ] as const) {
    const damaged = sandbox.newPath('damaged');
    fs.writeFileSync(damaged, contents);
    expect(await target.run(['restore', damaged])).toEqual(refusal(message));
  }

  const { stdout } = await target.run(['restore', file]);
  expect(stdout).toMatch(/Everything after 2\d{3}-.*\(today\) is undone\.\nMembers removed since/);
  await expectEverythingIn(target);
});

test.skipIf(!POSTGRES_URL)(
  'a backup moves a church to PostgreSQL, under an ordinary owner',
  async () => {
    const { source, file, expectEverythingIn } = await backedUpChurch();
    const { name, url, drop } = await createScratchDatabase();
    onTestFinished(async () => {
      await drop();
      await runSql(POSTGRES_URL, `drop role ${name}`);
    });
    await runSql(
      url,
      `create role ${name} login createrole password 'test'; alter database ${name} owner to ${name}`,
    );
    // From PostgreSQL 16, CREATEROLE gives no power over a role that another user made.
    await runSql(
      url,
      `do $$ begin
    if current_setting('server_version_num')::int >= 160000 then grant ministry_app to ${name}; end if;
  exception when undefined_object then null; end $$`,
    );

    const target = sandbox.install({
      DATABASE_URL: Object.assign(new URL(url), { username: name, password: 'test' }).href,
      SECRET: fs.readFileSync(path.join(source.variables.DATA_DIR, 'secret'), 'utf8').trim(),
    });
    expect(await target.run(['restore', file], { SECRET: 'x'.repeat(32) })).toEqual(
      refusal(/differs/),
    );
    await target.json('restore', file);
    expect(await target.run(['restore', file])).toEqual(refusal(/already holds data/));
    expect((await target.json('backup', sandbox.newPath('backup'))).source).toBe(
      url.replace(/\/\/.*@/, '//'),
    );
    await expectEverythingIn(target);
    expect(fs.existsSync(target.variables.DATA_DIR)).toBe(false);
  },
);
