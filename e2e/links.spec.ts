import { DEMO } from '../backend/src/cli/demo-data';
import { addChurch, setChurchActive } from '../backend/src/services/operator';
import {
  button,
  MINISTER,
  openAs,
  shown,
  signInQuietly,
  storedText,
  TEACHER,
  YOUTH_MINISTER,
} from './support/phone';
import { continueRecording, HAEUN, row, writeMemo } from './support/records';
import { answer, joinByApi } from './support/screens';
import {
  createAccount,
  enterPin,
  field,
  fillNewAccount,
  heading,
  joinClass,
  loseNextReply,
  NEWCOMER,
  signIn,
} from './support/sign-up';
import { expect, test } from './support/test';

const EMAIL = 'visitor@example.org';

const register = (server) =>
  server.call('register', { body: { displayName: '손님', email: EMAIL, password: DEMO.password } });

async function waitInYouth(server) {
  const { id } = await joinByApi(server, '잠깐', 'brief@example.org', DEMO.youthPin);
  await (await server.as(YOUTH_MINISTER)).call('endMembership', { params: { id } });
  expect(await joinByApi(server, '손님', EMAIL, DEMO.youthPin)).toMatchObject({
    status: 'pending',
  });
}

const joinYouth = (server) => joinByApi(server, '손님', EMAIL, DEMO.youthPin);

/** `enter` is what she does on Welcome. Without it, she is signed in already. */
const PEOPLE = {
  'has no account': {
    enter: (page, turn) => fillNewAccount(page, { email: `${turn}@example.org` }),
  },
  'is signed out': { prepare: joinYouth, enter: (page) => signIn(page, EMAIL) },
  'has no department': { prepare: register },
  'is waiting for approval': { prepare: waitInYouth },
  'is in another department': { prepare: joinYouth },
  'is in this department': { prepare: (server) => joinByApi(server, '손님', EMAIL), isIn: true },
};

for (const [who, { prepare, enter, isIn }] of Object.entries(PEOPLE)) {
  test(`each link leads to its screen, also after a reload, for someone who ${who}`, async ({
    newPhone,
    server,
  }) => {
    await prepare?.(server);
    const { call, membership } = await server.as(MINISTER);
    const { invitationKey: key } = await call('getDepartment', {
      params: { id: membership.departmentId },
    });
    const church = `/join/${membership.churchId}`;
    const links = [
      ['/reset-password', (page) => heading(page, 'Reset password')],
      [`${church}?as=minister`, (page) => heading(page, 'Minister invite')],
      [
        `${church}?key=${key}`,
        (page) => shown(page, isIn ? 'You have no class yet' : 'Enter the PIN for 초등부.'),
      ],
    ];

    let page;
    const referrers = [];
    for (const [turn, [link, landmark]] of links.entries()) {
      page = await newPhone();
      page.on('request', (request) => referrers.push(request.headers().referer));
      if (!enter) await signInQuietly(page, server, EMAIL);
      await page.goto(link);
      if (enter && turn > 0) {
        await expect(page).toHaveURL('/welcome');
        await page.reload();
        await enter(page, turn);
      }
      await expect(landmark(page)).toBeVisible();
      await expect(page).not.toHaveURL(/connecting|welcome|create-account/);
      await page.reload();
      await expect(landmark(page)).toBeVisible();
    }
    expect([page.url(), ...referrers].join()).not.toContain(key);

    if (isIn) return;
    await enterPin(page);
    await joinClass(page);
    await expect(heading(page, '기쁨반')).toBeVisible();
  });
}

test('a closed church’s link says why, and leads to no other church’s PIN pad', async ({
  page,
  server,
}) => {
  const { churchId } = await addChurch(server.context(), { name: '닫힌교회', timezone: 'UTC' });
  await setChurchActive(server.context(), churchId, false);
  await openAs(page, server, TEACHER, `/join/${churchId}`);
  await expect(shown(page, /has been switched off/)).toBeVisible();
  await expect(button(page, '0')).toHaveCount(0);
});

test('after a lost reply she lands in the class that she chose last, and an erased account says so', async ({
  page,
  server,
}) => {
  await createAccount(page);
  await enterPin(page);
  await page.route('**/api/{me,changes*}', (route) => route.abort());
  await loseNextReply(page, '/memberships');
  await joinClass(page, '사랑반');
  await expect(page.getByRole('alert')).toHaveText('Needs connection');
  await joinClass(page, '기쁨반');
  await expect(heading(page, '기쁨반')).toBeVisible();
  await page.unrouteAll();
  await page.reload();

  await page.route('**/api/records/batch', (route) => route.abort());
  await continueRecording(page);
  await row(page, HAEUN).click();
  await writeMemo(page, '보내지 못한 글');
  await page.goto('/account/erase');
  await field(page, 'Current password').fill(NEWCOMER.password);
  await loseNextReply(page, '/me/erase');
  await button(page, 'Erase my account').click();
  await answer(page, 'Erase for good');
  await expect(shown(page, 'Your account has been erased.')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain('보내지 못한 글');
});
