import { addWeeks } from '@ministry-records/core';
import {
  button,
  loseSignal,
  MINISTER,
  moveClocks,
  openAs,
  regainSignal,
  shown,
  TEACHER,
} from './support/phone';
import {
  continueRecording,
  drag,
  HAEUN,
  lastWeekMemo,
  memoField,
  memoStatus,
  openJoyRoster,
  recordOf,
  rosterOf,
  row,
  shownWeek,
  strip,
  toggle,
  waitForOfflineCopy,
  writeMemo,
} from './support/records';
import { answer, back, openTab } from './support/screens';
import { LAST_WEEK, THIS_WEEK, WEDNESDAY } from './support/server';
import { expect, test } from './support/test';

const NEXT_WEEK = addWeeks(THIS_WEEK, 1);
const morningOf = (date) => `${date}T09:00:00+09:00`;
const stillToCome = (page) => shown(page, 'This Sunday is still to come.');

async function expectInTopThird(page, locator) {
  expect((await locator.boundingBox()).y).toBeLessThan(page.viewportSize().height / 3);
}

for (const signal of ['online', 'offline']) {
  test(`from one Sunday to the next, ${signal}`, async ({ page, server }) => {
    await openJoyRoster(page, server);
    await waitForOfflineCopy(page);
    if (signal === 'offline') await loseSignal(page);
    await expect(shownWeek(page)).toHaveText('Sunday, Jan 10Today');
    await expect(stillToCome(page)).toHaveCount(0);
    await expect(row(page, HAEUN)).toHaveText(
      '김하은Absent last weekLast week Grandma in hospital',
    );
    await expect(row(page, '이도윤')).toContainText('3 weeks ago 동생이 태어났어요');
    await toggle(page, HAEUN).tap();
    await toggle(page, HAEUN).tap();
    await row(page, HAEUN).click();
    await writeMemo(page, '   ');
    await back(page);

    await test.step('Monday', async () => {
      await moveClocks(server, morningOf('2027-01-11'), page);
      await expect(shownWeek(page)).toHaveText('Sunday, Jan 10Last week');
      await button(page, 'Next week').click();
      await expect(shownWeek(page)).toHaveText('Sunday, Jan 17In 6 days');
      await expect(row(page, HAEUN)).toHaveText(
        '김하은Last present Dec 272 weeks ago Grandma in hospital',
      );
      await expect(row(page, '이도윤')).toContainText('4 weeks ago 동생이 태어났어요');
      await expectInTopThird(page, row(page, HAEUN).getByText(HAEUN));

      await button(page, 'Mark the rest present').click();
      await answer(page, 'Open last Sunday, Jan 10');
      await expect(shownWeek(page)).toContainText('Jan 10');
      await button(page, 'Mark the rest present').click();
      await expect(strip(page)).toContainText('5/5 recorded');
    });

    await test.step('Wednesday', async () => {
      await moveClocks(server, morningOf('2027-01-13'), page);
      await button(page, 'Next week').click();
      await expect(strip(page)).toContainText('0/5 recorded');
      await row(page, HAEUN).click();
      await expect(page.getByTestId('student-week')).toContainText('In 4 days · still to come');
      await expect(shown(page, 'Last week · Jan 10 · Absent, no memo')).toBeVisible();
      await expect(lastWeekMemo(page)).toHaveText('2 weeks ago · Jan 3이은혜Grandma in hospital');
      await writeMemo(page, 'Phoned her aunt');
      await expect(memoStatus(page)).toHaveText(signal === 'online' ? 'Saved' : 'Will sync');
      await back(page);
    });

    await test.step('Saturday', async () => {
      await moveClocks(server, morningOf('2027-01-16'), page);
      await expect(shownWeek(page)).toContainText('Tomorrow');
      await toggle(page, HAEUN).tap();
      await expect(toggle(page, HAEUN)).toHaveText('Present');
      await stillToCome(page).click();
      await expect(shownWeek(page)).toContainText('Jan 10');
      await button(page, 'Memos').click();
      await button(page, 'Previous week').click();
      await expect(page.getByTestId('week-memo')).toHaveCount(4);
      await back(page);
    });

    await test.step('Sunday', async () => {
      await moveClocks(server, morningOf(NEXT_WEEK), page);
      await expect(shownWeek(page)).toHaveText('Sunday, Jan 17Today');
      // A browser reloads a tab that it put away, by the link that still names the old week.
      expect(page.url()).toContain(THIS_WEEK);
      await page.reload();
      await expect(shownWeek(page)).toHaveText('Sunday, Jan 17Today');
      await button(page, 'Previous week').click();
      await moveClocks(server, `${NEXT_WEEK}T12:00:00+09:00`, page);
      await expect(shownWeek(page)).toContainText('Jan 10');
    });

    await regainSignal(page);
    await page.reload();
    await expect
      .poll(() => recordOf(server, HAEUN, NEXT_WEEK))
      .toMatchObject({ attendance: 'present', memo: 'Phoned her aunt' });
    const marksIn = async (week) =>
      (await rosterOf(server, undefined, week)).students.map(({ record }) => record.attendance);
    expect(await marksIn(THIS_WEEK)).toEqual(['absent', ...Array(4).fill('present')]);
    expect(await marksIn(NEXT_WEEK)).toEqual(['present', ...Array(4).fill('unrecorded')]);
  });
}

test.describe('on a weekday', () => {
  test.use({ startsAt: WEDNESDAY });

  test('checks 3 to 6 hold, and the rest can be marked ahead on purpose', async ({
    page,
    server,
  }) => {
    const { students } = await openJoyRoster(page, server);
    for (const index of [0, 1, 2, 3, 3]) await toggle(page, students[index].name).tap();
    await expect(strip(page)).toContainText(
      'Attendance 75%4/5 recorded3 present1 absent1 unrecorded',
    );
    await button(page, 'Mark the rest present').click();
    await answer(page, 'Mark them present for Jan 17');
    await expect(strip(page)).toContainText('5/5');

    await button(page, 'Previous week').click();
    await expect(toggle(page, HAEUN)).toHaveText('Absent');
    await button(page, 'Next week').click();
    await expect(button(page, 'Next week')).toBeDisabled();

    await row(page, HAEUN).click();
    await writeMemo(page, 'Visited, better now');
    await expect(memoStatus(page)).toHaveText('Saved');
    await expect(lastWeekMemo(page)).toContainText('Grandma in hospital');
    await openTab(page, 'Cumulative');
    await expect(page.getByTestId('timeline-entry')).toHaveCount(4);
  });
});

test('the strip names everyone on a tap, a scroll marks nobody, and a class has a first week', async ({
  page,
  server,
}) => {
  await openAs(page, server, TEACHER);
  await continueRecording(page);
  await page.setViewportSize({ width: 320, height: 640 });
  const names = strip(page).getByText('No record yet');
  const isCut = () => names.evaluate((text) => text.scrollWidth > text.clientWidth);
  expect(await isCut()).toBe(true);
  await strip(page).tap();
  await expect.poll(isCut).toBe(false);
  await expect(names).toContainText('한소율');

  const { x, y } = await toggle(page, '강수아').boundingBox();
  await drag(page, [x + 20, y + 20], [x + 20, y - 140]);
  await expect(strip(page)).not.toBeInViewport({ ratio: 1 });
  await expect(strip(page)).toContainText('6 present1 absent5 unrecorded');

  await page.goto(page.url().replace(/\?.*/, `?week=${addWeeks(THIS_WEEK, -5)}`));
  await expect(shown(page, 'This class had not begun')).toBeVisible();
  await button(page, 'Go to Dec 13').click();
  await expect(toggle(page, '강수아')).toHaveText('Present');
});

test("a minister reads the department's memos, opens a child and calls her mother", async ({
  page,
  server,
}) => {
  await openAs(page, server, MINISTER, `/memos?week=${LAST_WEEK}`);
  await page.setViewportSize({ width: 390, height: 1800 });
  await expect(page.getByRole('heading')).toHaveText([
    'The week’s memos',
    '기쁨반',
    '사랑반',
    '소망반',
  ]);
  await expect(page.getByTestId('week-memo')).toHaveCount(10);
  await expect(row(page, '문시우')).toHaveText(
    '문시우Absent박지영전화를 받지 않았어요. 어머니께 문자를 남겼어요.',
  );
  await row(page, '문시우').click();
  await expect(memoField(page)).toHaveValue(/^전화를 받지/);

  // Stopped before the browser hands it to a dialler.
  await page.evaluate(() =>
    navigation.addEventListener('navigate', (event) => {
      window.dialled = event.destination.url;
      event.preventDefault();
    }),
  );
  await page.getByRole('link', { name: '010-0000-0001' }).click();
  expect(await page.evaluate(() => window.dialled)).toBe('tel:01000000001');
});
