import { DEMO } from '../backend/src/cli/demo-data';
import {
  button,
  loseSignal,
  MINISTER,
  openAs,
  regainSignal,
  shown,
  storedText,
  TEACHER,
  YOUTH_MINISTER,
} from './support/phone';
import { continueRecording, rosterOf, toggle } from './support/records';
import { answer, back, joinByApi, listRow, openTab } from './support/screens';
import { createAccount, enterPin, field, heading, joinClass, NEWCOMER } from './support/sign-up';
import { expect, test } from './support/test';

const radio = (page, name) => page.getByRole('radio', { name });

test('the name, reminder and language are saved, and only the language changes offline', async ({
  page,
  server,
}) => {
  const teacher = await openAs(page, server, TEACHER, '/settings');
  const saved = () => teacher.call('getMe');
  await expect(shown(page, /sends no push alerts/)).toBeVisible();
  await expect(listRow(page, 'Admin')).toHaveCount(0);
  await listRow(page, '박지영').click();
  await field(page, 'Name').fill('  박지영  집사 ');
  await button(page, 'Save').click();
  await expect(listRow(page, '박지영 집사')).toBeVisible();

  const reminder = page.getByRole('checkbox');
  await reminder.click();
  await expect(reminder).not.toBeChecked();
  await expect.poll(saved).toMatchObject({ displayName: '박지영 집사', remindersOn: false });

  await loseSignal(page);
  await reminder.click();
  await expect(shown(page, 'Needs connection')).toBeVisible();
  await expect(reminder).not.toBeChecked();
  await radio(page, '한국어').click();
  await expect(page.getByRole('heading', { name: '설정' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: '설정' })).toBeVisible();
  await regainSignal(page);
  await expect.poll(saved).toMatchObject({ locale: 'ko', localeChosen: true });
  await radio(page, 'English').click();
  await expect.poll(saved).toMatchObject({ locale: 'en' });
});

test('a newcomer corrects her class, email and password, and in the end erases her account', async ({
  page,
  server,
}) => {
  await createAccount(page, { email: 'mistyped@example.org' });
  await enterPin(page);
  await joinClass(page, '사랑반');
  await openTab(page, 'Settings');
  await listRow(page, 'My class').click();
  await radio(page, '기쁨반').click();
  await button(page, 'Change class').click();
  await expect(heading(page, '기쁨반')).toBeVisible();
  await continueRecording(page);
  await toggle(page, '김하은').click();
  await back(page);

  await openTab(page, 'Settings');
  await listRow(page, 'Change email').click();
  for (const [email, password, problem] of [
    [NEWCOMER.email, 'a guess', 'That is not your current password.'],
    [TEACHER, NEWCOMER.password, 'Another account has this email.'],
    [NEWCOMER.email, NEWCOMER.password],
  ]) {
    await field(page, 'Email').fill(email);
    await field(page, 'Current password').fill(password);
    await button(page, 'Save').click();
    if (problem) await expect(page.getByRole('alert')).toHaveText(problem);
  }
  await expect(listRow(page, 'Change email')).toContainText(NEWCOMER.email);

  await listRow(page, 'Change password').click();
  await field(page, 'Current password').fill(NEWCOMER.password);
  await field(page, 'New password').fill('another-password');
  await button(page, 'Save').click();
  await expect(shown(page, 'Password changed')).toBeVisible();
  await page.reload();
  await listRow(page, 'My class').click();
  await expect(shown(page, /your minister changes your class/)).toBeVisible();
  await back(page);

  await listRow(page, 'Erase my account').click();
  await field(page, 'Current password').fill('another-password');
  await button(page, 'Erase my account').click();
  await expect(page.getByRole('dialog')).toContainText('backups hold your name and email');
  await answer(page, 'Erase for good');
  await expect(page).toHaveURL(/welcome/);
  await expect.poll(() => storedText(page)).not.toMatch(/한미경|김하은|new@example/);
  await expect(server.as(NEWCOMER.email, 'another-password')).rejects.toThrow('wrong_credentials');
});

test('a teacher sees a pending join, switches department and leaves; a last minister cannot', async ({
  page,
  newPhone,
  server,
}) => {
  const youthMinister = await server.as(YOUTH_MINISTER);
  const removed = await joinByApi(server, 'Removed', 'removed@example.org', DEMO.youthPin);
  await youthMinister.call('endMembership', { params: { id: removed.id } });
  const teacher = await openAs(page, server, TEACHER, '/settings');
  await button(page, 'Join another department').click();
  await expect(page).toHaveURL(/\/pin/);
  await page.goBack();

  const { joinTicket } = await teacher.call('verifyPin', { body: { pin: DEMO.youthPin } });
  const { id } = await teacher.call('join', { body: { joinTicket, classId: null } });
  await page.reload();
  await expect(radio(page, '중고등부')).toContainText('Waiting for approval');
  await radio(page, '중고등부').click();
  await expect(button(page, 'Withdraw request')).toBeVisible();
  await button(page, 'Back').click();
  await youthMinister.call('approveMembership', { params: { id }, body: { status: 'active' } });
  await openTab(page, 'Home');
  await openTab(page, 'Settings');
  await radio(page, '중고등부').click();
  await expect(shown(page, 'You have no class yet')).toBeVisible();
  await expect.poll(() => storedText(page)).toContain('남태윤');

  await openTab(page, 'Settings');
  await listRow(page, 'Leave this department').click();
  await expect(page.getByRole('dialog')).toContainText('briefing drafts');
  // The signal goes just after the server's yes.
  await page.route('**/api/me', (route) => route.abort('internetdisconnected'));
  await answer(page, 'Leave');
  await expect(radio(page, '중고등부')).toHaveCount(0);
  await expect(radio(page, '초등부')).toBeChecked();
  await expect.poll(() => storedText(page)).not.toContain('남태윤');

  const minister = await newPhone();
  await openAs(minister, server, MINISTER, '/settings');
  await listRow(minister, 'Leave this department').click();
  await answer(minister, 'Leave');
  await expect(shown(minister, /last minister cannot leave/)).toBeVisible();
});

test('signing out with unsent writes can be cancelled, discard them or keep them', async ({
  page,
  server,
}) => {
  const attendanceOf = async (name) =>
    (await rosterOf(server, '소망반')).students.find((student) => student.name === name).record
      .attendance;
  async function markOffline(name) {
    await openAs(page, server, TEACHER);
    await continueRecording(page);
    await loseSignal(page);
    await toggle(page, name).click();
    await back(page);
    await openTab(page, 'Settings');
    await listRow(page, 'Sign out').click();
    await expect(shown(page, '1 change has not been sent')).toBeVisible();
  }
  async function signOut(choice) {
    await answer(page, choice);
    await expect(page).toHaveURL(/welcome/);
    await expect.poll(() => storedText(page)).not.toContain('강수아');
    await regainSignal(page);
  }

  await markOffline('오하준');
  await answer(page, 'Cancel');
  await listRow(page, 'Sign out').click();
  await signOut('Discard them and sign out');

  await markOffline('윤채원');
  await signOut('Keep them and sign out');
  expect(await attendanceOf('윤채원')).toBe('unrecorded');

  await openAs(page, server, TEACHER);
  await expect.poll(() => attendanceOf('윤채원')).toBe('present');
  expect(await attendanceOf('오하준')).toBe('unrecorded');
});
