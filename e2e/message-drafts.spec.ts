import {
  button,
  loseSignal,
  openAs,
  regainSignal,
  shown,
  storedText,
  TEACHER,
} from './support/phone';
import { continueRecording, row, waitForOfflineCopy } from './support/records';
import { answer, back, listRow } from './support/screens';
import { field, loseNextReply } from './support/sign-up';
import { expect, test } from './support/test';

const TEXT = '지하에서 쓴 브리핑';

test('an unsent briefing or comment outlives leaving and a restart, and still arrives once', async ({
  page,
  server,
}) => {
  page.on('dialog', (leaving) => leaving.accept());
  const body = field(page, 'What should your minister know?');
  const teacher = await openAs(page, server, TEACHER);
  await waitForOfflineCopy(page);
  await loseSignal(page);
  await continueRecording(page);
  await row(page, '강수아').click();
  await button(page, 'Send briefing').click();
  await body.fill(TEXT);
  await page.getByRole('radio', { name: 'Urgent' }).click();
  await back(page);
  await answer(page, 'Keep the draft');

  await expect(shown(page, /will sync/)).toHaveCount(0);
  await regainSignal(page);
  await page.goto('/');
  await expect(listRow(page, '강수아')).toContainText(`${TEXT}UrgentBriefing · Not sent`);
  await listRow(page, '강수아').click();
  await expect(body).toHaveValue(TEXT);
  await loseNextReply(page, '/briefings');
  await button(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText(/not sent/i);
  await page.goto('/');
  await expect.poll(() => storedText(page)).not.toContain(TEXT);
  const { briefings } = await teacher.call('listBriefings');
  expect(briefings.filter((briefing) => briefing.body === TEXT)).toMatchObject([
    { priority: 'urgent' },
  ]);
  await expect(shown(page, 'Drafts')).toHaveCount(0);

  await page.goto('/briefings');
  await listRow(page, '강수아').click();
  await field(page, 'Comment').fill('덧붙일 말');
  await page.reload();
  await expect(field(page, 'Comment')).toHaveValue('덧붙일 말');
  await back(page);
  await answer(page, 'Discard and leave');
  await expect.poll(() => storedText(page)).not.toContain('덧붙일 말');
});
