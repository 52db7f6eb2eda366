import { DEMO } from '../../../backend/src/cli/demo-data';
import { button, MINISTER, openAs, shown, SUBSTITUTE } from '../phone';
import { JOY_CLASS } from '../records';
import { enterPin, field, NEWCOMER } from '../sign-up';
import { rowTitled } from './steps';

export async function signUp(page, server, allWords, stop) {
  const { signUp: words, common, settings } = allWords;
  const minister = await server.as(MINISTER);
  const { members } = await minister.call('listMembers', {
    params: { id: minister.membership.departmentId },
  });
  // A removal guards the PIN, which brings up the waiting screen.
  await minister.call('endMembership', {
    params: { id: members.find(({ email }) => email === SUBSTITUTE).id },
  });

  await page.goto(`/join/${minister.membership.churchId}`);
  await stop('welcome', shown(page, /새빛교회/));
  await button(page, words.welcome.signIn).click();
  await stop('sign-in', button(page, words.welcome.forgot));
  await button(page, words.welcome.forgot).click();
  await stop('reset-password', button(page, words.reset.action));
  await button(page, common.back).click();
  await button(page, words.create.title).click();
  await field(page, words.fields.name).fill(NEWCOMER.name);
  await field(page, words.fields.email).fill(NEWCOMER.email);
  await field(page, words.fields.password).fill(NEWCOMER.password);
  await stop('create-account', button(page, words.create.title));
  await button(page, words.create.title).click();
  await button(page, words.pin.haveInvite).click();
  await stop('invite', button(page, words.invite.action));
  await button(page, common.back).click();
  await enterPin(page, DEMO.pin.slice(0, 2));
  await stop('pin', button(page, '0'));
  await enterPin(page, DEMO.pin.slice(2));
  await page.getByRole('radio', { name: JOY_CLASS }).click();
  const join = button(page, words.pick.join.replace('{{name}}', JOY_CLASS));
  await stop('pick', join);
  await join.click();
  await stop('waiting', button(page, words.waiting.withdraw));

  const { membership } = await server.as(NEWCOMER.email, NEWCOMER.password);
  await minister.call('endMembership', { params: { id: membership.id } });
  await stop('declined', button(page, common.gotIt));
  await button(page, settings.account).click();
  await stop('account', rowTitled(page, settings.erase.title));
  for (const name of ['email', 'password', 'erase']) {
    await rowTitled(page, settings[name].title).click();
    await stop(`account-${name}`, field(page, words.fields.currentPassword));
    await button(page, common.back).click();
  }
  await admitMembers(page, server, allWords, stop);
}

/** The minister's side of joining. */
async function admitMembers(page, server, { common, members }, stop) {
  await openAs(page, server, MINISTER, '/admin/members');
  await stop('admin-members', shown(page, MINISTER));
  await rowTitled(page, '박지영').click();
  await stop('admin-member', page.getByRole('radio').first());
  await button(page, members.list.resetCode).click();
  await stop('reset-code-question', button(page, members.resetCode.confirm));
  await button(page, members.resetCode.confirm).click();
  await stop('reset-code', button(page, members.share.code));
  await button(page, common.back).click();
  await page.getByRole('tab', { name: members.list.former }).click();
  await stop('former-members', shown(page, SUBSTITUTE));

  await page.goto('/admin/pin');
  await stop('admin-pin', button(page, members.pin.regenerate));
  await button(page, members.pin.regenerate).click();
  await button(page.getByRole('dialog'), members.pin.regenerate).click();
  await stop('invitation', button(page, members.share.invitation));
}
