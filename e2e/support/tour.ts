import { expect } from '@playwright/test';
import { createRequire } from 'node:module';
import { DEMO } from '../../backend/src/cli/demo-data';
import { button, loseSignal, MINISTER, openAs, shown, TEACHER } from './phone';
import { assignJoyClass, HAEUN, JOY_CLASS, memoField, memoStatus, row, toggle } from './records';
import { enterPin, field, NEWCOMER } from './sign-up';

// The app's package is not an ES module, so Node will not import from it.
const wordsOf = (language) =>
  createRequire(import.meta.url)(`../../mobile/locales/${language}/index.ts`);

const MEMOS = { en: 'Visited, better now', ko: '병문안을 다녀왔어요. 많이 좋아지셨대요.' };

const tab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
const rowTitled = (page, name) => page.getByRole('button', { name }).first();

async function signUp(page, server, { signUp: words, common }, stop) {
  const minister = await server.as(MINISTER);
  const { members } = await minister.call('listMembers', {
    params: { id: minister.membership.departmentId },
  });
  // A removal guards the PIN, which brings up the waiting screen.
  await minister.call('endMembership', {
    params: { id: members.find(({ email }) => email.startsWith('substitute')).id },
  });

  await page.goto('/');
  await stop('welcome', button(page, words.welcome.signIn));
  await button(page, words.welcome.forgot).click();
  await stop('reset-password', button(page, words.reset.action));
  await button(page, common.back).click();
  await button(page, words.create.title).click();
  await field(page, words.fields.name).fill(NEWCOMER.name);
  await field(page, words.fields.email).fill(NEWCOMER.email);
  await field(page, words.fields.password).fill(NEWCOMER.password);
  await stop('create-account', button(page, words.create.title));
  await button(page, words.create.title).click();
  await button(page, words.pin.haveInvite).click();
  await stop('invite', button(page, words.invite.action));
  await button(page, common.back).click();
  await enterPin(page, DEMO.pin.slice(0, 2));
  await stop('pin', button(page, '0'));
  await enterPin(page, DEMO.pin.slice(2));
  await page.getByRole('radio', { name: JOY_CLASS }).click();
  const join = button(page, words.pick.join.replace('{{name}}', JOY_CLASS));
  await stop('pick', join);
  await join.click();
  await stop('waiting', button(page, words.waiting.withdraw));
}

async function teach(page, server, { common, home, records, briefings, settings, memo }, stop) {
  const { students } = await assignJoyClass(server);
  await openAs(page, server, TEACHER);
  await stop('home', page.getByRole('img', { name: common.unread }).first());
  await button(page, home.continue).click();
  for (const index of [0, 1, 1, 2]) await toggle(page, students[index].name).tap();
  await stop('roster', row(page, HAEUN));
  await row(page, HAEUN).click();
  await memoField(page).fill(memo);
  await button(page, records.student.done).click();
  await expect(memoStatus(page)).toHaveText(records.memoStatus.saved);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await stop('student', memoField(page));
  await button(page, records.student.sendBriefing).click();
  await stop('compose', button(page, briefings.compose.send));
  await button(page, common.back).click();
  await tab(page, records.student.cumulativeTab);
  await stop('cumulative', page.getByTestId('timeline-entry').first());
  await tab(page, records.student.thisWeekTab);
  await memoField(page).fill('가'.repeat(2001));
  await button(page, records.student.done).click();
  await rowTitled(page, records.notSaved.banner_one.replace('{{count}}', 1)).click();
  await stop('not-saved', button(page, records.notSaved.edit));
  await button(page, records.notSaved.discard).click();
  await stop('dialog', page.getByRole('dialog'));
  await button(page.getByRole('dialog'), records.notSaved.discard).click();

  await page.goto('/department');
  await stop('department', rowTitled(page, '소망반'));
  await tab(page, common.tabs.settings);
  await stop('settings', shown(page, settings.language));
  await tab(page, common.tabs.department);
  await loseSignal(page);
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
  await rowTitled(page, '소망반').click();
  await stop('read-only-offline', shown(page, common.offlineBanner));
}

async function administer(page, server, { common, briefings, admin }, stop) {
  await openAs(page, server, MINISTER);
  await stop('minister-home', rowTitled(page, JOY_CLASS));
  await tab(page, common.tabs.briefings);
  await stop('briefings', rowTitled(page, '임건우').filter({ visible: true }));
  await rowTitled(page, '임건우').click();
  await stop('thread', button(page, briefings.thread.close));
  await page.goto('/notifications');
  await stop('notifications', rowTitled(page, '임건우'));

  async function visit(name, link, landmark, further?) {
    await rowTitled(page, link).click();
    await stop(name, landmark);
    await further?.();
    await button(page, common.back).click();
  }
  await page.goto('/admin');
  await stop('admin', rowTitled(page, JOY_CLASS));
  await visit('admin-pin', admin.pin.title, button(page, admin.pin.regenerate));
  await visit('admin-members', admin.members.title, shown(page, TEACHER, { exact: false }));
  await visit('admin-name', admin.classes.add, field(page, admin.classes.name));
  await visit('admin-class', JOY_CLASS, rowTitled(page, admin.students.add), async () => {
    await visit('admin-staff', admin.staff.substituteUserIds, page.getByRole('checkbox').first());
    await visit('admin-add-students', admin.students.add, button(page, admin.students.addOne));
    await visit('admin-student', HAEUN, field(page, admin.students.name), () =>
      visit('admin-move', admin.students.move, page.getByRole('radio').first()),
    );
  });
}

/** Walks through every screen, and calls `look(page, name)` once each has loaded. */
export async function tour(newPhone, server, language, look) {
  for (const leg of [signUp, teach, administer]) {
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
