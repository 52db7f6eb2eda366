import { openAs, shown, SUBSTITUTE, TEACHER } from './support/phone';
import { rosterOf, toggle } from './support/records';
import { back, listRow, openTab } from './support/screens';
import { expect, test } from './support/test';

test('check 11: a substitute can edit the class, and another teacher can only read it', async ({
  page,
  newPhone,
  server,
}) => {
  await openAs(page, server, SUBSTITUTE);
  await openTab(page, 'Department');
  await expect(listRow(page, '소망반')).toContainText('박지영');
  await expect(listRow(page, '소망반')).toContainText('5 unrecorded · 86%');
  await listRow(page, '소망반').click();
  await toggle(page, '오하준').click();
  await expect(toggle(page, '오하준')).toHaveAccessibleName('오하준: Present');
  await expect
    .poll(async () => (await rosterOf(server, '소망반')).students)
    .toContainEqual(
      expect.objectContaining({
        name: '오하준',
        record: expect.objectContaining({ attendance: 'present' }),
      }),
    );
  await back(page);
  await expect(listRow(page, '소망반')).toContainText('4 unrecorded · 88%');

  const colleague = await newPhone();
  await openAs(colleague, server, TEACHER);
  await openTab(colleague, 'Department');
  await expect(listRow(colleague, '사랑반')).toContainText('Read only');
  await listRow(colleague, '사랑반').click();
  await expect(toggle(colleague, '권다온')).toBeDisabled();
  await expect(shown(colleague, /^Read only\. /)).toBeVisible();
});
