import { expect } from '@playwright/test';
import axe from 'axe-core';
import { DEMO } from '../../backend/src/cli/demo-data';
import { button } from './phone';

export const NEWCOMER = { name: '한미경', email: 'new@example.org', password: 'a-good-password' };

/** Screens behind the top one stay in the page, hidden. */
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

export const expectHome = (page) =>
  expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');

export async function expectAccessible(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
}

/** On Welcome. It does not wait for the outcome. */
export async function fillNewAccount(page, person = {}) {
  const { name, email, password } = { ...NEWCOMER, ...person };
  await button(page, 'Create account').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Create account').click();
}

/** From a closed app to the screen after Create account. */
export async function createAccount(page, person = {}, link = '/') {
  await page.goto(link);
  await fillNewAccount(page, person);
  await expect(button(page, 'I have a minister invite code')).toBeVisible();
}

/** On Welcome. A phone that has never signed in shows the fields only after a tap. */
export async function openSignIn(page) {
  await expect(button(page, 'Sign in')).toBeVisible();
  if (await field(page, 'Email').isHidden()) await button(page, 'Sign in').click();
}

/** On Welcome, or with no page open yet. It does not wait for the outcome. */
export async function signIn(page, email, password = DEMO.password) {
  if (page.url() === 'about:blank') await page.goto('/');
  await openSignIn(page);
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** Taps the keypad. It does not wait for the verdict. */
export async function enterPin(page, pin = DEMO.pin) {
  for (const digit of pin) await button(page, digit).click();
}

/** On Department & Class Pick. It does not wait for the outcome. */
export async function joinClass(page, className = '기쁨반') {
  await page.getByRole('radio', { name: className }).click();
  await button(page, `Join ${className}`).click();
}

/** On PIN Entry. Give a department name when the code has no department. */
export async function redeemInvite(page, code, departmentName?) {
  await button(page, 'I have a minister invite code').click();
  await field(page, 'Invite code').fill(code);
  await button(page, 'Continue').click();
  if (!departmentName) return;
  await field(page, 'Department name').fill(departmentName);
  await button(page, 'Create department').click();
}

/** The server gets the next request to this API path, and the phone never hears back. */
export async function loseNextReply(page, path) {
  const drop = async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  };
  await page.route(`**/api${path}`, drop, { times: 1 });
}
