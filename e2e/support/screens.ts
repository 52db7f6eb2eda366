import { expect } from '@playwright/test';
import { DEMO } from '../../backend/src/cli/demo-data';
import { button } from './phone';

/** A list row, whose name is its title followed by its details. */
export const listRow = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

export const unreadDot = (row) => row.getByRole('img', { name: 'Unread' });

export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

export const back = (page) => button(page, 'Back').click();

export async function answer(page, label) {
  await button(page.getByRole('dialog'), label).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** A new account that joins with a PIN, through the API. */
export async function joinByApi(server, displayName, email, pin = DEMO.pin) {
  await server.call('register', { body: { displayName, email, password: DEMO.password } });
  const person = await server.as(email);
  const { joinTicket } = await person.call('verifyPin', { body: { pin } });
  return person.call('join', { body: { joinTicket, classId: null } });
}

export async function tapsOf(page, work) {
  await page.evaluate(() => {
    window.taps = 0;
    window.countTap ??= () => (window.taps += 1);
    addEventListener('pointerdown', window.countTap, true);
  });
  await work();
  return page.evaluate(() => window.taps);
}

export const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };
export const copiedLines = async (page) =>
  (await page.evaluate(() => navigator.clipboard.readText())).split('\n');
