import { sendDueReminders } from '../backend/src/jobs/reminders';
import {
  button,
  loseSignal,
  MINISTER,
  moveClocks,
  openAs,
  regainSignal,
  shown,
  SUBSTITUTE,
  TEACHER,
} from './support/phone';
import { assignJoyClass, rosterOf, toggle, waitForOfflineCopy } from './support/records';
import { back, copiedLines, joinByApi, listRow, openTab, unreadDot } from './support/screens';
import { THIS_WEEK, WEDNESDAY } from './support/server';
import { expect, test } from './support/test';

const MONDAY = '2027-01-11T03:00:00Z';
const SATURDAY = '2027-01-16T03:00:00Z';
const NEXT_SUNDAY = '2027-01-17T02:00:00Z';

const figures = (page) => page.getByTestId('home-progress');
const notSeen = (page) => page.getByTestId('not-seen');

for (const online of [true, false]) {
  test(`Home leads with the right Sunday all week, ${online ? 'online' : 'offline'}`, async ({
    page,
    server,
  }) => {
    const { students } = await assignJoyClass(server);
    await openAs(page, server, TEACHER);
    await expect(shown(page, 'Today is Sunday, Jan 10')).toBeVisible();
    await expect(figures(page)).toHaveText('Recorded this week0/5');
    await waitForOfflineCopy(page);
    if (!online) await loseSignal(page);
    const mark = async (link, marked) => {
      await button(page, link).click();
      await expect(page).toHaveURL(new RegExp(`week=${THIS_WEEK}`));
      for (const { name } of marked) await toggle(page, name).tap();
      await back(page);
    };

    await moveClocks(server, MONDAY, page);
    await expect(shown(page, '6 days to Sunday, Jan 17')).toBeVisible();
    await expect(figures(page)).toHaveText('Recorded this week0/5Last Sunday, Jan 100/5');
    await mark('Record Jan 10', students.slice(0, 4));
    await button(page, 'Continue recording · Jan 17').click();
    await expect(page).toHaveURL(/week=2027-01-17/);
    await back(page);

    await moveClocks(server, WEDNESDAY, page);
    await expect(shown(page, '4 days to Sunday, Jan 17')).toBeVisible();
    await expect(figures(page)).toHaveText('Recorded this week0/5Last Sunday, Jan 104/5');
    await mark('Finish recording Jan 10', students.slice(4));
    await expect(figures(page)).toHaveText('Recorded this week0/5Last Sunday, Jan 105/5');

    await moveClocks(server, SATURDAY, page);
    await expect(shown(page, 'Tomorrow is Sunday, Jan 17')).toBeVisible();
    await expect(page.getByRole('button', { name: /Jan 1\d$/ })).toHaveText([
      'Add memos for Jan 10',
      'Continue recording · Jan 17',
    ]);

    await moveClocks(server, NEXT_SUNDAY, page);
    await expect(figures(page)).toHaveText('Recorded this week0/5');
    await expect(button(page, 'Add memos for Jan 10')).toHaveCount(0);
  });
}

test('Home has every class that she teaches or covers, and who in them is away', async ({
  page,
  server,
}) => {
  await openAs(page, server, SUBSTITUTE);
  await expect(page.getByRole('heading', { name: '사랑반' })).toBeVisible();
  await expect(listRow(page, '소망반')).toContainText(/Substitute.*7\/12/);
  await expect(notSeen(page)).toHaveText([
    '문시우소망반 · Last present Dec 20',
    '한소율소망반 · Last present Dec 20',
  ]);

  await waitForOfflineCopy(page);
  await loseSignal(page);
  await listRow(page, '한소율').click();
  await toggle(page, '한소율').tap();
  await back(page);
  await expect(notSeen(page)).toHaveCount(1);

  await regainSignal(page);
  const minister = await server.as(MINISTER);
  const { classId } = await rosterOf(server, '사랑반');
  await minister.call('updateClass', { params: { id: classId }, body: { teacherUserIds: [] } });
  await page.reload();
  await expect(page.getByRole('heading', { name: '소망반' })).toBeVisible();
  await expect(figures(page)).toContainText('8/12');
  await expect(button(page, 'Continue recording')).toBeVisible();

  const dialled = page.waitForRequest(/^tel:/);
  await notSeen(page).getByRole('button', { name: 'Call' }).click();
  expect((await dialled).url()).toBe('tel:01000000001');
});

test('check 1 holds on a weekday, for a new teacher who chooses her class from Home', async ({
  page,
  server,
}) => {
  server.setTime(WEDNESDAY);
  await joinByApi(server, '김새봄', 'new@example.org');
  await openAs(page, server, 'new@example.org');
  await button(page, 'Choose my class').click();
  await page.getByRole('radio', { name: '기쁨반' }).click();
  await button(page, 'Change class').click();
  await expect(figures(page)).toContainText('Recorded this week0/5');
});

test('on a weekday a minister gets last Sunday, copies its count, and has this week in reach', async ({
  page,
  server,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  server.setTime(WEDNESDAY);
  await openAs(page, server, MINISTER);
  await expect(figures(page)).toHaveText('Recorded for Jan 107/20Recorded this week0/20');
  await expect(listRow(page, '소망반')).toContainText(/Jan 10.*7\/12/);
  await expect(notSeen(page)).toHaveCount(2);

  await openTab(page, 'Department');
  const totals = page.getByTestId('department-totals');
  await expect(totals).toHaveText(
    '20Enrolled6Present1Absent ▾13Unrecorded ▾Attendance 86% of 7 recorded',
  );
  await expect(listRow(page, '소망반')).toContainText('박지영, 최민호');
  await button(page, 'Copy attendance').click();
  await expect(shown(page, /^Copied/)).toBeVisible();
  expect((await page.evaluate(() => navigator.clipboard.readText())).split('\n')).toEqual([
    '초등부 · Sunday, Jan 10',
    '20 enrolled · 6 present · 1 absent · 13 unrecorded · 86% of 7 recorded',
    'Not all recorded: 기쁨반, 사랑반, 소망반',
    '',
    '기쁨반: 5 enrolled · 0 present · 0 absent · 5 unrecorded · –',
    '사랑반: 3 enrolled · 0 present · 0 absent · 3 unrecorded · –',
    '소망반: 12 enrolled · 6 present · 1 absent · 5 unrecorded · 86% of 7 recorded',
    '',
    'Absent in 소망반: 문시우',
  ]);

  await listRow(page, '1 Absent').click();
  await button(totals, '문시우').click();
  await expect(page.getByTestId('student-week')).toContainText('Jan 10');
  await back(page);
  await button(page, 'Copy a period').click();
  await button(page, 'Copy the table').click();
  await expect(shown(page, /into a spreadsheet/)).toBeVisible();
  const table = await copiedLines(page);
  expect(table).toHaveLength(14);
  expect(table.at(-1)).toBe([THIS_WEEK, 6, 1, 13, 0, 0, 5, 0, 0, 3, 6, 1, 5].join('\t'));
  await back(page);

  await openTab(page, 'Home');
  await button(page, 'This week · Jan 17').click();
  await expect(totals).toContainText('20Unrecorded');
  await expect(page.getByTestId('shown-week')).toContainText('In 4 days');
});

test('a reminder opens the roster of its own week, and goes once the class is finished', async ({
  page,
  newPhone,
  server,
}) => {
  server.setTime(MONDAY);
  await sendDueReminders(server.context());
  const { students } = await rosterOf(server, '소망반');
  const reminderOn = (phone) => listRow(phone, '소망반 has unrecorded students');

  const colleague = await newPhone();
  await openAs(colleague, server, 'co-teacher@example.org');
  await expect(unreadDot(reminderOn(colleague))).toBeVisible();
  await reminderOn(colleague).click();
  await expect(colleague).toHaveURL(new RegExp(`week=${THIS_WEEK}`));
  await back(colleague);
  await expect(reminderOn(colleague)).toHaveCount(0);
  await colleague.close();

  await page.setViewportSize({ width: 390, height: 1800 });
  await openAs(page, server, TEACHER);
  await expect(reminderOn(page)).toBeVisible();
  await button(page, 'Finish recording Jan 10').click();
  for (const { name } of students.slice(-5)) await toggle(page, name).tap();
  await back(page);
  await expect(figures(page)).toContainText('Last Sunday, Jan 1012/12');
  await expect(reminderOn(page)).toHaveCount(0);
});
