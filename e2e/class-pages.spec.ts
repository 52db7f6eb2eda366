import { addWeeks } from '@ministry-records/core';
import { button, MINISTER, openAs, shown, TEACHER } from './support/phone';
import {
  continueRecording,
  drag,
  memoField,
  rosterOf,
  row,
  strip,
  toggle,
} from './support/records';
import { back } from './support/screens';
import { LAST_WEEK, THIS_WEEK } from './support/server';
import { expect, test } from './support/test';

test('the strip names everyone on a tap, a scroll marks nobody, and a class has a first week', async ({
  page,
  server,
}) => {
  await openAs(page, server, TEACHER);
  await continueRecording(page);
  await page.setViewportSize({ width: 320, height: 640 });
  const names = strip(page).getByText('unrecorded:');
  const isCut = () => names.evaluate((text) => text.scrollWidth > text.clientWidth);
  expect(await isCut()).toBe(true);
  await strip(page).tap();
  await expect.poll(isCut).toBe(false);
  await expect(names).toContainText('한소율');

  const { x, y } = await toggle(page, '강수아').boundingBox();
  await drag(page, [x + 20, y + 20], [x + 20, y - 140]);
  await expect(strip(page)).not.toBeInViewport({ ratio: 1 });
  await expect(strip(page)).toContainText('6 present1 absent7/12');

  await page.goto(page.url().replace(/\?.*/, `?week=${addWeeks(THIS_WEEK, -5)}`));
  await expect(shown(page, 'This class had not begun')).toBeVisible();
  await button(page, 'Go to Dec 13').click();
  await expect(toggle(page, '강수아')).toHaveText('Present');
});

test('a finger marks a child as it lifts, unless it has just stopped a scroll', async ({
  page,
  server,
}) => {
  await openAs(page, server, TEACHER);
  await continueRecording(page);
  // A browser sends no click after these touches, as it sends none after one that stops a scroll.
  const touch = (stopsScroll) =>
    toggle(page, '강수아').evaluate(async (target, scrolls) => {
      const touches = [new Touch({ identifier: 1, target })];
      const init = { bubbles: true, cancelable: true, changedTouches: touches };
      await new Promise((resolve) => setTimeout(resolve, 400));
      if (scrolls) target.dispatchEvent(new Event('scroll'));
      target.dispatchEvent(new TouchEvent('touchstart', { ...init, touches }));
      target.dispatchEvent(new TouchEvent('touchend', init));
    }, stopsScroll);
  await expect(toggle(page, '강수아')).toHaveText('Present');
  await touch(true);
  await touch(false);
  await expect(toggle(page, '강수아')).toHaveText('Absent');
  await toggle(page, '강수아').tap();
  await expect(toggle(page, '강수아')).toHaveText('Unrecorded');
});

test('a large class scrolls to its end and keeps its place, and motion obeys the setting', async ({
  page,
  server,
}) => {
  const { classId, departmentId } = await rosterOf(server);
  const students = Array.from({ length: 80 }, (_, n) => ({ name: `하늘 ${n + 1}`, classId }));
  await (await server.as(MINISTER)).call('createStudents', { body: { departmentId, students } });
  await openAs(page, server, MINISTER, `/class/${classId}`);
  await strip(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(row(page, '하늘 80')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await row(page, '하늘 80').click();
  await back(page);
  await expect(row(page, '하늘 80')).toBeInViewport();

  const movesOnTap = () =>
    toggle(page, '하늘 80').evaluate(async (target) => {
      let moved = false;
      new MutationObserver(() => (moved = true)).observe(target.parentElement, {
        attributes: true,
      });
      target.click();
      await new Promise((resolve) => setTimeout(resolve, 1000));
      return moved;
    });
  expect(await movesOnTap()).toBe(true);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.evaluate(() => new Promise(requestAnimationFrame));
  expect(await movesOnTap()).toBe(false);
  await expect(toggle(page, '하늘 80')).toHaveText('Absent');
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
