import {
  button,
  comeToForeground,
  failWithServerError,
  MINISTER,
  openAs,
  shown,
  TEACHER,
  YOUTH_MINISTER,
} from './support/phone';
import {
  assignJoyClass,
  continueRecording,
  drag,
  HAEUN,
  openJoyRoster,
  recordOf,
  rosterOf,
  row,
  shownWeek,
  strip,
  toggle,
} from './support/records';
import { LAST_WEEK, MINUTE, THIS_WEEK } from './support/server';
import { expect, test } from './support/test';

test('check 3: three single taps and a double tap give 75% and 4/5', async ({ page, server }) => {
  const { students } = await openJoyRoster(page, server);
  const names = students.map(({ name }) => name);
  await expect(strip(page)).toContainText('–');
  const places = () => Promise.all(names.map((name) => toggle(page, name).boundingBox()));
  const before = await places();
  await expect(row(page, names[4])).toBeInViewport({ ratio: 1 });

  for (const name of [...names.slice(0, 4), names[3]]) await toggle(page, name).tap();

  for (const text of ['75%', '4/5', '3 present', '1 absent', `1 unrecorded:  ${names[4]}`]) {
    await expect(strip(page)).toContainText(text);
  }
  // The last toggle may still be springing up.
  await expect.poll(places).toEqual(before);
  await expect
    .poll(async () => (await rosterOf(server)).students.map(({ record }) => record.attendance))
    .toEqual(['present', 'present', 'present', 'absent', 'unrecorded']);

  await toggle(page, names[3]).tap();
  await expect(toggle(page, names[3])).toHaveText('Unrecorded');
  await button(page, 'Back').click();
  await expect(page.getByTestId('home-progress')).toContainText('3/5');
});

test('check 6: arrows and swipes reach last week and never pass this one', async ({
  page,
  server,
}) => {
  await openJoyRoster(page, server);
  await button(page, 'Previous week').click();
  await expect(shown(page, 'Sunday, Jan 3')).toBeVisible();
  await expect(toggle(page, HAEUN)).toHaveText('Absent');
  // "Last week" is the header's word here, so the week before it goes by its date.
  await expect(shownWeek(page)).toContainText('Last week');
  await expect(row(page, HAEUN)).toHaveText(/^김하은Dec 27 할머니가.*Grandma in hospital$/);

  await button(page, 'Next week').click();
  await expect(button(page, 'Next week')).toBeDisabled();
  await button(page, 'Next week').click({ force: true });
  await expect(shown(page, 'Sunday, Jan 10')).toBeVisible();

  const swipe = (from, to) => drag(page, [from, 520], [to, 520]);
  await swipe(320, 80);
  await swipe(80, 320);
  await expect(shown(page, 'Sunday, Jan 3')).toBeVisible();
  await expect(toggle(page, HAEUN)).toHaveText('Absent');
  await swipe(80, 320);
  await expect(shown(page, 'Sunday, Dec 27')).toBeVisible();
  await page.getByRole('button', { name: 'Go to this week' }).click();
  await expect(toggle(page, HAEUN)).toHaveText('Unrecorded');

  await page.goto(page.url().replace(THIS_WEEK, '2027-01-17'));
  await expect(shown(page, 'Sunday, Jan 10')).toBeVisible();
});

test("check 8: a link to another department's student or class shows No access", async ({
  page,
  server,
}) => {
  const youth = await server.as(YOUTH_MINISTER);
  const { rosters } = await youth.call('listRosters', {
    params: { id: youth.membership.departmentId, weekKey: THIS_WEEK },
  });
  const { classId, students } = rosters[0];
  const teacher = await openAs(page, server, TEACHER);
  const student = `/student/${students[0].id}`;

  for (const path of [
    student,
    `${student}?classId=${classId}`,
    `${student}?classId=${teacher.membership.classId}`,
    `/class/${classId}`,
  ]) {
    await page.goto(path);
    await expect(shown(page, 'No access')).toBeVisible();
    await expect(page.locator('body')).not.toContainText(students[0].name);
  }
});

test('Mark the rest present leaves absences alone, and Undo outlasts a double tap but not the roster', async ({
  page,
  server,
}) => {
  const { students } = await openJoyRoster(page, server);
  const [first, second, , , last] = students.map(({ name }) => name);
  for (const name of [first, first, second]) await toggle(page, name).tap();
  const before = await toggle(page, last).boundingBox();

  // At its right end, where Undo appears.
  const { x, y, width } = await button(page, 'Mark the rest present').boundingBox();
  expect(y).toBeGreaterThan(page.viewportSize().height * 0.85);
  await page.mouse.dblclick(x + width - 30, y + 28, { delay: 60 });
  await expect(button(page, 'Undo')).toBeEnabled();
  await expect(strip(page)).toContainText('80%');
  await expect.poll(() => toggle(page, last).boundingBox()).toEqual(before);

  await toggle(page, last).tap();
  await button(page, 'Undo').tap();

  await expect
    .poll(async () => (await rosterOf(server)).students.map(({ record }) => record.attendance))
    .toEqual(['absent', 'present', 'unrecorded', 'unrecorded', 'absent']);

  await button(page, 'Mark the rest present').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await button(page, 'Previous week').click();
  await button(page, 'Next week').click();
  await expect(shown(page, 'All recorded')).toBeVisible();
  await expect(button(page, 'Undo')).toHaveCount(0);
});

test("the week turns over at the church's midnight, also on a phone in Los Angeles", async ({
  newPhone,
  server,
}) => {
  await assignJoyClass(server);
  const page = await newPhone({ timezoneId: 'America/Los_Angeles' });
  server.setTime('2027-01-10T14:50:00Z');
  await openAs(page, server, TEACHER);
  await continueRecording(page);
  await expect(shownWeek(page)).toHaveText('Sunday, Jan 10Today');

  server.setTime('2027-01-10T14:59:58Z');
  await comeToForeground(page);
  await expect(shownWeek(page)).toHaveText('Sunday, Jan 10Last week');
  await toggle(page, HAEUN).tap();
  await expect
    .poll(async () => (await recordOf(server, HAEUN, THIS_WEEK)).attendance)
    .toBe('present');
  expect((await recordOf(server, HAEUN, LAST_WEEK)).attendance).toBe('absent');
});

test('namesakes are told apart, and an empty class says what to do', async ({
  page,
  newPhone,
  server,
}) => {
  const minister = await openAs(page, server, MINISTER);
  const { classId, students } = await rosterOf(server, '소망반');
  const namesakes = students.filter((a) => students.some((b) => a !== b && a.name === b.name));
  await page.goto(`/class/${classId}`);
  await page.setViewportSize({ width: 390, height: 1800 });
  expect(namesakes).toHaveLength(2);
  for (const { name, birthYear } of namesakes)
    await expect(row(page, `${name} (${birthYear})`)).toBeVisible();

  const empty = await minister.call('createClass', {
    body: { departmentId: minister.membership.departmentId, name: 'New' },
  });
  const phone = await newPhone();
  await openAs(phone, server, TEACHER, `/class/${empty.id}`);
  await expect(shown(phone, 'No students yet. Ask your minister to add them.')).toBeVisible();
});

test('a double tap opens one screen, and a server fault offers a retry over the saved roster', async ({
  page,
  server,
}) => {
  await openJoyRoster(page, server);
  await row(page, HAEUN).evaluate((link) => [link.click(), link.click()]);
  await expect(page.getByRole('textbox')).toBeVisible();
  await button(page, 'Back').click();
  await expect(strip(page)).toBeVisible();

  await failWithServerError(page, server, '/classes/**');
  const retryMessage = shown(page, 'The server had a problem. Please try again.');
  await button(page, 'Previous week').click();
  await button(page, 'Previous week').click();
  await expect(retryMessage).toBeVisible();
  await expect(strip(page)).toHaveCount(0);

  await page.clock.setSystemTime(Date.now() + MINUTE);
  await page.getByRole('button', { name: 'Go to this week' }).click();
  await expect(retryMessage).toBeVisible();
  await expect(toggle(page, HAEUN)).toBeEnabled();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(retryMessage).toHaveCount(0);
});
