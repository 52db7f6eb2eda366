import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { backUpDaily } from '../../src/cli/automatic-backups';
import { checkBackup } from '../../src/cli/backup-file';
import type { Database } from '../../src/db/database';
import { addChurch } from '../../src/services/operator';
import { DAY, MINUTE } from '../../src/services/time';
import { ENGINES } from '../engines';

/** 03:00 on 10 January in Seoul. */
const NIGHT = Date.parse('2027-01-09T18:00:00Z');
const nameOf = (day: number) => `automatic-2027-01-${String(day).padStart(2, '0')}.backup`;

let db: Database;
const at = (now: number) => ({ db, clock: () => now, secret: 's'.repeat(32) });

function newFolder() {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'ministry-'));
  onTestFinished(() => fs.rmSync(folder, { recursive: true }));
  return { folder, names: () => fs.readdirSync(folder).sort() };
}

/** With the backups of 1 to 14 January. */
function fullFolder() {
  const made = newFolder();
  for (let day = 1; day <= 14; day += 1) fs.writeFileSync(path.join(made.folder, nameOf(day)), '');
  return made;
}

beforeAll(async () => {
  db = await ENGINES[0].open();
});
afterAll(() => db.close());

test("there is one backup a day once there is a church, from 03:00 by the church's clock", async () => {
  const { folder, names } = newFolder();
  await backUpDaily(at(NIGHT), folder);
  expect(names()).toEqual([]);

  await addChurch(at(NIGHT), { name: '한빛교회', timezone: 'Asia/Seoul' });
  for (const now of [NIGHT - MINUTE, NIGHT]) await backUpDaily(at(now), folder);
  await addChurch(at(NIGHT), { name: '새빛교회', timezone: 'Asia/Seoul' });
  await backUpDaily(at(NIGHT + DAY - MINUTE), folder);
  expect(names()).toEqual([nameOf(9), nameOf(10)]);
  const file = path.join(folder, nameOf(10));
  expect((await checkBackup(file)).counts.churches).toBe(1);
  expect(fs.statSync(file).mode & 0o777).toBe(0o600);
});

test("the fifteenth day pushes out the first, and none of the operator's files", async () => {
  const { folder, names } = fullFolder();
  const others = ['2020-01-01.backup', 'automatic-2027-01-02-before-upgrade-7.backup'];
  const stale = ['automatic-2027-01-01-before-upgrade-6.backup', `${nameOf(14)}.partial`];
  for (const name of [...others, ...stale]) fs.writeFileSync(path.join(folder, name), '');
  await backUpDaily(at(NIGHT + 5 * DAY), folder);
  const kept = Array.from({ length: 14 }, (_, index) => nameOf(index + 2));
  expect(names()).toEqual([...others, ...kept].sort());
});

test('a clock a year ahead costs one old backup, and stops no later one', async () => {
  const { folder, names } = fullFolder();
  await backUpDaily(at(NIGHT + 365 * DAY), folder);
  await backUpDaily(at(NIGHT + 5 * DAY), folder);
  expect(names()).toHaveLength(15);
  expect(names()).toEqual(expect.arrayContaining([nameOf(2), nameOf(15)]));
});

test('a backup that does not read back whole is discarded, and pushes out nothing', async () => {
  const { folder, names } = fullFolder();
  const before = names();
  const losingRows: Database['readSnapshot'] = (read) =>
    db.readSnapshot((snapshot) =>
      read({
        ...snapshot,
        select: async (value, ...part) =>
          value.startsWith('count') ? snapshot.select(value, ...part) : [],
      }),
    );
  const context = { ...at(NIGHT + 5 * DAY), db: { ...db, readSnapshot: losingRows } };
  await expect(backUpDaily(context, folder)).rejects.toThrow('0 of the 2 rows of churches');
  expect(names()).toEqual(before);
});

test('a day that a fast clock has already named still gets a true backup', async () => {
  const { folder, names } = newFolder();
  for (const days of [2, 0, 2]) await backUpDaily(at(NIGHT + days * DAY), folder);
  expect(names()).toEqual([nameOf(10), 'automatic-2027-01-12-misdated.backup', nameOf(12)]);
});

test('not even the first backup is begun on a disk that it would fill', async () => {
  const { folder, names } = newFolder();
  const disk = vi
    .spyOn(fs, 'statfsSync')
    .mockReturnValue({ bavail: 32 * 2 ** 20 + 1, bsize: 1 } as never);
  onTestFinished(() => disk.mockRestore());
  await expect(backUpDaily(at(NIGHT), folder)).rejects.toThrow('nearly full');
  expect(names()).toEqual([]);
});
