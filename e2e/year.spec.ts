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
import { answer, back, CLIPBOARD, copiedLines, listRow, tapsOf } from './support/screens';
import { field, heading } from './support/sign-up';
import { expect, test } from './support/test';

const CHILDREN = Array.from({ length: 120 }, (_, index) => ({
  name: `김${'가나다라마바사아자차카타'[index % 12]}${'은준윤우아서민호연진'[Math.floor(index / 12)]}`,
  grade: (index % 6) + 1,
  group: (Math.floor(index / 6) % 2) + 1,
  year: 2019 - (index % 6),
}));

const sheetOf = (children) =>
  [
    '초등부 명단',
    '학년\t반\t번호\t성명\t생년월일',
    ...children.map(({ grade, group, name, year }, index) =>
      [grade, group, index + 1, name, `${year}.03.02`].join('\t'),
    ),
  ].join('\r\n');

/** Everyone goes up a grade into reshuffled classes. The oldest leave, and one child is new. */
const NEXT_YEAR = [
  { name: '나하린', grade: 1, group: 1, year: 2020 },
  ...CHILDREN.filter(({ grade }) => grade < 6).map((child, index) => ({
    ...child,
    grade: child.grade + 1,
    group: (index % 2) + 1,
  })),
];

async function pasteList(page, children) {
  await page.evaluate((text) => navigator.clipboard.writeText(text), sheetOf(children));
  await listRow(page, 'Paste a list').click();
  await button(page, 'Paste').click();
}

test.describe('in a new church', () => {
  test.use({ startsEmpty: true, startsAt: '2026-12-27T02:00:00Z' });

  for (const [when, time] of [
    ['on a weekday', '2026-12-30T02:00:00Z'],
    ['on the last Sunday’s afternoon', '2026-12-27T06:00:00Z'],
  ]) {
    test(`New Year is one paste, and leaves last year as it was, ${when}`, async ({
      newPhone,
      server,
    }) => {
      test.slow();
      const { inviteCode } = await addChurch(server.context(), {
        name: '한빛교회',
        timezone: 'Asia/Seoul',
      });
      await server.call('register', {
        body: { email: MINISTER, displayName: '교역자', password: DEMO.password },
      });
      let minister = await server.as(MINISTER);
      const { departmentId: id } = await minister.call('redeemInvite', {
        body: { code: inviteCode, departmentName: '초등부' },
      });
      const page = await newPhone(CLIPBOARD);
      await openAs(page, server, MINISTER, '/admin');
      await pasteList(page, CHILDREN);
      await button(page, 'Add 120 students').click();
      await expect(listRow(page, '6-2반 10 students')).toBeVisible();

      const rostersIn = async (weekKey) =>
        (await minister.call('listRosters', { params: { id, weekKey } })).rosters;
      const year = Array.from({ length: 52 }, (_, count) => addWeeks('2026-12-27', -count));
      const students = (await rostersIn(year[0])).flatMap((roster) => roster.students);
      const writes = year.flatMap((week, ago) =>
        students.map((student, index) => ({
          id: `${student.id}_${week}`,
          attendance: (index + ago) % 5 ? 'present' : 'absent',
          memo: ago === 0 ? `About ${student.name}` : undefined,
          updatedAt: new Date(server.now()).toISOString(),
        })),
      );
      while (writes.length > 0)
        await minister.call('putRecords', { body: { writes: writes.splice(0, 100) } });
      const lastYear = () =>
        Promise.all([
          ...[0, 1, 51].map((ago) => rostersIn(year[ago])),
          minister.call('getAttendance', {
            params: { id },
            query: { from: year[51], to: year[0] },
          }),
        ]);
      const before = await lastYear();

      await moveClocks(server, time, page);
      minister = await server.as(MINISTER);
      const taps = await tapsOf(page, async () => {
        await pasteList(page, NEXT_YEAR);
        await page.getByRole('checkbox', { name: 'Archive the 20 not on this list' }).click();
        await button(page, 'Move 100 · Add 1 student · Archive 20').click();
        await expect(listRow(page, '1-1반 1 student')).toBeVisible();
      });
      expect(taps).toBeLessThanOrEqual(8);
      expect(await lastYear()).toEqual(before);
      const january = (
        await minister.call('findStudents', { params: { id }, query: { limit: 200 } })
      ).students.filter(({ archived }) => !archived);
      expect(
        january
          .map(({ name, className, classSince }) => `${name} ${className} ${classSince}`)
          .sort(),
      ).toEqual(
        NEXT_YEAR.map(({ name, grade, group }) => `${name} ${grade}-${group}반 2027-01-03`).sort(),
      );

      await pasteList(page, NEXT_YEAR);
      await expect(button(page, 'Nothing to change')).toBeDisabled();

      server.setTime('2027-01-03T02:00:00Z');
      minister = await server.as(MINISTER);
      const moved = (await rostersIn('2027-01-03')).flatMap((roster) => roster.students);
      expect(moved.filter(({ name, lastWeek }) => lastWeek.memo === `About ${name}`)).toHaveLength(
        100,
      );
    });
  }
});

test('a class is renamed, restaffed, moved and brought back, and today’s report stays', async ({
  newPhone,
  server,
}) => {
  const page = await newPhone(CLIPBOARD);
  const { classId } = await rosterOf(server, '소망반');
  await openAs(page, server, MINISTER, `/class/${classId}`);

  await test.step('a visitor is added from the roster', async () => {
    await button(page, 'Add students').click();
    await field(page, 'Name').fill('하새봄');
    await button(page, 'Add student').click();
    await expect(shown(page, 'Added: 하새봄')).toBeVisible();
    await back(page);
    await expect(toggle(page, '하새봄')).toBeVisible();
  });
  const today = await rosterOf(server, '소망반');

  await page.goto('/admin');
  await listRow(page, '소망반').click();
  await listRow(page, 'Rename class').click();
  await field(page, 'Class name').fill('새소망반');
  await expect(shown(page, 'Sunday, Jan 17')).toBeVisible();
  await button(page, 'Save').click();
  await listRow(page, 'Teachers').click();
  for (const name of ['박지영', '최성훈']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Save').click();
  await expect(listRow(page, 'Teachers')).toContainText('최민호, 최성훈');

  await button(page, 'Move').click();
  await page.getByRole('radio', { name: '기쁨반' }).click();
  await button(page, 'Move 13 students').click();
  await listRow(page, '기쁨반 18').click();
  await button(page, 'Move').click();
  await page.getByRole('radio', { name: '사랑반' }).click();
  await expect(button(page, 'Move 5 students')).toBeEnabled();
  for (const name of ['사랑반', '새소망반']) await page.getByRole('radio', { name }).click();
  await button(page, 'Move 13 students').click();
  await expect(shown(page, '5 students')).toBeVisible();
  expect(await rosterOf(server, '소망반')).toEqual(today);

  await button(page, 'Copy').click();
  await button(page, 'Copy 5 students').click();
  await expect(shown(page, 'Copied 5 students')).toBeVisible();
  expect((await copiedLines(page)).slice(2, 4)).toEqual([
    '박서준\t2017\t어머니 010-0000-0000',
    '이도윤\t2018\t',
  ]);

  await button(page, 'Archive').click();
  await button(page, 'Archive 5 students').click();
  await listRow(page, '기쁨반 0').click();
  await button(page, 'Restore').click();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(5);
  await button(page, 'Restore').click();
  await expect(shown(page, '5 students')).toBeVisible();
});

test('she says what a column is, and who a namesake is', async ({ page, server }) => {
  await openAs(page, server, MINISTER, '/admin/add-students');
  await field(page, 'List').fill(`별명\t이름\t모둠\n콩이\t${HAEUN}\t하늘\n별이\t나하린\t하늘`);
  await listRow(page, '모둠').click();
  await answer(page, 'Class');
  await expect(
    page.getByRole('checkbox', { name: `${HAEUN} Same name as a student of 기쁨반` }),
  ).toBeVisible();
  await expect(button(page, 'Add 2 students')).toBeDisabled();
  await button(page, 'They are the same children').click();
  await button(page, 'Move 1 · Add 1 student').click();
  await expect(shown(page, 'Saved')).toBeVisible();
  await page.goto('/admin');
  await expect(listRow(page, '하늘 2 students')).toBeVisible();
  await expect(listRow(page, '기쁨반 4 students')).toBeVisible();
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
