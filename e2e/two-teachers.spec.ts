import { addWeeks } from '@ministry-records/core';
import { sql } from 'drizzle-orm';
import {
  button,
  loseSignal,
  MINISTER,
  moveClocks,
  openAs,
  regainSignal,
  setVisibility,
  shown,
  storedText,
  SUBSTITUTE,
  TEACHER,
} from './support/phone';
import {
  HAEUN,
  JOY_CLASS,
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
  writeAs,
  writeMemo,
} from './support/records';
import { answer } from './support/screens';
import { THIS_WEEK } from './support/server';
import { expect, test } from './support/test';

/** Moves the phone's timers on to its next poll, and waits for the answer. */
async function nextPoll(page) {
  const answered = page.waitForResponse('**/api/changes?*');
  await page.clock.fastForward(10_000);
  return answered;
}

test('two people in one class see each other’s work with no tap, and lose none of it', async ({
  page,
  newPhone,
  server,
}) => {
  const colleague = await newPhone();
  await page.clock.install();
  const { classId, students } = await openJoyRoster(page, server);
  const [first, second, third] = students.map(({ name }) => name);
  await openAs(colleague, server, MINISTER, `/class/${classId}`);

  await test.step('a bulk mark and its Undo leave an absence that they did not know of', async () => {
    await page.route('**/api/changes?*', () => undefined);
    for (const state of ['Present', 'Absent']) {
      await toggle(colleague, second).tap();
      await expect(toggle(colleague, second)).toHaveText(state);
    }
    await expect.poll(() => recordOf(server, second)).toMatchObject({ attendance: 'absent' });
    await button(page, 'Mark the rest present').click();
    await expect(toggle(page, second)).toHaveText('Absent');
    await button(page, 'Undo').click();
    await expect.poll(() => recordOf(server, first)).toMatchObject({ attendance: 'unrecorded' });
    expect((await recordOf(server, second)).attendance).toBe('absent');
    await page.unrouteAll();
    await page.reload();
  });

  await test.step('a memo on the third child is there when she pages to it', async () => {
    await row(page, first).click();
    await row(colleague, third).click();
    await writeMemo(colleague, '동료가 쓴 메모');
    await expect(memoStatus(colleague)).toHaveText('Saved');
    await nextPoll(page);
    await loseSignal(page);
    for (const name of [second, third]) await button(page, `Next student: ${name}`).click();
    await expect(memoField(page)).toHaveValue('동료가 쓴 메모');
  });

  await test.step('a text that lost stays in its author’s sight until she hides it', async () => {
    await writeMemo(page, '지하에서 고쳐 쓴 글');
    await expect(memoStatus(page)).toHaveText('Will sync');
    server.advance(60_000);
    await writeAs(server, MINISTER, third, THIS_WEEK, { memo: '동료가 쓴 메모, 그리고 더' });
    await regainSignal(page);
    await page.clock.fastForward(5000);
    await expect(memoField(page)).toHaveValue('동료가 쓴 메모, 그리고 더');
    await expect(memoStatus(page)).toHaveText('');
    await page.reload();
    await expect(page.getByTestId('other-text')).toContainText('지하에서 고쳐 쓴 글');
    await button(page, 'Hide').click();
    await answer(page, 'Hide');
    await expect(page.getByTestId('other-text')).toHaveCount(0);
  });
});

test('on a Tuesday, two people finish last Sunday together, one of them without signal', async ({
  page,
  newPhone,
  server,
}) => {
  const colleague = await newPhone();
  server.advance(2 * 24 * 3_600_000);
  const { classId, students } = await rosterOf(server);
  const [first, second] = students.map(({ name }) => name);
  const link = `/class/${classId}?week=${THIS_WEEK}`;
  await openAs(page, server, MINISTER, link);
  await openAs(colleague, server, MINISTER, link);
  await expect(shownWeek(page)).toHaveText('Sunday, Jan 10Last week');
  await loseSignal(page);
  await button(page, 'Mark the rest present').click();
  // One tap too many, and round again.
  for (const state of ['Absent', 'Unrecorded', 'Present']) {
    await toggle(page, first).tap();
    await expect(toggle(page, first)).toHaveText(state);
  }
  await toggle(colleague, second).tap();
  await toggle(colleague, second).tap();
  await expect.poll(() => recordOf(server, second)).toMatchObject({ attendance: 'absent' });

  await regainSignal(page);
  for (const phone of [page, colleague]) {
    await expect(strip(phone)).toContainText('4 present1 absent5/5', {
      timeout: 30_000,
    });
  }
});

test('a quiet poll redraws nothing, locking sends the memo, and then nothing is asked', async ({
  page,
  server,
}) => {
  await page.clock.install();
  await openJoyRoster(page, server);
  await waitForOfflineCopy(page);
  await nextPoll(page);
  await page.evaluate(() => {
    const watched = { subtree: true, childList: true, characterData: true };
    new MutationObserver(() => (document.title = 'redrawn')).observe(document.body, watched);
  });
  const asked = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  expect((await (await nextPoll(page)).body()).length).toBeLessThan(1000);
  expect([await page.title(), asked]).toEqual([
    expect.not.stringContaining('redrawn'),
    ['/api/changes'],
  ]);

  await row(page, HAEUN).click();
  await memoField(page).fill('잠그기 직전의 글');
  // As on Android, no timer runs once the app is out of sight.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await setVisibility(page, 'hidden');
  await expect.poll(() => recordOf(server, HAEUN)).toMatchObject({ memo: '잠그기 직전의 글' });
  asked.length = 0;
  await page.clock.runFor(31_000);
  expect(asked).toEqual([]);
});

test('counts and timelines follow the server, also for weeks that the phone saw earlier', async ({
  page,
  server,
}) => {
  const erasedWeek = addWeeks(THIS_WEEK, -3);
  await writeAs(server, MINISTER, HAEUN, erasedWeek, {
    attendance: 'present',
    memo: '지워질 메모',
  });
  const { classId, students } = await openJoyRoster(page, server);
  await waitForOfflineCopy(page);
  for (let weeks = 0; weeks < 3; weeks++) await button(page, 'Previous week').click();
  await expect(row(page, HAEUN)).toContainText('지워질 메모');
  await page.goto('/api/health');

  await writeAs(server, MINISTER, HAEUN, erasedWeek, { attendance: 'unrecorded', memo: '' });
  for (const [index, attendance] of ['present', 'present', 'present', 'absent'].entries()) {
    await writeAs(server, MINISTER, students[index].name, THIS_WEEK, { attendance });
  }
  await moveClocks(server, '2027-01-24T02:00:00Z', page);
  await page.goto('/department');
  for (let weeks = 0; weeks < 2; weeks++) await button(page, 'Previous week').click();
  await expect(page.getByRole('button', { name: JOY_CLASS })).toContainText('75%');

  const { id } = students.find(({ name }) => name === HAEUN);
  const timeline = page.waitForResponse('**/timeline*');
  await page.goto(`/student/${id}?classId=${classId}&tab=timeline`);
  await timeline;
  await expect(page.getByTestId('timeline-entry').first()).toBeVisible();
  await expect(shown(page, '지워질 메모')).toHaveCount(0);
});

test('a change of class or of substitute shows with no tap', async ({ page, newPhone, server }) => {
  const substitute = await newPhone();
  const minister = await server.as(MINISTER);
  const { classId } = await rosterOf(server);
  const update = (id, body) => minister.call('updateClass', { params: { id }, body });
  await update(classId, { substituteUserIds: [(await server.as(SUBSTITUTE)).me.id] });
  for (const phone of [page, substitute]) await phone.clock.install();
  const { me, membership } = await openAs(page, server, TEACHER);
  await openAs(substitute, server, SUBSTITUTE, `/class/${classId}`);
  await expect(toggle(substitute, HAEUN)).toBeEnabled();
  await expect(page.getByTestId('home-progress')).not.toContainText('0/5');

  await update(membership.classId, { teacherUserIds: [] });
  await update(classId, { teacherUserIds: [me.id], substituteUserIds: [] });
  await Promise.all([nextPoll(page), nextPoll(substitute)]);
  await expect(page.getByTestId('home-progress')).toContainText('0/5');
  await expect(toggle(substitute, HAEUN)).toBeDisabled();
});

test('a change to a student is read for her class alone, and is there without signal', async ({
  page,
  server,
}) => {
  await page.clock.install();
  await openAs(page, server, TEACHER);
  await waitForOfflineCopy(page);
  await nextPoll(page);
  const { classId, students } = await rosterOf(server);
  const asked = [];
  page.on('request', (request) => {
    const { pathname, searchParams } = new URL(request.url());
    if (/\/(rosters|week)\//.test(pathname)) asked.push(searchParams.get('only'));
  });
  const edit = { params: { id: students[0].id }, body: { name: '고친 이름' } };
  await (await server.as(MINISTER)).call('updateStudent', edit);
  await nextPoll(page);
  await expect.poll(() => storedText(page)).toContain('고친 이름');
  expect(new Set(asked)).toEqual(new Set([classId]));

  await loseSignal(page);
  await page.goto(`${server.url}/class/${classId}`);
  await expect(row(page, '고친 이름')).toBeVisible();
});

test('two tabs are two writers, with one queue and one sign-in', async ({ page, server }) => {
  await openJoyRoster(page, server);
  await row(page, HAEUN).click();
  await expect(memoField(page)).toBeVisible();
  async function openTab() {
    const tab = await page.context().newPage();
    await tab.goto(page.url());
    return tab;
  }

  await test.step('both texts are kept', async () => {
    const second = await openTab();
    await memoField(page).fill('첫째 탭');
    await writeMemo(second, '둘째 탭의 글');
    await expect(memoStatus(second)).toHaveText('Saved');
    await writeMemo(page, '첫째 탭의 글');
    await expect
      .poll(() => recordOf(server, HAEUN))
      .toMatchObject({ memo: '첫째 탭의 글', replacedMemos: [{ memo: '둘째 탭의 글' }] });
    await expect(memoField(second)).toHaveValue('첫째 탭의 글');

    await loseSignal(page);
    await writeMemo(second, '닫힌 탭의 글');
    await expect(memoField(page)).toHaveValue('닫힌 탭의 글');
    await second.close();
    await regainSignal(page);
    await expect.poll(() => recordOf(server, HAEUN)).toMatchObject({ memo: '닫힌 탭의 글' });
  });

  await test.step('one refresh serves both, and both sign out', async () => {
    const second = await openTab();
    await expect(memoField(second)).toBeVisible();
    const refreshes = [];
    page
      .context()
      .on('request', (request) => request.url().endsWith('/refresh') && refreshes.push(request));
    server.advance(20 * 60_000);
    await Promise.all([page, second].map((tab) => toggle(tab, HAEUN).tap()));
    await expect
      .poll(async () => (await recordOf(server, HAEUN)).attendance)
      .not.toBe('unrecorded');
    await second.goto('/settings');
    expect(refreshes).toHaveLength(1);
    await expect
      .poll(() => second.evaluate(() => Object.keys(localStorage).join()))
      .not.toContain('outbox:');
    await second.getByRole('button', { name: 'Sign out' }).click();
    await expect(page).toHaveURL(/welcome/);
    await expect(page.locator('body')).not.toContainText(HAEUN);
    await expect
      .poll(() => page.evaluate(() => JSON.stringify({ ...localStorage })))
      .not.toMatch(/탭의 글|김하은/);
  });
});

test('a memo that a restore took away is sent again when the app is reopened', async ({
  page,
  server,
}) => {
  await openJoyRoster(page, server);
  await row(page, HAEUN).click();
  await writeMemo(page, '백업 뒤에 쓴 글');
  await expect(memoStatus(page)).toHaveText('Saved');
  const { memoUpdatedAt } = await recordOf(server, HAEUN);
  const address = page.url();
  await page.goto('/api/health');
  await server.context().db.asOwnerBypassingRowSecurity(async (tx) => {
    await tx.execute(sql`delete from week_records where memo = '백업 뒤에 쓴 글'`);
    await tx.execute(sql`update live.change_log set database_id = gen_random_uuid()`);
  });

  await page.goto(address);
  await expect
    .poll(() => recordOf(server, HAEUN))
    .toMatchObject({ memo: '백업 뒤에 쓴 글', memoUpdatedAt });
  await expect(memoStatus(page)).toHaveText('Saved');
});
