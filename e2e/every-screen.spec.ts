import { expectAccessible } from './support/sign-up';
import { expect, test } from './support/test';
import { tour } from './support/tour';

const LOOKS = [
  { language: 'en', colorScheme: 'light', width: 390, textScale: 1 },
  { language: 'ko', colorScheme: 'dark', width: 320, textScale: 2 },
  // For a person to look through, after a change to the layout.
  ...(process.env.ALL_LOOKS
    ? [
        { language: 'ko', colorScheme: 'light', width: 390, textScale: 1 },
        { language: 'en', colorScheme: 'dark', width: 320, textScale: 1 },
        { language: 'en', colorScheme: 'light', width: 320, textScale: 2 },
      ]
    : []),
];

function textPastTheEdge() {
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => text.checkVisibility({ visibilityProperty: true }))
    .filter((text) => text.getBoundingClientRect().right > innerWidth + 1)
    .map((text) => text.textContent);
}

for (const { language, colorScheme, width, textScale } of LOOKS) {
  const look = `${language}-${colorScheme}-${width}-${textScale * 100}`;

  test(`every screen is accessible and fits: ${look}`, async ({ newPhone, server }, {
    project,
  }) => {
    test.slow();
    async function openPhone() {
      const viewport = { width, height: width === 320 ? 640 : 844 };
      const page = await newPhone({
        locale: language,
        colorScheme,
        viewport,
        reducedMotion: 'reduce',
      });
      const devtools = await page.context().newCDPSession(page);
      await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
      return page;
    }
    await tour(openPhone, server, language, (page, name) =>
      test.step(name, async () => {
        await page.screenshot({ path: `${project.outputDir}/screens/${look}/${name}.png` });
        await expectAccessible(page);
        expect(await page.evaluate(textPastTheEdge)).toEqual([]);
      }),
    );
  });
}
