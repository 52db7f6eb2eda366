import { addWeeks } from '@ministry-records/core';
import { DEMO } from '../backend/src/cli/demo-data';
import { addChurch } from '../backend/src/services/operator';
import {
  button,
  comeToForeground,
  loseSignal,
  MINISTER,
  moveClocks,
  openAs,
  regainSignal,
  shown,
  storedText,
  TEACHER,
} from './support/phone';
import {
  assignJoyClass,
  HAEUN,
  memoStatus,
  recordOf,
  rosterOf,
  row,
  toggle,
  writeMemo,
} from './support/records';
import { back, listRow } from './support/screens';
import { field, heading } from './support/sign-up';
import { expect, test } from './support/test';

const CLASSES = Array.from({ length: 14 }, (_, index) => `${index + 1}반`);
const CHILDREN = Array.from({ length: 120 }, (_, index) => ({
  className: CLASSES[index % CLASSES.length],
  name: `김${'가나다라마바사아자차카타'[index % 12]}${'은준윤우아서민호연진'[Math.floor(index / 12)]}`,
}));
const namesOf = (className) =>
  CHILDREN.filter((child) => child.className === className)
    .map(({ name }) => name)
    .sort();

async function tapsOf(page, work) {
  await page.evaluate(() => {
    window.taps = 0;
    window.countTap ??= () => (window.taps += 1);
    addEventListener('pointerdown', window.countTap, true);
  });
  await work();
  return page.evaluate(() => window.taps);
}

test.describe('in a new church', () => {
  test.use({ startsEmpty: true, startsAt: '2026-12-06T02:00:00Z' });

  test('a department is pasted in, records through December, and moves up in January', async ({
    newPhone,
    server,
  }) => {
    test.slow();
    const { inviteCode } = await addChurch(server.context(), {
      name: '한빛교회',
      timezone: 'Asia/Seoul',
    });
    for (const [email, displayName] of [
      [MINISTER, '교역자'],
      [TEACHER, '박지영'],
    ]) {
      await server.call('register', { body: { email, displayName, password: DEMO.password } });
    }
    const asMinister = async (name, request) => (await server.as(MINISTER)).call(name, request);
    const { departmentId: id } = await asMinister('redeemInvite', {
      body: { code: inviteCode, departmentName: '초등부' },
    });
    const page = await newPhone({ permissions: ['clipboard-read', 'clipboard-write'] });
    await openAs(page, server, MINISTER);

    const sheet = CHILDREN.map(
      ({ className, name }, index) => `${index + 1}\t${className}\t${name}\t2018.03.02`,
    );
    await page.evaluate(
      (text) => navigator.clipboard.writeText(text),
      ['초등부 명단', '번호\t반\t성명\t생년월일', ...sheet].join('\r\n'),
    );
    const tapsToPaste = await tapsOf(page, async () => {
      await listRow(page, 'Admin').click();
      await listRow(page, 'Add students').click();
      await button(page, 'Paste').click();
      await expect(heading(page, '1반 · new class')).toBeVisible();
      await button(page, 'Add 120 students').click();
      await expect(listRow(page, '14반 8 students')).toBeVisible();
    });
    expect(tapsToPaste).toBeLessThanOrEqual(6);

    const rostersIn = async (minister, weekKey) =>
      (await minister.call('listRosters', { params: { id, weekKey } })).rosters;
    const december = [0, 1, 2, 3].map((count) => addWeeks('2026-12-06', count));
    const { pin } = await asMinister('regeneratePin', { params: { id } });
    const teacher = await server.as(TEACHER);
    const { joinTicket, classes } = await teacher.call('verifyPin', { body: { pin } });
    await teacher.call('join', { body: { joinTicket, classId: classes[0].id } });
    await moveClocks(server, '2026-12-27T05:00:00Z', page);
    let minister = await server.as(MINISTER);
    for (const week of december) {
      const writes = (await rostersIn(minister, week))
        .flatMap(({ students }) => students.slice(0, 4))
        .map((student, index) => ({
          id: `${student.id}_${week}`,
          attendance: index % 5 ? 'present' : 'absent',
          updatedAt: new Date(server.now()).toISOString(),
        }));
      await minister.call('putRecords', { body: { writes } });
    }
    const decemberAnswers = () =>
      Promise.all(
        december.flatMap((weekKey) => [
          rostersIn(minister, weekKey),
          minister.call('getOverview', { params: { id, weekKey } }),
        ]),
      );
    const before = await decemberAnswers();

    // Youngest first, so that each class already holds its newcomers when its turn comes.
    await moveClocks(server, '2027-01-02T02:00:00Z', page);
    for (const [index, className] of CLASSES.entries()) {
      const count = namesOf(className).length;
      const next = CLASSES[index + 1];
      const taps = await tapsOf(page, async () => {
        await listRow(page, className).click();
        if (index > 0) await expect(shown(page, /^Just arrived, from Jan 3/).first()).toBeVisible();
        await button(page, next ? 'Move' : 'Archive').click();
        if (next) await page.getByRole('radio', { name: new RegExp(`^${next}`) }).click();
        await button(page, `${next ? 'Move' : 'Archive'} ${count} students`).click();
        await expect(heading(page, 'Admin')).toBeVisible();
      });
      expect(taps).toBeLessThanOrEqual(6);
    }
    minister = await server.as(MINISTER);
    const staffChanges = (assigned) => [{ userId: teacher.me.id, duty: 'teacher', assigned }];
    for (const [index, { id: classId }] of classes.slice(0, 2).entries()) {
      await minister.call('updateClass', {
        params: { id: classId },
        body: { staffChanges: staffChanges(index === 1) },
      });
    }
    expect(await decemberAnswers()).toEqual(before);
    const january = await rostersIn(minister, '2027-01-03');
    expect(january.map(({ students }) => students.map(({ name }) => name).sort())).toEqual([
      [],
      ...CLASSES.slice(0, -1).map(namesOf),
    ]);

    await listRow(page, '14반').click();
    await button(page, 'Copy').click();
    for (const name of namesOf('14반')) await page.getByRole('checkbox', { name }).click();
    await button(page, 'Copy 8 students').click();
    await expect(shown(page, 'Copied 8 students')).toBeVisible();
    expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
      'Name\tBirth year\tGuardian note',
      ...namesOf('14반').map((name) => `${name}\t2018\t`),
    ]);
  });
});

test('a student is found and erased, and a phone with writes for her carries on without her', async ({
  page,
  newPhone,
  server,
}) => {
  const { classId } = await assignJoyClass(server);
  const phone = await newPhone();
  await openAs(phone, server, TEACHER, `/class/${classId}`);
  await row(phone, HAEUN).click();
  await expect(heading(phone, HAEUN)).toBeVisible();
  await loseSignal(phone);
  await writeMemo(phone, '지워질 메모');
  await expect(memoStatus(phone)).toContainText('Will sync');
  await back(phone);
  await toggle(phone, HAEUN).click();
  await toggle(phone, '박서준').click();

  await openAs(page, server, MINISTER, '/admin');
  await listRow(page, 'Find a student').click();
  await field(page, 'Part of the name').fill('하은');
  await expect(listRow(page, '강수아')).toHaveCount(0);
  await listRow(page, HAEUN).click();
  await expect(page.getByRole('tab', { name: 'Cumulative' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await back(page);
  await button(page, `Edit ${HAEUN}`).click();
  await listRow(page, 'Erase for good').click();
  await expect(shown(page, /Backups hold it until they age out/)).toBeVisible();
  await page.getByRole('textbox').fill('김하');
  await expect(button(page, 'Erase')).toBeDisabled();
  await page.getByRole('textbox').fill(`${HAEUN} `);
  await button(page, 'Erase').click();
  await expect(shown(page, 'Nobody by that name')).toBeVisible();

  await regainSignal(phone);
  await comeToForeground(phone);
  await expect.poll(async () => (await recordOf(server, '박서준')).attendance).toBe('present');
  await expect(row(phone, HAEUN)).toHaveCount(0);
  for (const device of [phone, page]) {
    await expect.poll(() => storedText(device)).not.toMatch(/김하은|지워질 메모|할머니/);
  }
  await expect(shown(phone, /not saved/i)).toHaveCount(0);
  expect((await rosterOf(server)).students).toHaveLength(4);
});
