import { expect } from '@playwright/test';
import { MINISTER, openAs, TEACHER } from './phone';
import { THIS_WEEK } from './server';

export const JOY_CLASS = '기쁨반';
export const HAEUN = '김하은';

export async function rosterOf(server, className = JOY_CLASS, weekKey = THIS_WEEK) {
  const minister = await server.as(MINISTER);
  const params = { id: minister.membership.departmentId, weekKey };
  const { rosters } = await minister.call('listRosters', { params });
  return rosters.find((roster) => roster.className === className);
}

export async function recordOf(server, name, weekKey = THIS_WEEK) {
  const { students } = await rosterOf(server, JOY_CLASS, weekKey);
  return students.find((student) => student.name === name).record;
}

/** Writes to a record of the class of five through the API, as someone who has not seen it. */
export async function writeAs(server, email, name, weekKey, change) {
  const { students } = await rosterOf(server);
  const recordId = `${students.find((student) => student.name === name).id}_${weekKey}`;
  const body = { ...change, updatedAt: new Date(server.now()).toISOString() };
  return (await server.as(email)).call('putRecord', { params: { recordId }, body });
}

/** Makes the demo's teacher the teacher of the class of five, and of no other. */
export async function assignJoyClass(server) {
  const [minister, teacher] = [await server.as(MINISTER), await server.as(TEACHER)];
  const assign = (id, teacherUserIds) =>
    minister.call('updateClass', { params: { id }, body: { teacherUserIds } });
  const roster = await rosterOf(server);
  await assign(teacher.membership.classId, []);
  await assign(roster.classId, [teacher.me.id]);
  return roster;
}

export async function continueRecording(page) {
  await page.getByRole('button', { name: 'Continue recording' }).click();
  await expect(strip(page)).toBeVisible();
}

export async function openJoyRoster(page, server) {
  const roster = await assignJoyClass(server);
  await openAs(page, server, TEACHER);
  await expect(page.getByTestId('home-progress')).toContainText('0/5');
  await continueRecording(page);
  return roster;
}

/** Waits until the department's rosters for this week, and hers for last, are on the phone's disk. */
export async function waitForOfflineCopy(page) {
  const rostersByWeek = () =>
    Object.values(
      Object.groupBy(
        Object.keys(localStorage)
          .filter((key) => key.includes('"roster"'))
          .sort(),
        (key) => key.split(',')[3],
      ),
    ).map(({ length }) => length);
  await expect.poll(() => page.evaluate(rostersByWeek)).toEqual([expect.any(Number), 3]);
}

export const strip = (page) => page.getByTestId('status-strip').filter({ visible: true });
export const shownWeek = (page) => page.getByTestId('shown-week').filter({ visible: true });
export const toggle = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}: `) });
export const row = (page, name) => page.getByRole('link', { name });
export const memoField = (page) => page.getByRole('textbox');
export const memoStatus = (page) => page.getByTestId('memo-status');
export const lastWeekMemo = (page) => page.getByTestId('last-week').filter({ visible: true });

export async function writeMemo(page, text) {
  await memoField(page).fill(text);
  await page.getByRole('heading').click();
}

/** One finger, from one point to another. */
export async function drag(page, [fromX, fromY], [toX, toY]) {
  const touch = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    touch.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', { x: fromX, y: fromY });
  for (let share = 1 / 8; share <= 1; share += 1 / 8)
    await send('touchMove', { x: fromX + (toX - fromX) * share, y: fromY + (toY - fromY) * share });
  await send('touchEnd');
}
