import { button, MINISTER, openAs, shown, TEACHER } from './support/phone';
import { expectAccessible, expectHome, heading, signIn } from './support/sign-up';
import { expect, test } from './support/test';

const IPHONE = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) Mobile/15E148';
const ANDROID = 'Mozilla/5.0 (Linux; Android 15) Chrome/140.0 Mobile';

test('the name shows before any script, and a whole font is fetched only for a rare syllable', async ({
  page,
}) => {
  const fonts = [];
  page.on('request', (request) => request.url().endsWith('.woff2') && fonts.push(request.url()));
  const heldScript = new Promise((resolve) => page.route('**/entry-*.js', resolve));

  await page.goto('/', { waitUntil: 'commit' });
  await expect(shown(page, '사역기록')).toBeVisible();
  await (await heldScript).continue();
  await expect(button(page, 'Create account')).toBeVisible();
  await expect(page.locator('#splash')).toHaveCount(0);

  await signIn(page, TEACHER);

  await expect(button(page, 'Continue recording')).toBeVisible();

  const wholeFonts = () => fonts.filter((url) => !url.includes('.subset.'));
  await page.evaluate(() => document.fonts.ready);
  expect([fonts.length, wholeFonts()]).toEqual([2, []]);
  await page
    .getByRole('heading')
    .first()
    .evaluate((title) => title.append('쒏'));
  await expect.poll(wholeFonts).toHaveLength(1);
});

test('after a visit to Welcome alone, the browser holds every screen and can install the app', async ({
  newPhone,
  server,
}) => {
  const page = await newPhone({ serviceWorkers: 'allow', locale: 'ko' });
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  const manifest = await page.evaluate(async () =>
    (await fetch(document.querySelector('link[rel=manifest]').href)).json(),
  );
  expect(manifest).toMatchObject({ name: '사역기록', display: 'standalone' });
  for (const src of [...manifest.icons.map((icon) => icon.src), '/apple-touch-icon.png']) {
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
  }

  const scripts = await page.evaluate(() =>
    performance.getEntriesByType('resource').flatMap(({ name }) => name.match(/.*\.js$/) ?? []),
  );
  expect(scripts).toHaveLength(1);
  await server.whileDown(async () => {
    for (const url of scripts) {
      expect(await page.evaluate(async (file) => (await caches.match(file))?.ok, url)).toBe(true);
    }
    await page.goto('/create-account');
    await expect(page.getByRole('textbox').first()).toBeVisible();
  });
});

test('inside KakaoTalk, Welcome hands the invitation’s link to the real browser', async ({
  newPhone,
  server,
}, { project }) => {
  const link = `${server.url}/join/${(await server.as(MINISTER)).membership.churchId}`;
  const page = await newPhone({ userAgent: `${IPHONE} KAKAOTALK 25.4.3` });
  await page.goto(link);
  await expect(heading(page, 'Open this in your browser')).toBeVisible();
  await expect(button(page, 'Create account')).toBeInViewport();
  await page.screenshot({ path: `${project.outputDir}/screens/kakaotalk.png` });
  await expectAccessible(page);

  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.enable');
  const left = new Promise((resolve) => devtools.once('Page.frameRequestedNavigation', resolve));
  await button(page, 'Open in browser').click({ noWaitAfter: true });
  expect((await left).url).toBe(`kakaotalk://web/openExternal?url=${encodeURIComponent(link)}`);
});

test('a phone is told once how to put the app on its home screen, and storage is asked to last', async ({
  newPhone,
  server,
}, { project }) => {
  const iphone = await newPhone({ userAgent: IPHONE });
  await iphone.addInitScript(() => {
    navigator.storage.persist = async () => (window.askedToLast = true);
  });
  await openAs(iphone, server, TEACHER);
  await expect(iphone.getByText('Tap the browser’s Share button')).toBeVisible();
  expect(await iphone.evaluate(() => window.askedToLast)).toBe(true);
  await iphone.screenshot({ path: `${project.outputDir}/screens/home-screen-card.png` });
  await expectAccessible(iphone);
  await button(iphone, 'Got it').click();
  await iphone.reload();
  await expectHome(iphone);
  await expect(button(iphone, 'Got it')).toHaveCount(0);

  const android = await newPhone({ userAgent: ANDROID });
  await openAs(android, server, TEACHER);
  await expect(android.getByText('Open the browser’s menu')).toBeVisible();
  await android.evaluate(() => {
    const prompt = () => dispatchEvent(new Event('appinstalled'));
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await button(android, 'Add to home screen').click();
  await expect(button(android, 'Got it')).toHaveCount(0);
});
