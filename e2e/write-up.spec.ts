import { byShownName, shownName } from '@ministry-records/core';
import {
  button,
  comeToForeground,
  loseSignal,
  MINISTER,
  openAs,
  regainSignal,
  shown,
  storedText,
  TEACHER,
} from './support/phone';
import {
  assignJoyClass,
  HAEUN,
  lastWeekMemo,
  memoField,
  memoStatus,
  openJoyRoster,
  rosterOf,
  row,
  shownWeek,
  writeAs,
  writeMemo,
} from './support/records';
import { back, listRow, tapsOf } from './support/screens';
import { LAST_WEEK, THIS_WEEK, WEDNESDAY } from './support/server';
import { expect, test } from './support/test';

const CO_TEACHER = 'co-teacher@example.org';
const otherTexts = (page) => page.getByTestId('other-text');

test('eight memos take eight taps, and a syllable being composed stays with its child', async ({
  page,
  server,
}) => {
  const { classId, students } = await rosterOf(server, '소망반');
  // The server orders namesakes by id.
  students.sort(byShownName);
  await openAs(page, server, TEACHER, `/class/${classId}`);
  await row(page, students[0].name).click();
  await memoField(page).click();
  await page.setViewportSize({ width: 390, height: 480 });
  const keyboard = await page.context().newCDPSession(page);

  const taps = await tapsOf(page, async () => {
    for (let index = 0; index < 8; index += 1) {
      await keyboard.send('Input.insertText', { text: `메모 ${index}` });
      await keyboard.send('Input.imeSetComposition', {
        text: '번',
        selectionStart: 1,
        selectionEnd: 1,
      });
      await listRow(page, 'Next student').tap();
      await expect(page.getByRole('heading')).toHaveText(shownName(students[index + 1]));
      await expect(memoField(page)).toBeFocused();
      await memoField(page).selectText();
    }
  });
  expect(taps).toBe(8);
  await expect(lastWeekMemo(page)).toContainText('수요일이 생일이에요.');
  await expect(lastWeekMemo(page)).toBeInViewport({ ratio: 1 });
  await expect
    .poll(async () =>
      (await rosterOf(server, '소망반')).students
        .sort(byShownName)
        .slice(0, 9)
        .map(({ record }) => record.memo),
    )
    .toEqual([...Array.from({ length: 8 }, (_, index) => `메모 ${index}번`), '']);
});

test('between two teachers, only standing text shows, and each can have hers back', async ({
  page,
  newPhone,
  server,
}) => {
  const { classId } = await rosterOf(server, '소망반');
  const colleague = await newPhone();
  await openAs(page, server, TEACHER, `/class/${classId}`);
  await openAs(colleague, server, CO_TEACHER, `/class/${classId}`);
  const stored = async (name) =>
    (await rosterOf(server, '소망반')).students.find((one) => one.name === name).record;
  const versions = (phone) => phone.getByTestId('memo-version');

  async function about(name, story) {
    for (const phone of [page, colleague]) await row(phone, name).click();
    await story();
    for (const phone of [page, colleague]) await back(phone);
  }
  async function save(phone, text) {
    await writeMemo(phone, text);
    await expect(memoStatus(phone)).toHaveText('Saved');
  }
  async function reconnect() {
    await regainSignal(page);
    await comeToForeground(page);
    await expect.poll(() => storedText(page)).not.toContain('outbox:');
    await comeToForeground(colleague);
  }

  await about('강수아', async () => {
    await loseSignal(page);
    for (const text of ['Meant for another child', '']) await writeMemo(page, text);
    await button(page, 'Earlier versions').click();
    await expect(versions(page)).toContainText(['Meant for another child']);
    await save(colleague, 'Played the piano');
    await reconnect();
    expect(await stored('강수아')).toMatchObject({ memo: 'Played the piano', replacedMemos: [] });
  });

  await about('배예린', async () => {
    await loseSignal(page);
    await writeMemo(page, 'Her father is ill');
    await save(colleague, 'No snack');
    await writeMemo(page, 'Her grandfather is ill');
    await reconnect();
    await expect(memoField(colleague)).toHaveValue('Her grandfather is ill');
    for (const phone of [page, colleague])
      await expect(otherTexts(phone)).toHaveText([/최민호 also wroteNo snack/]);
  });

  await about('서지호', async () => {
    await memoField(colleague).click();
    await save(page, 'I will call on Wednesday');
    await comeToForeground(colleague);
    await expect(memoField(colleague)).toHaveValue('I will call on Wednesday');
    await save(colleague, 'I will call on Wednesday. No snack');
    await comeToForeground(page);
    await expect(page.getByTestId('memo-author')).toHaveText('By 박지영, 최민호');

    await save(page, '');
    await button(page, 'Earlier versions').click();
    await button(versions(page).filter({ hasText: 'No snack' }), 'Put back').click();
    await expect
      .poll(() => stored('서지호'))
      .toMatchObject({ memo: 'I will call on Wednesday. No snack' });
  });
});

test('a long earlier memo is whole, and says that there is more when the keyboard is up', async ({
  newPhone,
  server,
}, info) => {
  const { classId } = await assignJoyClass(server);
  const memo = `${'할머니께서 입원하셔서 걱정이 많다고 했어요. '.repeat(90).slice(0, 1985)}\n다음 주에 꼭 물어보기.`;
  await writeAs(server, TEACHER, HAEUN, LAST_WEEK, { memo, seenMemoUpdatedAt: null });
  const page = await newPhone({ viewport: { width: 320, height: 640 }, locale: 'ko' });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await openAs(page, server, TEACHER, `/class/${classId}`);
  await row(page, HAEUN).click();
  const isWhole = () =>
    lastWeekMemo(page)
      .getByText('꼭 물어보기')
      .first()
      .evaluate((text) => text.scrollHeight <= text.clientHeight);
  const picture = (name) =>
    page.screenshot({ path: `${info.project.outputDir}/screens/long-memo/${name}.png` });

  expect(await isWhole()).toBe(true);
  await otherTexts(page).scrollIntoViewIfNeeded();
  await picture('end');

  await memoField(page).click();
  await page.setViewportSize({ width: 320, height: 340 });
  await expect(button(page, '더 보기')).toBeInViewport({ ratio: 0.8 });
  await expect(memoField(page)).toBeInViewport({ ratio: 0.9 });
  await picture('keyboard');
  await button(page, '더 보기').click();
  await expect.poll(isWhole).toBe(true);
});

test('a double tap on a name does nothing on her page, and a curved scroll turns no week', async ({
  newPhone,
  server,
}) => {
  const page = await newPhone({ isMobile: true });
  await openJoyRoster(page, server);
  await expect(page.getByTestId('second-tap-guard')).toHaveCount(0);
  const touch = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    touch.send('Input.dispatchTouchEvent', { type, touchPoints });
  await send('touchStart', { x: 100, y: 600 });
  for (const [x, y] of [
    [115, 598],
    [130, 592],
    [150, 540],
    [170, 460],
    [180, 380],
  ])
    await send('touchMove', { x, y });
  await send('touchEnd');
  await expect(shownWeek(page)).toContainText('Jan 10');
  const fingers = (apart) => [-1, 1].map((side, id) => ({ id, x: 150, y: 400 + side * apart }));
  await send('touchStart', ...fingers(60));
  for (let apart = 70; apart <= 200; apart += 10) await send('touchMove', ...fingers(apart));
  await send('touchEnd');
  await expect.poll(() => page.evaluate(() => visualViewport.scale)).toBeGreaterThan(1.2);
  await touch.send('Emulation.resetPageScaleFactor');

  const underSecondTap = await row(page, '박서준').evaluate(async (link) => {
    link.click();
    let number;
    while (!(number = document.querySelector('[data-testid=guardian-note] [role=link]')))
      await new Promise(requestAnimationFrame);
    const { x, y } = number.getBoundingClientRect();
    return document.elementFromPoint(x + 20, y + 20).dataset.testid;
  });
  expect(underSecondTap).toBe('second-tap-guard');
});

test('on a weekday, last Sunday’s memos include those filed under the coming one', async ({
  page,
  server,
}) => {
  server.setTime(WEDNESDAY);
  await writeAs(server, MINISTER, HAEUN, THIS_WEEK, { memo: 'On the day' });
  await writeAs(server, MINISTER, HAEUN, '2027-01-17', { memo: 'Written up on Tuesday' });
  await openAs(page, server, MINISTER, `/memos?week=${THIS_WEEK}`);
  await expect(row(page, HAEUN)).toContainText(['On the day', 'Written up on Tuesday']);
  await expect(shown(page, '기쁨반 · For the coming Sunday, Jan 17')).toBeVisible();
});
