import {
  button,
  comeToForeground,
  failWithServerError,
  loseSignal,
  MINISTER,
  openAs,
  regainSignal,
  shown,
  storedText,
} from './support/phone';
import {
  continueRecording,
  HAEUN,
  lastWeekMemo,
  memoField,
  memoStatus,
  openJoyRoster,
  recordOf,
  row,
  strip,
  toggle,
  waitForOfflineCopy,
  writeMemo,
} from './support/records';
import { DAY, MINUTE, THIS_WEEK } from './support/server';
import { expect, test } from './support/test';

const BANNER = 'Offline – changes will sync';
const LONG_MEMO = `잃으면 안 되는 글${'\n다음 줄'.repeat(10)}`;

test('check 9: changes made in airplane mode reach a second device', async ({
  page,
  newPhone,
  server,
}) => {
  const { classId } = await openJoyRoster(page, server);
  const before = await toggle(page, HAEUN).boundingBox();
  await page.context().setOffline(true);

  await toggle(page, HAEUN).tap();
  await expect(shown(page, BANNER)).toBeVisible();
  await expect.poll(() => toggle(page, HAEUN).boundingBox()).toEqual(before);
  await row(page, HAEUN).click();
  await writeMemo(page, '지하에서 쓴 메모');
  await expect(memoStatus(page)).toHaveText('Will sync');
  expect((await recordOf(server, HAEUN)).memo).toBe('');

  await page.context().setOffline(false);
  await expect(memoStatus(page)).toHaveText('Saved');
  await expect(shown(page, BANNER)).toHaveCount(0);
  const second = await newPhone();
  await openAs(second, server, MINISTER, `/class/${classId}`);
  await expect(toggle(second, HAEUN)).toHaveText('Present');
  await expect(row(second, HAEUN)).toContainText('지하에서 쓴 메모');
});

test("a week later, with no signal and an expired token, the roster opens with last week's memos", async ({
  page,
  server,
}) => {
  await openJoyRoster(page, server);
  await waitForOfflineCopy(page);
  await row(page, HAEUN).click();
  await writeMemo(page, '다음 주에 생일');
  await expect(memoStatus(page)).toHaveText('Saved');

  await loseSignal(page);
  server.advance(7 * DAY);
  await page.clock.setSystemTime(Date.now() + 7 * DAY);
  await page.goto('/');
  await expect(shown(page, 'Today is Sunday, Jan 17')).toBeVisible();
  await expect(page.getByTestId('home-progress')).toContainText('0/5');
  await continueRecording(page);
  await toggle(page, HAEUN).tap();
  await row(page, HAEUN).click();
  await expect(lastWeekMemo(page)).toContainText('다음 주에 생일');
  await writeMemo(page, '축하해 줬어요');
  await expect(memoStatus(page)).toHaveText('Will sync');

  await page.reload();
  await expect(memoField(page)).toHaveValue('축하해 줬어요');
  await page.goto('/');
  await continueRecording(page);
  for (let weeks = 0; weeks < 3; weeks++) await button(page, 'Previous week').click();
  await expect(shown(page, 'This week is not on this phone yet')).toBeVisible();

  await regainSignal(page);
  await expect(strip(page)).toBeVisible();
  await expect
    .poll(() => recordOf(server, HAEUN, '2027-01-17'))
    .toMatchObject({ attendance: 'present', memo: '축하해 줬어요' });
});

test('a refused write waits in Not saved, to be copied, retried or discarded', async ({
  page,
  server,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  const { classId, students } = await openJoyRoster(page, server);
  const minister = await server.as(MINISTER);
  const { classes } = await minister.call('listClasses', {
    params: { id: minister.membership.departmentId },
  });
  await loseSignal(page);
  await row(page, HAEUN).click();
  await expect(memoField(page)).toBeVisible();
  const { id: otherId, name: otherName } = classes.find(({ id }) => id !== classId);
  const { id: studentId } = students.find(({ name }) => name === HAEUN);
  const move = (to) =>
    minister.call('updateStudent', {
      params: { id: studentId },
      body: { classId: to, fromWeek: THIS_WEEK },
    });
  server.advance(-MINUTE);
  await move(otherId);
  server.advance(MINUTE);
  await writeMemo(page, LONG_MEMO);
  await toggle(page, HAEUN).tap();
  await regainSignal(page);

  await page.getByRole('button', { name: '2 changes not saved' }).click();
  await expect(shown(page, `has been moved to ${otherName}`, { exact: false })).toHaveCount(2);
  const isWhole = (text) => text.scrollHeight <= text.clientHeight;
  expect(await shown(page, '잃으면 안 되는 글', { exact: false }).evaluate(isWhole)).toBe(true);
  await button(page, 'Copy').first().click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(LONG_MEMO);
  await button(page, 'Discard').last().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await page.reload();
  await button(page, 'Retry').click();
  await expect(
    shown(page, 'Still not saved. The student has been moved', { exact: false }),
  ).toBeVisible();
  await move(classId);
  await button(page, 'Retry').click();
  await expect(shown(page, 'Nothing is waiting here')).toBeVisible();
  await expect
    .poll(() => recordOf(server, HAEUN))
    .toMatchObject({ attendance: 'unrecorded', memo: LONG_MEMO });
});

test('a server fault and a full disk are both said aloud, and neither loses the text', async ({
  page,
  server,
}) => {
  await openJoyRoster(page, server);
  await row(page, HAEUN).click();
  await failWithServerError(page, server, '/records/**');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
  await writeMemo(page, '그래도 남는 글');
  await expect(memoStatus(page)).toHaveText('Not saved on this phone');
  await expect(memoField(page)).toHaveValue('그래도 남는 글');
  await expect(
    page.getByRole('button', { name: 'The server is not answering properly' }),
  ).toBeVisible();

  await page.unroute('**/api/records/**');
  await expect(memoStatus(page)).toHaveText('Saved');
  expect((await recordOf(server, HAEUN)).memo).toBe('그래도 남는 글');
});

test('a network that drops only writes is not tried without a pause', async ({ page, server }) => {
  await openJoyRoster(page, server);
  let tries = 0;
  await page.route('**/api/records/**', (route) => ((tries += 1), route.abort()));
  await toggle(page, HAEUN).click();
  await expect(shown(page, BANNER)).toBeVisible();
  await comeToForeground(page);
  await expect.poll(() => tries).toBeGreaterThan(1);
  await page.waitForTimeout(1500);
  expect(tries).toBeLessThan(8);
});

test('removal empties the open screen and the cache on coming to the foreground', async ({
  page,
  server,
}) => {
  await openJoyRoster(page, server);
  await waitForOfflineCopy(page);
  await row(page, HAEUN).click();
  const { membership } = await server.as('teacher@example.org');
  await (await server.as(MINISTER)).call('endMembership', { params: { id: membership.id } });

  await comeToForeground(page);
  await expect(page).toHaveURL(/\/pin/);
  await expect(page.locator('body')).not.toContainText(HAEUN);
  await expect.poll(() => storedText(page)).not.toMatch(/김하은|Grandma/);
});

test('a browser that has opened the app once opens it again in airplane mode', async ({
  newPhone,
  server,
}) => {
  const page = await newPhone({ serviceWorkers: 'allow' });
  await openJoyRoster(page, server);
  await waitForOfflineCopy(page);
  await page.waitForFunction(
    async () => (await navigator.serviceWorker.ready).active.state === 'activated',
  );
  const context = page.context();
  const address = page.url();
  await page.close();
  await context.setOffline(true);

  const reopened = await context.newPage();
  await reopened.goto(address);
  await expect(row(reopened, HAEUN)).toContainText('Grandma in hospital');
  await expect(shown(reopened, BANNER)).toBeVisible();
  const kept = await reopened.evaluate(async () => {
    const cache = await caches.open((await caches.keys())[0]);
    return (await cache.keys()).map(({ url }) => new URL(url).pathname);
  });
  expect(kept.filter((path) => path.startsWith('/api'))).toEqual([]);
});
