import { DEMO } from '../backend/src/cli/demo-data';
import { HAEUN, recordOf } from './support/records';
import { NEWCOMER } from './support/sign-up';
import { expect, test } from './support/test';
import { hasWebKit, withWebKit } from './support/webkit';

const MEMO = '지하에서 쓴 메모';

const button = (name) =>
  `//*[@role="button"][normalize-space()="${name}" or @aria-label="${name}"]`;
const field = (label) => `//*[self::input or self::textarea][@aria-label="${label}"]`;

/** Uses up the engine's real limit, to the last character. Gives the characters that it took. */
function fillStorage() {
  let taken = 0;
  for (let size = 2 ** 20, n = 0; size >= 1; n++) {
    try {
      localStorage.setItem(`z:${n}`, '가'.repeat(size));
      taken += size;
    } catch {
      size = Math.floor(size / 2);
    }
  }
  return taken;
}

async function signUpAndRecordOffline(browser, server) {
  const until = (read) => expect.poll(() => browser.evaluate(read), { timeout: 30_000 });
  const untilText = (text) => until(() => document.body.innerText).toContain(text);

  await browser.goto(server.url);
  await browser.click(button('Create account'));
  await browser.type(field('Name'), NEWCOMER.name);
  await browser.type(field('Email'), NEWCOMER.email);
  await browser.type(field('Password'), NEWCOMER.password);
  await browser.click(button('Create account'));
  for (const digit of DEMO.pin) await browser.click(button(digit));
  await browser.click('//*[@role="radio"][contains(., "기쁨반")]');
  await browser.click(button('Join 기쁨반'));
  await untilText('0/5');
  await until(() => JSON.stringify({ ...localStorage })).toContain('Grandma in hospital');
  // WebKit may go on calling the worker "installing" after it has taken control.
  await until(() => navigator.serviceWorker.controller !== null).toBe(true);

  await server.whileDown(async () => {
    await browser.goto(server.url);
    await browser.click(button('Continue recording'));
    await untilText('Grandma in hospital');
    expect(await browser.evaluate(fillStorage)).toBeGreaterThan(2_000_000);

    await browser.click(`//*[@role="button"][starts-with(@aria-label, "${HAEUN}: ")]`);
    await browser.click(`//*[@role="link"][contains(., "${HAEUN}")]`);
    await browser.type(field('This week’s memo'), MEMO);
    await browser.click(button('Done'));
    await untilText('Will sync');
    // Closing the page leaves only what reached the disk.
    await browser.goto('about:blank');
  });

  await browser.goto(server.url);
  await expect
    .poll(() => recordOf(server, HAEUN), { timeout: 30_000 })
    .toMatchObject({ attendance: 'present', memo: MEMO });
}

test.describe('sign-up, then a mark and a memo with no server and storage full', () => {
  test('in Chromium', async ({ newPhone, server }) => {
    const page = await newPhone({ serviceWorkers: 'allow' });
    const find = (xpath) => page.locator(xpath).last();
    const browser = {
      goto: (url) => page.goto(url),
      evaluate: (run) => page.evaluate(run),
      click: (xpath) => find(xpath).click(),
      type: (xpath, text) => find(xpath).pressSequentially(text),
    };
    await signUpAndRecordOffline(browser, server);
  });

  test('in WebKit', async ({ server }) => {
    test.skip(!hasWebKit, 'Install webkit2gtk-driver and xvfb, as .ci/run does.');
    test.slow();
    await withWebKit((browser) => signUpAndRecordOffline(browser, server));
  });
});
