import { DEMO } from '../backend/src/cli/demo-data';
import { issuePasswordReset } from '../backend/src/services/operator';
import {
  button,
  comeToForeground,
  loseSignal,
  openAs,
  regainSignal,
  shown,
  storedText,
  TEACHER,
} from './support/phone';
import { DAY } from './support/server';
import {
  createAccount,
  enterPin,
  expectAccessible,
  expectHome,
  field,
  heading,
  joinClass,
  loseNextReply,
  NEWCOMER,
  openSignIn,
  signIn,
} from './support/sign-up';
import { expect, test } from './support/test';

test('check 1: a new user enters 4821, picks a class and sees 0/5, and her first memo outlives a restart', async ({
  page,
  server,
  newPhone,
}) => {
  const { name, email, password } = NEWCOMER;
  await server.call('register', { body: { displayName: name, email, password } });
  await signIn(page, email, password);
  await expect(shown(page, '새빛교회')).toBeVisible();
  await enterPin(page, '4821');

  await expect(page.getByRole('radio', { name: '초등부' })).toBeChecked();
  await expect(page.getByRole('radio', { name: '기쁨반' })).toContainText(
    '5 students · no teacher yet',
  );
  await expect(page.getByRole('radio', { name: '소망반' })).toContainText(
    '12 students · has a teacher',
  );
  await expect(button(page, 'Choose a class')).toBeDisabled();
  expect(page.url()).toBe(`${server.url}/pick`);
  expect(await storedText(page)).not.toMatch(/joinTicket|\b4821\b(?!-)/);
  await expectAccessible(page);
  await joinClass(page, '기쁨반');

  await expectHome(page);
  await expect(page.getByTestId('home-progress')).toContainText('0/5');
  expect((await server.as(email, password)).membership).toMatchObject({
    role: 'teacher',
    status: 'active',
    className: '기쁨반',
  });
  await page.goBack();
  expect(page.url()).toBe('about:blank');

  const openStudent = async (phone) => {
    await button(phone, 'Continue recording').click();
    await shown(phone, '김하은').click();
  };
  await page.goForward();
  await openStudent(page);
  await expect(shown(page, 'Grandma in hospital')).toBeVisible();
  await button(page, '김하은: Unrecorded').click();
  await field(page, 'This week’s memo').fill('Visited, better now');
  await shown(page, 'Grandma in hospital').click();
  await expect(page.getByTestId('memo-status')).toHaveText('Saved');

  await server.restart();
  const other = await newPhone();
  await signIn(other, NEWCOMER.email, NEWCOMER.password);
  await openStudent(other);
  await expect(field(other, 'This week’s memo')).toHaveValue('Visited, better now');
  await expect(button(other, '김하은: Present')).toBeVisible();
});

test('Welcome names each mistake, keeps what was typed, and keeps its button in view', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await openSignIn(page);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText([/Enter an email/, 'Please fill this in']);

  await signIn(page, TEACHER, 'not-the-password');
  await expect(page.getByRole('alert')).toHaveText('The email or password is not right.');
  await expect(field(page, 'Password')).toHaveAttribute('type', 'password');
  await button(page, 'Show password').click();
  await expect(field(page, 'Password')).not.toHaveAttribute('type', 'password');
  await expect(field(page, 'Password')).toHaveValue('not-the-password');

  await expectAccessible(page);
  await page.setViewportSize({ width: 320, height: 330 });
  await expect(button(page, 'Sign in')).toBeInViewport({ ratio: 1 });
  await button(page, 'Create account').click();
  await expect(field(page, 'Email')).toHaveValue(TEACHER);
  await expect(field(page, 'Password')).toHaveAttribute('autocomplete', 'new-password');
  await expect(button(page, 'Create account')).toBeInViewport({ ratio: 1 });
  await field(page, 'Name').fill('Someone else');
  for (const [password, cause] of [
    ['short', 'Use 8 to 128 characters'],
    ['주일학교비밀번호입니다', 'Use only English letters'],
    ['long-enough-now ', 'There is a space'],
    // Even the account's own password must not sign her in unawares.
    [DEMO.password, 'This email already has an account'],
  ]) {
    await field(page, 'Password').fill(password);
    await button(page, 'Create account').click();
    await expect(page.getByRole('alert')).toContainText(cause);
  }

  await button(page, 'Back').click();
  const wrong = { body: { email: 'nobody@example.org', password: 'a guess' } };
  for (let guess = 0; guess < 9; guess += 1) await server.call('signIn', wrong).catch(() => null);
  await signIn(page, wrong.body.email);
  await expect(page.getByRole('timer')).toHaveText(/Try again in (10:00|9:5\d)/);

  await loseSignal(page);
  await signIn(page, '  Teacher@Example.ORG ');
  await expect(page.getByRole('alert')).toHaveText('Needs connection');
  await regainSignal(page);
  await field(page, 'Password').press('Enter');
  await expectHome(page);
});

test('an account made in Korean keeps the language, even when the reply is lost', async ({
  page,
  server,
  newPhone,
}) => {
  await page.goto('/');
  await button(page, '한국어').click();
  await page.reload();
  await button(page, '계정 만들기').click();
  await field(page, '이름').fill(NEWCOMER.name.normalize('NFD'));
  await field(page, '이메일').fill(NEWCOMER.email);
  await field(page, '비밀번호').fill(NEWCOMER.password);
  await loseNextReply(page, '/auth/register');
  await button(page, '계정 만들기').click();
  await expect(page.getByRole('alert')).toHaveText('인터넷 연결이 필요해요');
  await button(page, '계정 만들기').click();

  await expect(heading(page, 'PIN을 입력해 주세요')).toBeVisible();
  const { me } = await server.as(NEWCOMER.email, NEWCOMER.password);
  expect(me).toMatchObject({ locale: 'ko', displayName: NEWCOMER.name });
  await button(page, '로그아웃').click();
  await expect(field(page, '이메일')).toHaveValue('');

  const englishPhone = await newPhone();
  await signIn(englishPhone, NEWCOMER.email, NEWCOMER.password);
  await expect(heading(englishPhone, 'PIN을 입력해 주세요')).toBeVisible();
});

test('a reset code sets a new password, and the old phone is told to sign in', async ({
  page,
  server,
  newPhone,
}) => {
  const oldPhone = await newPhone();
  await openAs(oldPhone, server, TEACHER);
  const { code } = await issuePasswordReset(server.context(), TEACHER);

  await page.goto('/');
  await openSignIn(page);
  await field(page, 'Email').fill(TEACHER);
  await button(page, 'Forgot password?').click();
  await field(page, 'Reset code').fill('WRNG2345');
  await field(page, 'New password').fill('my-new-password');
  await button(page, 'Reset and sign in').click();
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');

  await field(page, 'Reset code').fill(` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase());
  await loseNextReply(page, '/auth/session');
  await button(page, 'Reset and sign in').click();
  await expect(page.getByRole('alert')).toHaveText('Needs connection');
  await button(page, 'Reset and sign in').click();
  await expectHome(page);

  server.advance(DAY);
  await comeToForeground(oldPhone);
  await expect(shown(oldPhone, /Your password was changed/)).toBeVisible();
  await signIn(oldPhone, TEACHER, 'my-new-password');
  await expectHome(oldPhone);
});

test('reopening shows only the right screen, online or not, and no link skips a step', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.headingsSeen = new Set();
    // A screen's first heading is its title.
    new MutationObserver(() => {
      const title = document.querySelector('h1');
      if (title) window.headingsSeen.add(title.textContent);
    }).observe(document, { childList: true, subtree: true });
  });
  async function expectOnly(title, paths) {
    for (const path of paths) {
      await page.goto(path);
      await expect(heading(page, title)).toBeVisible();
      expect(await page.evaluate(() => [...window.headingsSeen]), path).toEqual([title]);
    }
  }

  await expectOnly('Ministry Records', ['/pin', '/pick', '/invite', '/waiting', '/department']);
  await createAccount(page);
  await expectOnly('Enter your PIN', ['/', '/welcome', '/pick', '/waiting', '/class/any']);
  await loseSignal(page);
  await expectOnly('Enter your PIN', ['/']);

  // The tokens were stored, and the app closed before the server said who she is.
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('cache:'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await expectOnly('Almost there', ['/', '/pin']);
  await expect(page.getByRole('alert')).toHaveText('Needs connection');
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(button(page, 'Sign out')).toBeVisible();
  await regainSignal(page);

  await enterPin(page);
  await joinClass(page);
  await expect(page.getByTestId('home-progress')).toContainText('0/5');
  await expectOnly('기쁨반', ['/', '/welcome', '/waiting']);
  await loseSignal(page);
  await expectOnly('기쁨반', ['/']);
});
