import { button, MINISTER, openAs, setVisibility } from './support/phone';
import { HAEUN, lastWeekMemo, memoField, openJoyRoster, rosterOf, row } from './support/records';
import { field } from './support/sign-up';
import { expect, test } from './support/test';

const SMALL_IPHONE = { width: 375, height: 560 };
const KEYBOARD = 260;

/** An iPhone's keyboard leaves the page its size, shrinks the visible area, and slides it down. */
const setVisibleArea = (page, area) =>
  page.evaluate((values) => {
    for (const [name, value] of Object.entries(values)) {
      Object.defineProperty(visualViewport, name, { value, configurable: true });
    }
    visualViewport.dispatchEvent(new Event('resize'));
  }, area);

const closeKeyboard = (page) => setVisibleArea(page, { height: SMALL_IPHONE.height, offsetTop: 0 });

async function expectAboveKeyboard(page, focused, ...others) {
  await focused.click();
  const area = { height: SMALL_IPHONE.height - KEYBOARD, offsetTop: 120 };
  await setVisibleArea(page, area);
  for (const target of [focused, ...others]) {
    await expect(async () => {
      const { y, height } = await target.boundingBox();
      expect(y).toBeGreaterThanOrEqual(area.offsetTop);
      expect(y + height).toBeLessThanOrEqual(area.offsetTop + area.height);
    }).toPass({ timeout: 10_000 });
    // Not cut off by a scrolling view, either.
    await expect(target).toBeInViewport({ ratio: 0.9 });
  }
}

test('the keyboard leaves the field, its button and last week’s memo in view', async ({
  newPhone,
  server,
}, { project }) => {
  const page = await newPhone({ viewport: SMALL_IPHONE });
  const picture = (name) =>
    page.screenshot({ path: `${project.outputDir}/screens/keyboard-${name}.png` });
  await page.goto('/create-account');
  await expectAboveKeyboard(page, field(page, 'Password'), button(page, 'Create account'));
  await picture('sign-up');

  await openJoyRoster(page, server);
  await row(page, HAEUN).click();
  await expectAboveKeyboard(page, memoField(page), lastWeekMemo(page), button(page, 'Done'));
  await picture('memo');
  const hintColor = (box) => getComputedStyle(box, '::placeholder').color;
  expect(await memoField(page).evaluate(hintColor)).toBe('rgb(75, 85, 99)');

  const app = () => page.locator('#root').boundingBox();
  await closeKeyboard(page);
  expect(await app()).toEqual({ x: 0, y: 0, ...SMALL_IPHONE });
  await setVisibleArea(page, { scale: 2, height: SMALL_IPHONE.height / 2, offsetTop: 50 });
  expect(await app()).toEqual({ x: 0, y: 0, ...SMALL_IPHONE });
});

test('a form’s last field stays above the keyboard, and keeps its text when the tab is unloaded unasked', async ({
  newPhone,
  server,
}) => {
  const page = await newPhone({ viewport: SMALL_IPHONE });
  await page.addInitScript(() =>
    addEventListener('beforeunload', (event) => event.stopImmediatePropagation()),
  );
  const { id } = (await rosterOf(server)).students[0];
  await openAs(page, server, MINISTER, `/admin/student/${id}`);
  const note = page.getByRole('textbox', { name: /Guardian note/ });
  await expectAboveKeyboard(page, note, button(page, 'Save'));
  await note.fill('땅콩 알레르기');

  const keptInTab = () => page.evaluate(() => Object.values({ ...sessionStorage }));
  await setVisibility(page, 'hidden');
  expect(await keptInTab()).toEqual(['땅콩 알레르기']);
  await setVisibility(page, 'visible');
  expect(await keptInTab()).toEqual([]);

  await page.evaluate(() => delete document.visibilityState);
  await page.reload();
  await expect(note).toHaveValue('땅콩 알레르기');
  expect(await keptInTab()).toEqual([]);
  await button(page, 'Save').click();
  const minister = await server.as(MINISTER);
  await expect
    .poll(() => minister.call('getStudent', { params: { id } }))
    .toMatchObject({ guardianNote: '땅콩 알레르기' });
});
