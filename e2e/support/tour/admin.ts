import { button, MINISTER, openAs } from '../phone';
import { HAEUN, JOY_CLASS } from '../records';
import { field } from '../sign-up';
import { rowTitled } from './steps';

const LIST = `반\t이름\t생년월일\t학교
기쁨반\t김하은\t3/2\t한빛초
\t나하린\t2018.03.02
은혜반\t도예준\t2018.07.15`;

export async function visitAdmin(page, server, { common, admin, paste }, stop) {
  await openAs(page, server, MINISTER);
  async function visit(name, link, landmark, further?) {
    await rowTitled(page, link).click();
    await stop(name, landmark);
    await further?.();
    await button(page, common.back).click();
  }
  await page.goto('/admin');
  await stop('admin', rowTitled(page, JOY_CLASS));
  await visit('admin-name', admin.classes.add, field(page, admin.classes.name));
  await visit('find-student', admin.find.title, rowTitled(page, '강수아'));
  await visit('admin-paste', paste.open, button(page, paste.paste), async () => {
    await field(page, paste.label).fill(LIST);
    await stop('admin-columns', page.getByRole('checkbox').first());
    await page.getByRole('checkbox').first().scrollIntoViewIfNeeded();
    await stop('admin-preview', page.getByRole('checkbox').first());
    await field(page, paste.label).fill('');
  });
  await visit('admin-class', JOY_CLASS, rowTitled(page, admin.classes.rename), async () => {
    await visit('admin-staff', admin.staff.substituteUserIds, page.getByRole('checkbox').first());
    await visit('admin-add-students', admin.students.add, button(page, admin.students.addOne));
    await button(page, admin.classes.selected.move).click();
    await page.getByRole('radio').first().click();
    await stop('admin-move', page.getByRole('checkbox').first());
    await button(page, common.back).click();
    await visit('admin-copy', admin.classes.selected.copy, page.getByRole('checkbox').first());
    await visit('admin-student', HAEUN, field(page, admin.students.name), async () => {
      await visit('admin-archive', admin.place.archive.title, button(page, admin.sunday.later));
      await rowTitled(page, admin.erase.row).click();
      await stop('admin-erase', button(page, admin.erase.submit));
    });
  });
}
