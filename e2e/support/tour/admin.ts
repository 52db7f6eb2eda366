import { button, MINISTER, openAs, shown, TEACHER } from '../phone';
import { HAEUN, JOY_CLASS } from '../records';
import { field } from '../sign-up';
import { rowTitled } from './steps';

export async function administer(page, server, { common, admin, members }, stop) {
  await openAs(page, server, MINISTER);
  async function visit(name, link, landmark, further?) {
    await rowTitled(page, link).click();
    await stop(name, landmark);
    await further?.();
    await button(page, common.back).click();
  }
  await page.goto('/admin');
  await stop('admin', rowTitled(page, JOY_CLASS));
  await visit('admin-pin', members.pin.title, button(page, members.pin.regenerate));
  await visit('admin-members', members.list.title, shown(page, TEACHER, { exact: false }));
  await visit('admin-name', admin.classes.add, field(page, admin.classes.name));
  await visit('admin-class', JOY_CLASS, rowTitled(page, admin.students.add), async () => {
    await visit('admin-staff', admin.staff.substituteUserIds, page.getByRole('checkbox').first());
    await visit('admin-add-students', admin.students.add, button(page, admin.students.addOne));
    await visit('admin-student', HAEUN, field(page, admin.students.name), () =>
      visit('admin-move', admin.students.move, page.getByRole('radio').first()),
    );
  });
}
