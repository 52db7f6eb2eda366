import { addWeeks } from '@ministry-records/core';
import { button, MINISTER, openAs, shown, TEACHER } from './support/phone';
import {
  assignJoyClass,
  HAEUN,
  lastWeekMemo,
  memoField,
  memoStatus,
  openJoyRoster,
  recordOf,
  rosterOf,
  row,
  writeAs,
  writeMemo,
} from './support/records';
import { answer, back, openTab } from './support/screens';
import { LAST_WEEK, THIS_WEEK } from './support/server';
import { expect, test } from './support/test';

test('an emptied memo names who emptied it, and one tap puts it back', async ({ page, server }) => {
  await openJoyRoster(page, server);
  await row(page, HAEUN).click();
  await expect(button(page, 'Earlier versions')).toHaveCount(0);
  for (const text of ['Too private', 'Visited, better now', '']) {
    await writeMemo(page, text);
    await expect.poll(async () => (await recordOf(server, HAEUN)).memo).toBe(text);
  }
  await expect(page.getByTestId('memo-author')).toHaveText('Emptied by 박지영');

  await button(page, 'Earlier versions').click();
  const versions = page.getByTestId('memo-version');
  await expect(versions).toContainText(['Visited, better now', 'Too private']);
  await button(versions.last(), 'Delete').click();
  await answer(page, 'Delete');
  await expect(versions).toHaveCount(1);
  await button(versions, 'Put back').click();
  await expect(memoField(page)).toHaveValue('Visited, better now');
  await expect(memoStatus(page)).toHaveText('Saved');
  await expect(page.getByTestId('memo-author')).toHaveText('By 박지영');
  expect((await recordOf(server, HAEUN)).memo).toBe('Visited, better now');
});

test("text that lost a collision shows wherever its week's memo does", async ({ page, server }) => {
  await assignJoyClass(server);
  await writeAs(server, TEACHER, HAEUN, LAST_WEEK, {
    memo: '긴 메모 '.repeat(100),
    seenMemoUpdatedAt: null,
  });
  await page.setViewportSize({ width: 320, height: 568 });
  await openAs(page, server, TEACHER, `/class/${(await rosterOf(server)).classId}`);
  await expect(row(page, HAEUN)).toContainText('Two memos');

  await row(page, HAEUN).click();
  await expect(lastWeekMemo(page)).toContainText('긴 메모');
  await expect(page.getByTestId('other-text')).toContainText('Grandma in hospital');
  const bothTexts = /긴 메모.*이은혜 also wrote.*Grandma in hospital/;
  await openTab(page, 'Cumulative');
  await expect(page.getByTestId('timeline-entry').first()).toHaveText(bothTexts);
  await back(page);
  await button(page, 'Memos').click();
  await button(page, 'Read Jan 3’s memos').click();
  await expect(row(page, HAEUN)).toHaveText(bothTexts);
});

test("an archived child's timeline opens from a link, and a week opens in her class of then", async ({
  page,
  server,
}) => {
  const minister = await server.as(MINISTER);
  const { id } = (await rosterOf(server)).students.find(({ name }) => name === HAEUN);
  const { classId } = await rosterOf(server, '사랑반');
  const update = (body) => minister.call('updateStudent', { params: { id }, body });
  await update({ classId, fromWeek: LAST_WEEK });
  await update({ archived: true });
  await openAs(page, server, MINISTER, `/student/${id}?tab=timeline`);

  const entries = page.getByTestId('timeline-entry');
  await expect(entries).toHaveCount(3);
  await entries.last().getByRole('link').dblclick();
  await expect(memoField(page)).toHaveValue('찬양팀에 들어가고 싶어 해요.');
  expect(page.url()).toContain(addWeeks(THIS_WEEK, -3));
  await expect(shown(page, 'Born 2018 · 기쁨반')).toBeVisible();
  await expect(lastWeekMemo(page)).toHaveCount(0);
  await back(page);
  await expect(entries.filter({ visible: true })).toHaveCount(3);
});
