// Run once for each release: npx tsx backend/test/samples/make.ts
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { addWeeks, recordIdOf, weekKeyAt } from '@ministry-records/core';
import { format, resolveConfig } from 'prettier';
import { version } from '../../../package.json';
import { writeAndCheck, writeBackup } from '../../src/cli/backup-file';
import { DEMO, seedDemo } from '../../src/cli/demo-data';
import { startServer } from '../../src/cli/start-server';
import { apiAt } from '../cli/http';
import { openEmbedded } from '../embedded';
import { answersOf, folderFormatOf } from './answers';

const now = Date.now();
const context = {
  db: await openEmbedded({}),
  clock: () => now,
  secret: 'the secret of a sample, which is public',
};
await seedDemo(context);

// The demo has no texts that stand, were added or were replaced, and no dated name.
const server = await startServer({ ...context, host: '127.0.0.1', port: 0, webRoot: '/nowhere' });
const api = apiAt(server.url);
const [minister, teacher, coTeacher] = await Promise.all(
  [DEMO.accounts.minister, DEMO.accounts.teacher, DEMO.accounts.coTeacher].map(
    async (email) =>
      (await api.ok('signIn', { body: { email, password: DEMO.password } })).accessToken,
  ),
);
const [{ classId: id, timezone }] = (await api.ok('getMe', {}, teacher)).memberships;
const weekKey = addWeeks(weekKeyAt(now, timezone), -1);
const { students } = await api.ok('getRoster', { params: { id, weekKey } }, teacher);
let stamp = now - 1000;
const write = (token, body) =>
  api.ok(
    'putRecord',
    {
      params: { recordId: recordIdOf(students[0].id, weekKey) },
      body: { ...body, updatedAt: new Date((stamp += 1)).toISOString() },
    },
    token,
  );
await write(coTeacher, { memo: '오늘은 표정이 밝았어요.' });
const [other] = (await write(teacher, { memo: '생일 카드를 줬어요.' })).replacedMemos;
await write(minister, { memo: '어머니와 통화했어요.' });
await write(teacher, { memo: `생일 카드를 줬어요.\n${other.memo}`, addedMemoIds: [other.id] });
await api.ok(
  'updateClass',
  { params: { id }, body: { name: '새소망반', fromWeek: addWeeks(weekKey, 1) } },
  minister,
);
await server.close();

// It fails if the file exists, since a released sample must never change.
await writeAndCheck(fileURLToPath(new URL(`${version}.backup`, import.meta.url)), (output) =>
  writeBackup({ context, isDemo: true }, output),
);

const file = new URL(`${version}.json`, import.meta.url);
const expected = { folderFormat: await folderFormatOf(context), answers: await answersOf(context) };
const style = { ...(await resolveConfig(file)), parser: 'json' };
fs.writeFileSync(file, await format(JSON.stringify(expected), style));
await context.db.close();
