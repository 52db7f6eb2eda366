import { expect } from '@playwright/test';

export const MINISTER = 'minister@example.org';
export const TEACHER = 'teacher@example.org';
export const SUBSTITUTE = 'substitute@example.org';
export const YOUTH_MINISTER = 'youth@example.org';

/** Leaves in the browser what signing in does: the tokens, and who she is. */
export async function signInQuietly(page, server, email) {
  const person = await server.as(email);
  await page.goto('/api/health');
  await page.evaluate((stored) => void Object.assign(localStorage, stored), {
    tokens: JSON.stringify(person.tokens),
    [`cache:${person.me.id}:["me"]`]: JSON.stringify({ queryKey: ['me'], data: person.me }),
  });
  return person;
}

/** Opens the app already signed in, for tests that are not about signing in. */
export async function openAs(page, server, email, path = '/') {
  const person = await signInQuietly(page, server, email);
  await Promise.all([page.waitForResponse('**/api/me'), page.goto(path)]);
  await expect(page.getByRole('heading').first()).toBeVisible();
  return person;
}

/** Cuts the API but not the page itself, which on a phone is installed. */
export async function loseSignal(page) {
  await page.context().route('**/api/**', (route) => route.abort('internetdisconnected'));
}

export async function regainSignal(page) {
  await page.context().unroute('**/api/**');
}

export async function failWithServerError(page, server, path) {
  await page.route(`**/api${path}`, (route) =>
    route.fulfill({
      status: 500,
      headers: { 'x-server-time': new Date(server.now()).toISOString() },
      json: { code: 'server_error', message: '' },
    }),
  );
}

export async function setVisibility(page, state) {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);
}

export async function comeToForeground(page) {
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
}

/** Moves the server's clock to a time, and the phones' clocks by as much. They are then woken. */
export async function moveClocks(server, iso, ...pages) {
  const leap = Date.parse(iso) - server.now();
  server.advance(leap);
  for (const page of pages) {
    await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + leap);
    await comeToForeground(page);
  }
}

/** Screens behind the top one stay in the page, hidden. */
export const shown = (page, text, options = { exact: true }) =>
  page.getByText(text, options).filter({ visible: true });

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const storedText = (page) => page.evaluate(() => JSON.stringify({ ...localStorage }));
