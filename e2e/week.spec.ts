import { addWeeks } from '@ministry-records/core';
import { button, loseSignal, moveClocks, regainSignal, shown } from './support/phone';
import {
  HAEUN,
  lastWeekMemo,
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
import { THIS_WEEK, WEDNESDAY } from './support/server';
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
      await expect(strip(page)).toContainText('5/5');
    });

    await test.step('Wednesday', async () => {
      await moveClocks(server, morningOf('2027-01-13'), page);
      await button(page, 'Next week').click();
      await expect(strip(page)).toContainText('5 unrecorded');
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
    await expect(strip(page)).toContainText('Attendance 75%3 present1 absent4/51 unrecorded');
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
