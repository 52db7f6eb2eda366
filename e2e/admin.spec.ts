import { addWeeks, weekKeyAt } from '@ministry-records/core';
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
  SUBSTITUTE,
  TEACHER,
} from './support/phone';
import { rosterOf } from './support/records';
import { answer, back, listRow, openTab } from './support/screens';
import { THIS_WEEK, WEDNESDAY } from './support/server';
import { field, heading, loseNextReply } from './support/sign-up';
import { expect, test } from './support/test';

async function namesIn(server, className, weekKey?) {
  return (await rosterOf(server, className, weekKey)).students.map(({ name }) => name);
}

async function giveName(page, label, name, submit = 'Save') {
  await field(page, label).fill(name);
  await button(page, submit).click();
}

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
  await giveName(page, 'Class name', '기쁨 반');
  await expect(shown(page, 'There is already a class named 기쁨반')).toBeVisible();
  await giveName(page, 'Class name', '화평반');
  await expect(heading(page, '화평반')).toBeVisible();

  for (const [duty, name] of [
    ['Teachers', '최성훈'],
    ['Substitutes', '박지영'],
  ]) {
    await listRow(page, duty).click();
    await expect(page.getByRole('checkbox', { name: '박지영' })).toContainText('소망반');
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
  await expect(shown(page, 'Move or archive this class’s students first.')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test.describe('on a weekday', () => {
  test.use({ startsAt: WEDNESDAY });

  test('a minister adds students one after another, and pastes more into Name', async ({
    page,
    server,
  }) => {
    await openAs(page, server, MINISTER, '/admin');
    await listRow(page, '사랑반').click();
    await button(page, 'Add students').click();
    await field(page, 'Name').fill('김 하은');
    await expect(shown(page, /already a student named 김하은 in 기쁨반/)).toBeVisible();
    await field(page, 'Name').fill('나하린');
    await field(page, 'Birth year (optional)').fill('2200');
    await button(page, 'Add student').click();
    await expect(shown(page, 'That year is still to come')).toBeVisible();
    await field(page, 'Birth year (optional)').fill(' ２０１９년생');
    await loseNextReply(page, '/students');
    await button(page, 'Add student').click();
    await expect(shown(page, 'Not confirmed: 나하린')).toBeVisible();
    await button(page, 'Try again').click();
    await expect(shown(page, 'Added: 나하린')).toBeVisible();

    // The second name is typed while the first is still on its way.
    let release;
    const isReleased = new Promise((resolve) => (release = resolve));
    await page.route('**/api/students', (route) => isReleased.then(() => route.continue()));
    await button(page, /^Came last Sunday/).click();
    await field(page, 'Name').focus();
    for (const name of ['도예준', '류시아']) {
      await page.keyboard.type(name);
      await page.keyboard.press('Enter');
      await expect(shown(page, `Adding ${name}…`)).toBeVisible();
    }
    release();
    await expect(shown(page, /^Adding /)).toHaveCount(0);

    await field(page, 'Name').fill('나하린 2019\nAnn Lee\nMary Jane Smith 3/2');
    await expect(
      page.getByRole('checkbox', { name: /나하린.*Already in 사랑반/ }),
    ).not.toBeChecked();
    await expect(shown(page, /^Line 3: the birthday gives no sure year/)).toBeVisible();
    await page.route('**/api/departments/*/students*', (route) => route.abort());
    await loseNextReply(page, '/students/batch');
    await button(page, 'Add 2 students').click();
    await expect(shown(page, /^Not sent|not sent by itself/)).toBeVisible();
    await button(page, 'Add 2 students').click();
    await expect(listRow(page, 'Ann Lee')).toHaveCount(1);

    const lastSunday = addWeeks(weekKeyAt(server.now(), 'Asia/Seoul'), -1);
    const earlier = await namesIn(server, '사랑반', lastSunday);
    expect(earlier.join()).toBe('권다온,도예준,류시아,신이안,홍라온,Ann Lee,Mary Jane Smith');
    expect(await namesIn(server, '사랑반', addWeeks(lastSunday, 1))).toHaveLength(
      earlier.length + 1,
    );
  });
});

test('a minister corrects a student, undoes a move, and restores her with her mark', async ({
  page,
  server,
}) => {
  const minister = await openAs(page, server, MINISTER, '/admin');
  const {
    classId,
    students: [{ id }],
  } = await rosterOf(server, '사랑반');
  const params = { id };
  // What the first release's forms let through.
  await minister.call('updateStudent', { params, body: { birthYear: 2200 } });
  await minister.call('createClass', {
    body: { departmentId: minister.membership.departmentId, name: '사랑반' },
  });
  await page.reload();
  await listRow(page, '사랑반 0 students').click();
  await listRow(page, 'Rename class').click();
  await page.getByRole('checkbox', { name: 'Correct a mistake' }).click();
  await giveName(page, 'Class name', '은혜반');
  await expect(heading(page, '은혜반')).toBeVisible();
  await back(page);

  await listRow(page, '사랑반').click();
  await listRow(page, '권다온').click();
  await expect(field(page, 'Birth year (optional)')).toHaveValue('2200');
  await field(page, 'Birth year (optional)').fill('2020');
  await minister.call('updateStudent', { params, body: { guardianNote: '아빠가 데리러 와요' } });
  await back(page);
  await answer(page, 'Cancel');
  await button(page, 'Save').click();
  await listRow(page, '권다온 Born 2020').click();
  await expect(field(page, 'Guardian note (optional)')).toHaveValue('아빠가 데리러 와요');

  async function moveTo(className, offer?) {
    await listRow(page, 'Move to another class').click();
    await page.getByRole('radio', { name: className }).click();
    if (offer) await button(page, offer).click();
    await button(page, 'Move 1 student').click();
    await expect(heading(page, '권다온')).toBeVisible();
  }
  const mark = (attendance) =>
    minister.call('putRecord', {
      params: { recordId: `${id}_${THIS_WEEK}` },
      body: { attendance, updatedAt: new Date(server.now()).toISOString() },
    });
  await mark('unrecorded');
  await moveTo('기쁨반', 'An earlier Sunday');
  expect(await namesIn(server, '기쁨반')).toContain('권다온');
  await mark('present');
  await moveTo('사랑반', 'Undo the move of Jan 10');
  expect(await namesIn(server, '사랑반')).toContain('권다온');

  await listRow(page, 'Take off the roster').click();
  await expect(shown(page, 'Archiving from Jan 10 takes 1 mark out of the counts.')).toBeVisible();
  await expect(button(page, 'Archive after the last mark')).toBeEnabled();
  await button(page, 'Archive from Jan 10').click();
  await expect(shown(page, '사랑반 · Archived')).toBeVisible();
  const studentIds = (await rosterOf(server, '사랑반')).students.map((student) => student.id);
  await minister.call('moveStudents', { body: { studentIds, archived: true } });
  await minister.call('updateClass', { params: { id: classId }, body: { archived: true } });

  await moveClocks(server, '2027-01-24T02:00:00Z', page);
  await listRow(page, 'Restore student').click();
  await expect(page.getByRole('radio', { name: '사랑반' })).toHaveCount(0);
  await page.getByRole('radio', { name: '은혜반' }).click();
  await expect(button(page, 'Leave no gap: from Jan 10')).toBeVisible();
  await button(page, 'Restore').click();
  await expect(listRow(page, 'Move to another class')).toBeVisible();
  expect(await namesIn(server, '사랑반')).toEqual(['권다온']);
  expect(await namesIn(server, '은혜반', '2027-01-24')).toEqual(['권다온']);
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
