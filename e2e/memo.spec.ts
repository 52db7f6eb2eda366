import { addWeeks } from '@ministry-records/core';
import { button, loseSignal, MINISTER, setVisibility, shown } from './support/phone';
import {
  HAEUN,
  lastWeekMemo,
  memoField,
  memoStatus,
  openJoyRoster,
  recordOf,
  row,
  writeAs,
  writeMemo,
} from './support/records';
import { LAST_WEEK, THIS_WEEK } from './support/server';
import { expect, test } from './support/test';

const expectMemo = (server, name, memo) =>
  expect.poll(async () => (await recordOf(server, name)).memo).toBe(memo);

test("check 4: a memo is saved on leaving the field, under last week's", async ({
  page,
  server,
}) => {
  await openJoyRoster(page, server);
  const writes = [];
  page.on(
    'request',
    (request) =>
      request.url().endsWith('/records/batch') && writes.push(...request.postDataJSON().writes),
  );
  await row(page, HAEUN).click();

  await memoField(page).pressSequentially('Visited, better now');
  await expect(shown(page, '19 / 2,000')).toBeVisible();
  await page.getByRole('heading').click();

  await expect(memoStatus(page)).toHaveText('Saved');
  await expect(lastWeekMemo(page)).toContainText(/Jan 3.*Absent.*Grandma in hospital/);
  const [above, field] = [
    await lastWeekMemo(page).boundingBox(),
    await memoField(page).boundingBox(),
  ];
  expect(above.y + above.height).toBeLessThan(field.y);
  await expectMemo(server, HAEUN, 'Visited, better now');

  await memoField(page).fill('Something else');
  await writeMemo(page, 'Visited, better now');
  await writeMemo(page, '');
  await expectMemo(server, HAEUN, '');
  expect(writes.map(({ memo, attendance }) => [memo, attendance])).toEqual([
    ['Visited, better now', undefined],
    ['', undefined],
  ]);
});

test('check 5: Cumulative lists recorded weeks, newest first, unsent edits included', async ({
  page,
  server,
}) => {
  await openJoyRoster(page, server);
  await row(page, HAEUN).click();
  await page.getByRole('tab', { name: 'Cumulative' }).click();
  const entries = page.getByTestId('timeline-entry');
  await expect(entries).toHaveCount(3);
  await expect(entries.first()).toHaveText('Jan 3Absent이은혜Grandma in hospital');
  await expect(entries.locator('svg')).toHaveCount(3);
  const dates = (await entries.allInnerTexts())
    .slice(1)
    .map((text) => Date.parse(text.split('\n')[0]));
  expect(dates[0]).toBeGreaterThan(dates[1]);

  await loseSignal(page);
  await page.getByRole('tab', { name: 'This week' }).click();
  await memoField(page).fill('Not sent yet');
  await page.getByRole('tab', { name: 'Cumulative' }).click();
  await expect(entries.first()).toHaveText('Jan 10Unrecorded박지영Not sent yet');
});

test('Cumulative loads twelve weeks at a time, and says when there are none', async ({
  page,
  server,
}) => {
  const { classId } = await openJoyRoster(page, server);
  const minister = await server.as(MINISTER);
  const add = (name) =>
    minister.call('createStudent', {
      body: { classId, name, firstWeek: addWeeks(THIS_WEEK, -40) },
    });
  const [old, fresh] = [await add('Old'), await add('Fresh')];
  for (let weeks = 1; weeks <= 30; weeks++) {
    const body = { memo: `${weeks} weeks back`, updatedAt: new Date(server.now()).toISOString() };
    await minister.call('putRecord', {
      params: { recordId: `${old.id}_${addWeeks(THIS_WEEK, -weeks)}` },
      body,
    });
  }
  const pages = [];
  page.on(
    'response',
    async (response) =>
      response.url().includes('/timeline') && pages.push((await response.json()).entries.length),
  );

  await page.goto(`/student/${old.id}`);
  await page.getByRole('tab', { name: 'Cumulative' }).click();
  await page.getByTestId('timeline-entry').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(shown(page, '30 weeks back')).toBeInViewport({ timeout: 500 });
  }).toPass();
  expect(pages).toEqual([12, 12, 6]);

  await page.goto(`/student/${fresh.id}`);
  await page.getByRole('tab', { name: 'Cumulative' }).click();
  await expect(shown(page, 'No records yet')).toBeVisible();
});

test('a memo arrives after going back, changing student, backgrounding or being killed', async ({
  page,
  server,
}) => {
  const { students } = await openJoyRoster(page, server);
  const [first, second, third, fourth] = students.map(({ name }) => name);

  await row(page, first).click();
  await memoField(page).fill('뒤로 가기');
  await page.goBack();
  await expect(row(page, first)).toContainText('뒤로 가기');
  await expectMemo(server, first, '뒤로 가기');

  await row(page, second).click();
  await memoField(page).fill('다음 학생');
  // A dispatched click moves no focus, like a tap on a phone.
  await button(page, `Next student: ${third}`).dispatchEvent('click');
  await expect(page.getByRole('heading')).toHaveText(third);
  await expect(memoField(page)).toHaveValue('');
  await button(page, 'Done').click();
  await expect(page.getByTestId('left-memo-status')).toHaveText(`${second} · Saved`);
  await expectMemo(server, second, '다음 학생');

  await memoField(page).fill('전화가 왔');
  await setVisibility(page, 'hidden');
  await expectMemo(server, third, '전화가 왔');
  await setVisibility(page, 'visible');
  await memoField(page).fill('');
  await button(page, `Next student: ${fourth}`).click();
  await expectMemo(server, third, '');

  await memoField(page).fill('마지막 글');
  const keyboard = await page.context().newCDPSession(page);
  await keyboard.send('Input.imeSetComposition', {
    text: '자',
    selectionStart: 1,
    selectionEnd: 1,
  });
  const disk = await page.context().storageState();
  expect(JSON.stringify(disk)).not.toContain('outbox:');
  await loseSignal(page);
  const relaunched = await page
    .context()
    .browser()
    .newPage({ storageState: disk, baseURL: server.url });
  await relaunched.goto('/');
  await expectMemo(server, fourth, '마지막 글자');
  await relaunched.close();
});

test("a refetch leaves Hangul in mid-composition alone, and keeps the other writer's text", async ({
  page,
  server,
}) => {
  await openJoyRoster(page, server);
  await row(page, HAEUN).click();
  await memoField(page).click();
  const keyboard = await page.context().newCDPSession(page);
  const compose = (text) =>
    keyboard.send('Input.imeSetComposition', { text, selectionStart: 1, selectionEnd: 1 });
  const commit = (text) => keyboard.send('Input.insertText', { text });
  for (const step of ['ㅎ', '하']) await compose(step);

  await writeAs(server, MINISTER, HAEUN, THIS_WEEK, {
    attendance: 'present',
    memo: 'Phoned the family',
  });
  await page.clock.setSystemTime(Date.now() + 20_000);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(button(page, `${HAEUN}: Present`)).toBeVisible();

  await compose('할');
  await commit('할');
  for (const step of ['ㅁ', '머']) await compose(step);
  await commit('머');
  await compose('니');
  await expect(memoField(page)).toHaveValue('할머니');
  await page.getByRole('heading').click();
  await expectMemo(server, HAEUN, '할머니');

  const replaced = page.getByTestId('other-text');
  await expect(replaced).toContainText('이은혜');
  await expect(replaced).toContainText('Phoned the family');
  await expect(button(page, 'Hide')).toHaveCount(0);
  await button(page, 'Add to the memo').click();
  await expect(replaced).toHaveCount(0);
  await expect
    .poll(() => recordOf(server, HAEUN))
    .toMatchObject({
      memo: '할머니\nPhoned the family',
      replacedMemos: [],
      memoWriterNames: ['박지영', '이은혜'],
    });
});

test('text over the limit is kept whole as a draft until it is shortened', async ({
  page,
  server,
}) => {
  await openJoyRoster(page, server);
  await row(page, HAEUN).click();
  const atLimit = '🙏'.repeat(2000);
  await writeMemo(page, `${atLimit}아멘`);
  await expect(shown(page, '2 over the limit · 2,002 / 2,000')).toBeVisible();

  await page.goto('/');
  await page.getByRole('button', { name: '1 change not saved' }).click();
  await expect(shown(page, 'This is too long')).toBeVisible();
  await button(page, 'Edit').click();
  await expect(memoField(page)).toHaveValue(`${atLimit}아멘`);
  await writeMemo(page, atLimit);
  await expect(memoStatus(page)).toHaveText('Saved');
  await expectMemo(server, HAEUN, atLimit);
});

test("with the keyboard up, last week's memo and the whole field stay in view", async ({
  page,
  server,
}) => {
  await writeAs(server, MINISTER, HAEUN, LAST_WEEK, { memo: '긴 메모 '.repeat(400) });
  await openJoyRoster(page, server);
  await row(page, HAEUN).click();
  await expect(lastWeekMemo(page)).toContainText('긴 메모');

  await memoField(page).fill('줄\n'.repeat(30));
  await page.setViewportSize({ width: 320, height: 300 });
  await expect(lastWeekMemo(page)).toBeInViewport({ ratio: 1 });
  await expect(memoField(page)).toBeInViewport({ ratio: 1 });
  await expect(memoField(page)).toBeFocused();
  await button(page, 'Done').click();
  await expect(memoStatus(page)).toHaveText('Saved');
});
