import { DEMO } from '../backend/src/cli/demo-data';
import {
  button,
  comeToForeground,
  loseSignal,
  MINISTER,
  openAs,
  regainSignal,
  shown,
  storedText,
  SUBSTITUTE,
  TEACHER,
} from './support/phone';
import { rosterOf } from './support/records';
import { answer, back, joinByApi, listRow, openTab } from './support/screens';
import { LAST_WEEK } from './support/server';
import { field, heading, loseNextReply } from './support/sign-up';
import { expect, test } from './support/test';

const memberButton = (page, name, label) => button(page.getByRole('group', { name }), label);

async function namesIn(server, className, weekKey?) {
  return (await rosterOf(server, className, weekKey)).students.map(({ name }) => name);
}

async function giveName(page, label, name, submit = 'Save') {
  await field(page, label).fill(name);
  await button(page, submit).click();
}

test('a minister removes, approves and declines members, and regenerates the guarded PIN', async ({
  page,
  server,
}) => {
  await openAs(page, server, MINISTER);
  await listRow(page, 'Admin').click();
  await listRow(page, 'Members').click();
  await expect(shown(page, /Teacher · 소망반 · Joined Nov 11, 2026/)).toBeVisible();
  await memberButton(page, '최성훈', 'Remove').click();
  await answer(page, 'Cancel');
  expect((await server.as(SUBSTITUTE)).me.memberships).toHaveLength(1);
  await memberButton(page, '최성훈', 'Remove').click();
  await answer(page, 'Remove');
  await expect(shown(page, '최성훈')).toHaveCount(0);

  await joinByApi(server, '한미경', 'known@example.org');
  await joinByApi(server, 'Stranger', 'stranger@example.org');
  await page.goto('/');
  await listRow(page, '2 joins await your approval').click();
  await memberButton(page, '한미경', 'Approve').click();
  await expect(memberButton(page, '한미경', 'Remove')).toBeVisible();
  await memberButton(page, 'Stranger', 'Decline').click();
  await answer(page, 'Decline');
  await expect(shown(page, 'Stranger')).toHaveCount(0);
  expect((await server.as('known@example.org')).membership.status).toBe('active');
  await back(page);

  await listRow(page, 'Admin').click();
  await expect(listRow(page, 'Department PIN')).toContainText('New joins need your approval');
  await listRow(page, 'Department PIN').click();
  await expect(shown(page, /A removed member still knows this PIN/)).toBeVisible();
  await button(page, 'Regenerate PIN').click();
  await answer(page, 'Regenerate PIN');
  const pin = await page.getByTestId('new-pin').textContent();
  expect(await storedText(page)).not.toMatch(new RegExp(`"${pin}\\\\?"`));
  await expect(joinByApi(server, 'Late', 'late@example.org', DEMO.pin)).rejects.toThrow('404');
  expect((await joinByApi(server, 'New', 'new@example.org', pin)).status).toBe('active');
  expect((await server.as(TEACHER)).membership.status).toBe('active');
  await back(page);
  await listRow(page, 'Department PIN').click();
  await expect(shown(page, 'Issued Jan 10')).toBeVisible();
  await expect(page.getByTestId('new-pin')).toHaveCount(0);
  await expect(shown(page, /still knows this PIN/)).toHaveCount(0);
});

test('a minister creates, renames, staffs, archives and restores a class', async ({
  page,
  server,
}) => {
  const minister = await openAs(page, server, MINISTER, '/settings');
  await listRow(page, 'Admin').click();
  await listRow(page, 'Add class').click();
  await loseSignal(page);
  await giveName(page, 'Class name', ' 온유반 '.normalize('NFD'));
  await expect(shown(page, /^Needs connection\. This is not sent by itself/)).toBeVisible();
  await regainSignal(page);
  await button(page, 'Save').click();
  await expect(heading(page, '온유반')).toBeVisible();
  await listRow(page, 'Rename class').click();
  await giveName(page, 'Class name', '화평반');
  await expect(heading(page, '화평반')).toBeVisible();

  for (const [duty, name] of [
    ['Teachers', '최성훈'],
    ['Substitutes', '박지영'],
  ]) {
    await listRow(page, duty).click();
    await page.getByRole('checkbox', { name }).click();
    await button(page, 'Save').click();
    await expect(listRow(page, duty)).toContainText(name);
  }
  const params = { id: minister.membership.departmentId };
  const { classes } = await minister.call('listClasses', { params });
  expect(classes.filter(({ name }) => name === '화평반')).toMatchObject([
    {
      teacherUserIds: [(await server.as(SUBSTITUTE)).me.id],
      substituteUserIds: [(await server.as(TEACHER)).me.id],
    },
  ]);

  await listRow(page, 'Archive class').click();
  await answer(page, 'Archive');
  await expect(listRow(page, 'Restore class')).toBeVisible();
  await back(page);
  await expect(heading(page, 'Archived classes')).toBeVisible();
  await listRow(page, '화평반').click();
  await listRow(page, 'Restore class').click();
  await expect(button(page, 'Add students')).toBeVisible();
  await back(page);

  await listRow(page, '기쁨반').click();
  await listRow(page, 'Archive class').click();
  await answer(page, 'Archive');
  await expect(shown(page, 'Move or archive this class’s students first.')).toBeVisible();
});

test('a minister adds students one after another, then edits, moves, archives and restores one', async ({
  page,
  server,
}) => {
  await openAs(page, server, MINISTER, '/admin');
  await listRow(page, '사랑반').click();
  await button(page, 'Add students').click();
  await field(page, 'Name').fill('나하린');
  await field(page, 'Birth year (optional)').fill('19');
  await button(page, 'Add student').click();
  await expect(shown(page, 'Enter a year, like 2018')).toBeVisible();
  await field(page, 'Birth year (optional)').fill(' ２０１９년생');
  await loseNextReply(page, '/students');
  await button(page, 'Add student').click();
  await expect(shown(page, /may not have arrived/)).toBeVisible();
  await field(page, 'Guardian note (optional)').fill('우유 알레르기');
  await button(page, 'Add student').click();
  await expect(shown(page, 'Added: 나하린')).toBeVisible();
  await expect(field(page, 'Name')).toBeFocused();
  await expect(field(page, 'Guardian note (optional)')).toHaveValue('');

  await page.getByRole('checkbox', { name: 'Start from an earlier week' }).click();
  await expect(shown(page, 'From Sunday, Jan 3')).toBeVisible();
  await field(page, 'Name').fill('도예준');
  await field(page, 'Name').press('Enter');
  await expect(shown(page, 'Added: 도예준, 나하린')).toBeVisible();
  const { students } = await rosterOf(server, '사랑반');
  expect(students.filter(({ name }) => name === '나하린')).toMatchObject([
    { birthYear: 2019, guardianNote: '우유 알레르기' },
  ]);
  expect(await namesIn(server, '사랑반', LAST_WEEK)).toEqual([
    '권다온',
    '도예준',
    '신이안',
    '홍라온',
  ]);
  await back(page);

  await listRow(page, '권다온').click();
  await field(page, 'Name').fill('권다은');
  await field(page, 'Birth year (optional)').fill('');
  await field(page, 'Guardian note (optional)').fill('아빠가 데리러 와요');
  await back(page);
  await answer(page, 'Cancel');
  await button(page, 'Save').click();
  await listRow(page, '권다은').click();
  await listRow(page, 'Move to another class').click();
  await page.getByRole('radio', { name: '기쁨반' }).click();
  await button(page, 'Move').click();
  await listRow(page, 'Archive student').click();
  await answer(page, 'Archive');
  await expect(shown(page, '기쁨반 · Archived')).toBeVisible();
  expect(await namesIn(server, '기쁨반')).not.toContain('권다은');
  await listRow(page, 'Restore student').click();
  await expect(listRow(page, 'Archive student')).toBeVisible();
  expect((await rosterOf(server, '기쁨반')).students[0]).toMatchObject({
    name: '권다은',
    birthYear: null,
    guardianNote: '아빠가 데리러 와요',
  });
  await back(page);
  await expect(listRow(page, '신이안')).toBeVisible();
  await expect(listRow(page, '권다은')).toHaveCount(0);
});

test('a minister renames, archives, restores and creates departments; a teacher cannot', async ({
  page,
  newPhone,
  server,
}) => {
  const teacher = await newPhone();
  await openAs(teacher, server, TEACHER, '/admin/members');
  await expect(shown(teacher, 'No access')).toBeVisible();

  await openAs(page, server, MINISTER);
  await listRow(page, 'Admin').click();
  await listRow(page, 'Rename department').click();
  await giveName(page, 'Department name', '어린이부');
  await listRow(page, 'Archive department').click();
  await answer(page, 'Archive');
  for (const tab of ['Department', 'Briefings', 'Settings', 'Home']) {
    await openTab(page, tab);
    await expect(heading(page, '어린이부')).toBeVisible();
    await expect(button(page, 'Restore department')).toBeVisible();
  }
  await comeToForeground(teacher);
  await expect.poll(() => storedText(teacher)).not.toContain('강수아');
  await button(page, 'Restore department').click();
  await expect(listRow(page, '소망반')).toContainText('7/12');

  await listRow(page, 'Admin').click();
  await listRow(page, 'New department').click();
  await giveName(page, 'Department name', '유치부', 'Create department');
  await expect(heading(page, '유치부')).toBeVisible();
  await expect(listRow(page, 'Add the first class')).toBeVisible();
  await expect(listRow(page, '소망반')).toHaveCount(0);
});
