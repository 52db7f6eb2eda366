import { DEMO } from '../backend/src/cli/demo-data';
import {
  button,
  comeToForeground,
  loseSignal,
  MINISTER,
  openAs,
  regainSignal,
  shown,
  SUBSTITUTE,
  TEACHER,
  YOUTH_MINISTER,
} from './support/phone';
import { MINUTE } from './support/server';
import {
  createAccount,
  enterPin,
  expectAccessible,
  expectHome,
  heading,
  joinClass,
  loseNextReply,
  NEWCOMER,
} from './support/sign-up';
import { expect, test } from './support/test';

const radio = (page, name) => page.getByRole('radio', { name });

const newcomerAt = (server) => server.as(NEWCOMER.email, NEWCOMER.password);

async function addDepartment(minister, name) {
  const body = { churchId: minister.membership.churchId, name };
  const { id } = await minister.call('createDepartment', { body });
  return { id, ...(await minister.call('regeneratePin', { params: { id } })) };
}

test('another department asks for its own PIN, and one with no classes can be joined', async ({
  page,
  server,
}) => {
  const { pin } = await addDepartment(await server.as(MINISTER), '유치부');
  await createAccount(page);
  await enterPin(page);
  await radio(page, '유치부').click();
  await expect(shown(page, 'Enter the PIN for 유치부.')).toBeVisible();
  await enterPin(page, pin);
  await expect(shown(page, /There are no classes yet/)).toBeVisible();
  await button(page, 'Join 유치부 without a class').click();
  await expect(shown(page, 'You have no class yet')).toBeVisible();
});

test('among 40 classes the button stays in view, and an archived one is taken away', async ({
  page,
  server,
}) => {
  const minister = await server.as(MINISTER);
  const { id: departmentId, pin } = await addDepartment(minister, '유치부');
  const classes = [];
  for (let number = 1; number <= 40; number += 1) {
    const body = { departmentId, name: `Class ${number}` };
    classes.push(await minister.call('createClass', { body }));
  }
  await createAccount(page);
  await enterPin(page, pin);
  await expect(radio(page, /^Class \d/)).toHaveText(
    classes.map(({ name }) => `${name}0 students · no teacher yet`),
  );
  await radio(page, 'Class 20').click();
  await expect(button(page, 'Join Class 20')).toBeInViewport({ ratio: 1 });

  await minister.call('updateClass', { params: { id: classes[19].id }, body: { archived: true } });
  await button(page, 'Join Class 20').click();
  await expect(page.getByRole('alert')).toHaveText('That class has been archived. Choose another.');
  await expect(page.getByRole('alert')).toBeInViewport();
  await expect(radio(page, 'Class 20')).toBeHidden();
  await joinClass(page, 'Class 40');
  await expectHome(page);
  await expect(heading(page, 'Class 40')).toBeVisible();
});

test('a PIN regenerated meanwhile is asked for again, and an expired ticket renews itself', async ({
  page,
  server,
}) => {
  await createAccount(page);
  let pin = DEMO.pin;
  for (const minutesAway of [0, 11]) {
    await enterPin(page, pin);
    await expect(heading(page, 'Choose your class')).toBeVisible();
    server.advance(minutesAway * MINUTE);
    const { call, membership } = await server.as(MINISTER);
    ({ pin } = await call('regeneratePin', { params: { id: membership.departmentId } }));
    await joinClass(page);
    await expect(page.getByRole('alert')).toContainText('The PIN has just changed');
  }

  await enterPin(page, pin);
  await expect(heading(page, 'Choose your class')).toBeVisible();
  server.advance(11 * MINUTE);
  await joinClass(page);
  await expectHome(page);
});

test('a double tap sends one join, and its lost reply still ends on Home', async ({
  page,
  server,
}) => {
  let joins = 0;
  page.on('request', (request) => (joins += request.url().endsWith('/memberships') ? 1 : 0));
  await createAccount(page);
  await enterPin(page);
  await radio(page, '기쁨반').click();
  await loseNextReply(page, '/memberships');
  await button(page, 'Join 기쁨반').evaluate((confirm) => {
    confirm.click();
    confirm.click();
  });
  await expect(page.getByRole('alert')).toHaveText('Needs connection');

  await expectHome(page);
  expect(joins).toBe(1);
  expect((await newcomerAt(server)).me.memberships).toMatchObject([{ className: '기쁨반' }]);
});

test('a guarded PIN waits, can be withdrawn or declined, and moves on once approved', async ({
  page,
  server,
}) => {
  const minister = await server.as(MINISTER);
  const answer = async (name, body?) => {
    const { id } = (await newcomerAt(server)).membership;
    await minister.call(name, { params: { id }, body });
  };
  const askToJoin = async () => {
    await enterPin(page);
    await joinClass(page);
    await expect(heading(page, 'Waiting for approval')).toBeVisible();
  };
  const removed = await server.as(SUBSTITUTE);
  await minister.call('endMembership', { params: { id: removed.membership.id } });

  await createAccount(page);
  await askToJoin();
  await page.goto('/department');
  await expect(button(page, 'Sign out')).toBeVisible();
  await expectAccessible(page);
  const withdraw = async () => {
    await button(page, 'Withdraw request').click();
    await button(page.getByRole('dialog'), 'Withdraw request').click();
  };
  await loseSignal(page);
  await withdraw();
  await expect(shown(page, 'Needs connection').first()).toBeVisible();
  await regainSignal(page);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await withdraw();
  await expect(heading(page, 'Enter your PIN')).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);

  await askToJoin();
  await page.goto('/api/health');
  await answer('endMembership');
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText(
    'Your request to join 초등부 was not approved',
  );

  await askToJoin();
  await answer('approveMembership', { status: 'active' });
  await expectHome(page);
  await expect(page.getByTestId('home-progress')).toContainText('0/5');
});

test('a member can go back from PIN Entry, or join another department and land on its Home', async ({
  page,
  server,
}) => {
  const openPinEntry = async () => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Join another department' }).click();
  };
  await openAs(page, server, TEACHER);
  await openPinEntry();
  await button(page, 'Back').click();
  await expect(heading(page, 'Settings')).toBeVisible();

  await openPinEntry();
  await enterPin(page, DEMO.youthPin);
  await joinClass(page, '믿음반');
  await expectHome(page);
  await expect(heading(page, '믿음반')).toBeVisible();

  await openPinEntry();
  await enterPin(page, DEMO.pin);
  await expect(shown(page, 'You have already joined 초등부')).toBeVisible();
  await expect(heading(page, '소망반')).toBeVisible();

  // Removing her guards the PIN, so this time she waits.
  const youth = await server.as(YOUTH_MINISTER);
  const youthMembership = async () => {
    const { me } = await server.as(TEACHER);
    return { id: me.memberships.find(({ departmentName }) => departmentName === '중고등부').id };
  };
  await youth.call('endMembership', { params: await youthMembership() });
  await comeToForeground(page);
  await expect(shown(page, 'A minister removed you from 중고등부')).toBeVisible();
  await openPinEntry();
  await enterPin(page, DEMO.youthPin);
  await joinClass(page, '믿음반');
  await expect(heading(page, 'Waiting for approval')).toBeVisible();
  const approval = { params: await youthMembership(), body: { status: 'active' } };
  await youth.call('approveMembership', approval);
  await expectHome(page);
  await expect(heading(page, '믿음반')).toBeVisible();
  await page.goBack();
  expect(page.url()).not.toMatch(/pin|pick|waiting/);
});
