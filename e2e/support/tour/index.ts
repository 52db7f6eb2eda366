import { expect } from '@playwright/test';
import { createRequire } from 'node:module';
import { visitAdmin } from './admin';
import { oversee } from './department';
import { signUp } from './sign-up';
import { teach } from './teach';

// The app's package is not an ES module, so Node will not import from it.
const wordsOf = (language) =>
  createRequire(import.meta.url)(`../../../mobile/locales/${language}/index.ts`);

const MEMOS = { en: 'Visited, better now', ko: '병문안을 다녀왔어요. 많이 좋아지셨대요.' };

/** Walks through every screen, and calls `look(page, name)` once each has loaded. */
export async function tour(newPhone, server, language, look) {
  for (const leg of [signUp, teach, oversee, visitAdmin]) {
    const page = await newPhone();
    await leg(
      page,
      server,
      { ...wordsOf(language), memo: MEMOS[language] },
      async (name, landmark) => {
        await expect(landmark).toBeVisible();
        await page.evaluate(() => document.fonts.ready);
        await look(page, name);
      },
    );
    await page.close();
  }
}
