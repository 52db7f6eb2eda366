import { DEMO } from '../../../backend/src/cli/demo-data';
import { button, MINISTER } from '../phone';
import { JOY_CLASS } from '../records';
import { enterPin, field, NEWCOMER } from '../sign-up';

export async function signUp(page, server, { signUp: words, common }, stop) {
  const minister = await server.as(MINISTER);
  const { members } = await minister.call('listMembers', {
    params: { id: minister.membership.departmentId },
  });
  // A removal guards the PIN, which brings up the waiting screen.
  await minister.call('endMembership', {
    params: { id: members.find(({ email }) => email.startsWith('substitute')).id },
  });

  await page.goto('/');
  await stop('welcome', button(page, words.welcome.signIn));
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
}
