import { button, MINISTER, openAs, shown } from '../phone';
import { JOY_CLASS } from '../records';
import { rowTitled, tab } from './steps';

export async function oversee(page, server, { common, briefings, department }, stop) {
  await openAs(page, server, MINISTER);
  await stop('minister-home', rowTitled(page, JOY_CLASS));
  await tab(page, common.tabs.department);
  await page.getByTestId('department-totals').getByRole('button').first().click();
  await stop('minister-department', button(page, department.copy));
  await button(page, department.period.title).click();
  await stop('period', shown(page, department.period.found.replace('{{number}}', 13)));
  await button(page, common.back).click();
  await tab(page, common.tabs.briefings);
  await stop('briefings', rowTitled(page, '임건우').filter({ visible: true }));
  await rowTitled(page, '임건우').click();
  await stop('thread', button(page, briefings.thread.close));
  await page.goto('/notifications');
  await stop('notifications', rowTitled(page, '임건우'));
}
