import { expect } from '@playwright/test';
import { button, loseSignal, openAs, shown, TEACHER } from '../phone';
import { assignJoyClass, HAEUN, memoField, memoStatus, row, toggle } from '../records';
import { rowTitled, tab } from './steps';

export async function teach(
  page,
  server,
  { common, home, records, briefings, settings, student, sync, memo },
  stop,
) {
  const { students } = await assignJoyClass(server);
  await openAs(page, server, TEACHER);
  await stop('home', page.getByRole('img', { name: common.unread }).first());
  await page.getByRole('button', { name: home.continue }).click();
  for (const index of [0, 1, 1, 2]) await toggle(page, students[index].name).tap();
  await stop('roster', row(page, HAEUN));
  await button(page, records.memos.link).click();
  await button(page, records.week.previous).click();
  await stop('week-memos', row(page, HAEUN));
  await button(page, common.back).click();
  await row(page, HAEUN).click();
  await memoField(page).fill(memo);
  await button(page, student.done).click();
  await expect(memoStatus(page)).toHaveText(student.memoStatus.saved);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await stop('student', memoField(page));
  await button(page, student.sendBriefing).click();
  await stop('compose', button(page, briefings.compose.send));
  await button(page, common.back).click();
  await tab(page, student.cumulativeTab);
  await stop('cumulative', page.getByTestId('timeline-entry').first());
  await tab(page, student.thisWeekTab);
  await memoField(page).fill('가'.repeat(2001));
  await button(page, student.done).click();
  await rowTitled(page, sync.notSaved.banner_one.replace('{{count}}', 1)).click();
  await stop('not-saved', button(page, sync.notSaved.edit));
  await button(page, sync.notSaved.discard).click();
  await stop('dialog', page.getByRole('dialog'));
  await button(page.getByRole('dialog'), sync.notSaved.discard).click();

  await page.goto('/department');
  await stop('department', rowTitled(page, '소망반'));
  await tab(page, common.tabs.settings);
  await stop('settings', shown(page, settings.language));
  await tab(page, common.tabs.department);
  await loseSignal(page);
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
  await rowTitled(page, '소망반').click();
  await stop('read-only-offline', shown(page, common.offlineBanner));
}
