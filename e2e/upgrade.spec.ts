import { cp } from 'node:fs/promises';
import { finishPage } from '../scripts/finish-page';
import { comeToForeground } from './support/phone';
import { HAEUN, memoField, openJoyRoster, recordOf, row, strip } from './support/records';
import { back } from './support/screens';
import { WEB_ROOT } from './support/server';
import { expect, test } from './support/test';

const runningBuild = (page) => page.locator('meta[name=build]');

for (const serviceWorkers of ['allow', 'block']) {
  test(`an open page takes a new build once nothing is being typed (service workers: ${serviceWorkers})`, async ({
    newPhone,
    server,
  }, info) => {
    const next = info.outputPath('next');
    await cp(WEB_ROOT, next, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
    await finishPage(next, 'next');

    const page = await newPhone({ serviceWorkers });
    await page.clock.install();
    await openJoyRoster(page, server);
    if (serviceWorkers === 'allow') {
      await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    }
    await row(page, HAEUN).click();
    await memoField(page).fill('쓰는 중인 메모');

    await server.restart(next);
    const learned = page.waitForResponse(
      async (reply) => reply.url().endsWith('.html') && (await reply.text()).includes('"next"'),
    );
    await comeToForeground(page);
    await learned;
    await page.clock.runFor(6000);
    await expect(memoField(page)).toBeFocused();
    await expect(runningBuild(page)).not.toHaveAttribute('content', 'next');

    await back(page);
    await expect(runningBuild(page)).toHaveAttribute('content', 'next');
    await expect(strip(page)).toBeVisible();
    await expect.poll(() => recordOf(server, HAEUN)).toMatchObject({ memo: '쓰는 중인 메모' });
  });
}
