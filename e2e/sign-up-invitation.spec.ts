import { DEMO } from '../backend/src/cli/demo-data';
import { addAnyChurch } from '../backend/test/support/churches';
import {
  button,
  comeToForeground,
  MINISTER,
  openAs,
  shown,
  storedText,
  SUBSTITUTE,
  TEACHER,
} from './support/phone';
import { answer, back, CLIPBOARD, joinByApi, listRow, openTab } from './support/screens';
import {
  createAccount,
  enterPin,
  expectHome,
  field,
  fillNewAccount,
  heading,
  joinClass,
  loseNextReply,
  NEWCOMER,
} from './support/sign-up';
import { expect, test } from './support/test';

async function forMember(page, name, action) {
  await listRow(page, name).click();
  await button(page, action).click();
}

/** This browser has no share sheet, so the message goes to the clipboard. */
async function send(page, label) {
  await button(page, label).click();
  await expect(shown(page, /^Copied/)).toBeVisible();
  const message = await page.evaluate(() => navigator.clipboard.readText());
  return { message, link: message.match(/^http\S+$/m)[0] };
}

test('with two churches, one message takes a teacher to Home, and her minister resets her password', async ({
  page,
  newPhone,
  server,
}) => {
  await addAnyChurch(server.context(), { name: '새빛교회', timezone: 'Asia/Seoul' });
  const minister = await newPhone(CLIPBOARD);
  const { membership } = await openAs(minister, server, MINISTER, '/admin/pin');
  const regenerate = async () => {
    await button(minister, 'Regenerate PIN').click();
    await answer(minister, 'Regenerate PIN');
  };
  await loseNextReply(minister, '/departments/*/pin');
  await regenerate();
  await expect(minister.getByRole('alert')).toContainText('the PIN may have changed already');
  await regenerate();
  await expect(minister.getByRole('img', { name: /QR code/ })).toBeVisible();
  const invitation = await send(minister, 'Send the invitation');
  expect(invitation.message).toContain('새빛교회 (1) 초등부');
  expect(invitation.link).toContain(`${server.url}/join/${membership.churchId}?key=`);
  const pin = invitation.message.match(/PIN (\d{4})/)[1];
  expect(await storedText(minister)).not.toMatch(new RegExp(`"${pin}\\\\?"`));

  await page.goto(invitation.link);
  await expect(shown(page, 'You are invited to 새빛교회 (1) 초등부')).toBeVisible();
  await expect(field(page, 'Password')).toBeHidden();
  await createAccount(page, {}, '/');
  await expect(button(page, '새빛교회 (1). Change church')).toBeVisible();
  await enterPin(page, pin);
  await joinClass(page);
  await expectHome(page);
  await page.goto(invitation.link);
  await expectHome(page);

  await minister.goto('/');
  await expect(minister.getByTestId('new-joins')).toContainText('한미경 (기쁨반)');
  await button(minister, 'See members').click();
  await forMember(minister, NEWCOMER.name, 'Reset password');
  await expect(shown(minister, /can set a new password and sign in as this teacher/)).toBeVisible();
  await button(minister, 'Make the code').click();
  const reset = await send(minister, 'Send the code');

  const newer = await newPhone();
  await newer.goto(reset.link);
  await field(newer, 'Email').fill(reset.message.match(/Email: (.+)/)[1]);
  await field(newer, 'Reset code').fill(reset.message.match(/Reset code: (.+)/)[1]);
  await field(newer, 'New password').fill('remembered-this-time');
  await button(newer, 'Reset and sign in').click();
  await expect(heading(newer, '기쁨반')).toBeVisible();

  await back(minister);
  await back(minister);
  await button(minister.getByTestId('new-joins'), 'OK').click();
  await expect(minister.getByTestId('new-joins')).toBeHidden();
  const { call } = await server.as(MINISTER);
  const details = () => call('getDepartment', { params: { id: membership.departmentId } });
  await expect.poll(details).toMatchObject({ newJoins: [] });
});

test('a minister removes, approves and declines members, sees who went, and invites a colleague', async ({
  newPhone,
  server,
}) => {
  const page = await newPhone(CLIPBOARD);
  await openAs(page, server, MINISTER, '/admin/members');
  await expect(shown(page, /Teacher · 사랑반 · Substitute in \S+ · Joined/)).toBeVisible();
  await forMember(page, '최성훈', 'Remove');
  await answer(page, 'Cancel');
  expect((await server.as(SUBSTITUTE)).me.memberships).toHaveLength(1);
  await button(page, 'Remove').click();
  await answer(page, 'Remove');
  await expect(shown(page, '최성훈')).toHaveCount(0);
  await openTab(page, 'Former');
  await expect(shown(page, '사랑반 · Substitute in 소망반')).toBeVisible();
  await expect(shown(page, /^Joined .+ · Removed Jan 10$/)).toBeVisible();

  await joinByApi(server, '한미경', 'known@example.org');
  await joinByApi(server, 'Stranger', 'stranger@example.org');
  await page.goto('/');
  await listRow(page, '2 joins await your approval').click();
  await forMember(page, '한미경', 'Approve');
  await expect(listRow(page, '한미경')).toContainText('Joined');
  await listRow(page, '박지영').click();
  await page.getByRole('radio', { name: '기쁨반' }).click();
  await expect(listRow(page, '박지영')).toContainText('Teacher · 기쁨반 · Joined');
  await forMember(page, 'Stranger', 'Decline');
  await answer(page, 'Decline');
  await expect(shown(page, 'Stranger')).toHaveCount(0);

  await listRow(page, 'Invite another minister').click();
  await expect(shown(page, /read every memo and briefing/)).toBeVisible();
  await button(page, 'Make the invite').click();
  const { message, link } = await send(page, 'Send the code');
  const colleague = await newPhone();
  await colleague.goto(link);
  await fillNewAccount(colleague);
  await field(colleague, 'Invite code').fill(message.match(/Enter (\w{8}) within/)[1]);
  await button(colleague, 'Continue').click();
  await expect(listRow(colleague, '2 open briefings')).toBeVisible();
  await listRow(colleague, 'Admin').click();
  await expect(listRow(colleague, 'Department PIN')).toContainText('New joins need your approval');
  await listRow(colleague, 'Department PIN').click();
  await expect(shown(colleague, /still knows this PIN/)).toBeVisible();
});

test('a teacher whose department is archived is told so, and its PIN never locks her out', async ({
  page,
  server,
}) => {
  await openAs(page, server, TEACHER);
  const { call, membership } = await server.as(MINISTER);
  const archive = async (archived) => {
    await call('updateDepartment', { params: { id: membership.departmentId }, body: { archived } });
    await comeToForeground(page);
  };
  await archive(true);
  await expect(page.getByRole('alert')).toContainText('초등부 has been archived');
  await page.reload();
  const dismissed = page.waitForResponse('**/dismiss');
  await button(page, 'OK').click();
  await dismissed;
  await page.reload();
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await enterPin(page, DEMO.pin);
    await expect(page.getByRole('alert')).toHaveText(/^That PIN is right, but/);
  }
  await archive(false);
  await expectHome(page);
});
