import { addChurch, addInvite } from '../backend/src/services/operator';
import {
  button,
  loseSignal,
  MINISTER,
  openAs,
  regainSignal,
  shown,
  SUBSTITUTE,
  TEACHER,
} from './support/phone';
import { answer } from './support/screens';
import { DAY, MINUTE } from './support/server';
import {
  createAccount,
  enterPin,
  expectAccessible,
  expectHome,
  field,
  heading,
  joinClass,
  NEWCOMER,
  redeemInvite,
} from './support/sign-up';
import { expect, test } from './support/test';

const pinField = (page) => field(page, 'PIN, 4 digits');

async function enterWrongPin(page, pin = '0000') {
  await enterPin(page, pin);
  await expect(page.getByRole('alert')).toHaveText('PIN not recognised');
  await expect(pinField(page)).toHaveValue('');
}

test('check 2: five wrong PINs lock entry for 10 minutes, whatever the phone says', async ({
  page,
  server,
}) => {
  await page.clock.install();
  await createAccount(page);
  for (let attempt = 1; attempt < 5; attempt += 1) await enterWrongPin(page);
  await enterPin(page, '0000');
  const countdown = page.getByRole('timer');
  await expect(countdown).toHaveText(/Try again in (10:00|9:5\d)/);
  await expect(countdown).not.toHaveText(await countdown.innerText());
  await expect(button(page, '4')).toBeDisabled();
  await page.keyboard.type('4821');
  await expect(pinField(page)).toHaveValue('');

  await loseSignal(page);
  await page.reload();
  await expect(countdown).toHaveText(/ 9:\d\d/);
  await regainSignal(page);

  server.advance(4 * MINUTE);
  await page.clock.setSystemTime(server.now() + 30 * DAY);
  await page.reload();
  await expect(countdown).toHaveText(/ [45]:\d\d/);
  await button(page, 'I have a minister invite code').click();
  await expect(button(page, 'Continue')).toBeDisabled();
  await button(page, 'Back').click();

  server.advance(6 * MINUTE);
  await page.clock.fastForward(6 * MINUTE);
  await expect(countdown).toBeHidden();
  await enterPin(page, '4821');
  await expect(heading(page, 'Choose your class')).toBeVisible();
});

test('check 10: a regenerated PIN shuts out the old one and disturbs no member', async ({
  page,
  server,
  newPhone,
}) => {
  const member = await newPhone();
  await openAs(member, server, TEACHER);
  const minister = await server.as(MINISTER);
  const params = { id: minister.membership.departmentId };
  const { pin } = await minister.call('regeneratePin', { params });

  await createAccount(page);
  await enterWrongPin(page, '4821');
  await enterPin(page, pin);
  await joinClass(page);
  await expectHome(page);

  const reread = member.waitForResponse('**/api/me');
  await member.reload();
  expect((await (await reread).json()).memberships).toMatchObject([{ status: 'active' }]);
  await button(member, 'Continue recording').click();
  await expect(button(member, '오하준: Unrecorded')).toBeEnabled();
});

test('a PIN typed offline costs no attempt and can be sent again', async ({ page }) => {
  await createAccount(page);
  for (let attempt = 1; attempt < 5; attempt += 1) await enterWrongPin(page);
  await loseSignal(page);
  for (const pin of ['1111', '2222', '4821']) {
    await enterPin(page, pin);
    await expect(page.getByRole('alert')).toHaveText('Needs connection');
    await expect(pinField(page)).toHaveValue(pin);
  }
  await regainSignal(page);
  await button(page, 'Try again').click();
  await expect(heading(page, 'Choose your class')).toBeVisible();
});

test('the keypad, a hardware keyboard and paste all fill the same boxes', async ({ newPhone }) => {
  const page = await newPhone({ permissions: ['clipboard-read', 'clipboard-write'] });
  const sent = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/pin/verify')) sent.push(request.postDataJSON().pin);
  });
  const paste = async (text) => {
    await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
    await page.keyboard.press('ControlOrMeta+v');
  };
  await createAccount(page);

  await enterPin(page, '49');
  await button(page, 'Delete').click();
  await page.keyboard.type('8x7');
  await page.keyboard.press('Backspace');
  await expect(page.getByTestId('pin-boxes')).toHaveText(/^48\s*$/);
  await page.keyboard.type('21');
  await expect(heading(page, 'Choose your class')).toBeVisible();

  await button(page, 'Back').click();
  await expect(pinField(page)).toHaveValue('');
  await paste('010-1234-5678');
  await expect(page.getByRole('alert')).toHaveText('A PIN has 4 digits');
  await enterPin(page, '99');
  await paste('PIN: ４８ ２１');
  await expect(heading(page, 'Choose your class')).toBeVisible();

  await page.goBack();
  await expect(heading(page, 'Enter your PIN')).toBeVisible();
  await page.evaluate(() => {
    const boxes = document.querySelector('[data-testid=pin-boxes]').parentElement;
    new MutationObserver(() => (window.shook = true)).observe(boxes, { attributes: true });
  });
  await enterWrongPin(page);
  await expect.poll(() => page.evaluate(() => window.shook)).toBe(true);
  expect(sent).toEqual(['4821', '4821', '0000']);
});

test('with several churches she chooses hers once, and a PIN opens only its own', async ({
  page,
  server,
}) => {
  await addChurch(server.context(), { name: 'Grace Church', timezone: 'Asia/Seoul' });
  await createAccount(page);
  await expect(heading(page, 'Choose your church')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Grace Church').click();
  await enterWrongPin(page, '4821');

  await expectAccessible(page);
  await button(page, 'Grace Church. Change church').click();
  await field(page, 'Search by name').fill('없는 교회');
  await expect(shown(page, /No church has that name/)).toBeVisible();
  await field(page, 'Search by name').fill(' 새빛 '.normalize('NFD'));
  await expect(button(page, '새빛교회')).toBeVisible();
  await expect(button(page, 'Grace Church')).toBeHidden();
  await button(page, '새빛교회').click();

  await page.reload();
  await expect(button(page, '새빛교회. Change church')).toBeVisible();
  await enterPin(page, '4821');
  await joinClass(page);
  await expectHome(page);
});

test('someone who is waiting can enter an invite, and is warned of a department that exists', async ({
  page,
  server,
}) => {
  const minister = await server.as(MINISTER);
  const { churchId } = minister.membership;
  const removed = await server.as(SUBSTITUTE);
  await minister.call('endMembership', { params: { id: removed.membership.id } });
  const { inviteCode } = await addInvite(server.context(), { churchId });
  await createAccount(page);
  await enterPin(page);
  await joinClass(page);
  await expect(heading(page, 'Waiting for approval')).toBeVisible();

  await redeemInvite(page, inviteCode, ' 초등 부');
  await expect(heading(page, 'This church already has 초등부')).toBeVisible();
  await answer(page, 'Cancel');
  await button(page, 'Back').click();
  await expect(field(page, 'Invite code')).toHaveValue(inviteCode);
  await field(page, 'Invite code').fill('WRNG2345');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('That code is wrong, used or expired.');
  await field(page, 'Invite code').fill(inviteCode);
  await button(page, 'Continue').click();
  await field(page, 'Department name').fill('유치부');
  await button(page, 'Create department').click();
  await expectHome(page);
});

test.describe('on a new server', () => {
  test.use({ startsEmpty: true });

  test('a minister redeems her invite and names the first department', async ({ page, server }) => {
    await createAccount(page);
    await expect(shown(page, /No church is registered yet/)).toBeVisible();
    const church = { name: '은혜교회', timezone: 'Asia/Seoul' };
    const { inviteCode } = await addChurch(server.context(), church);

    await redeemInvite(page, 'WRNG2345');
    await expect(page.getByRole('alert')).toHaveText('That code is wrong, used or expired.');
    await field(page, 'Invite code').fill('abc');
    await expect(page.getByRole('alert')).toHaveText('A code has 8 letters and digits');
    await field(page, 'Invite code').fill(inviteCode.toLowerCase().replace(/^.{4}/, '$& - '));
    await button(page, 'Continue').click();
    await expect(heading(page, 'Name your department')).toBeVisible();
    await expect(shown(page, /a new department of 은혜교회/)).toBeVisible();
    await button(page, 'Create department').click();
    await expect(page.getByRole('alert')).toHaveText('Please fill this in');
    await expectAccessible(page);
    await field(page, 'Department name').fill('유치부');
    await button(page, 'Create department').click();

    await expectHome(page);
    const { membership } = await server.as(NEWCOMER.email, NEWCOMER.password);
    expect(membership).toMatchObject({ role: 'minister', departmentName: '유치부' });
  });
});
