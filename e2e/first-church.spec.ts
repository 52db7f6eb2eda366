import { addChurch } from '../backend/src/services/operator';
import { button, comeToForeground, shown, storedText } from './support/phone';
import { continueRecording, memoStatus, row, toggle, writeMemo } from './support/records';
import { answer, back, listRow, openTab } from './support/screens';
import { createAccount, enterPin, field, joinClass, redeemInvite } from './support/sign-up';
import { expect, test } from './support/test';

test.use({ startsEmpty: true });

const DEPARTMENT = '유년부';
const CLASS = '새싹반';
const STUDENTS = ['고은별', '노하늘'];
const MEMO = '새 안경을 자랑했어요.';
const BRIEFING = '다음 달에 이사한대요.';
const REPLY = '새 교회를 알아볼게요.';

async function setUpDepartment(minister) {
  await listRow(minister, 'Add the first class').click();
  await field(minister, 'Class name').fill(CLASS);
  await button(minister, 'Save').click();
  await expect(shown(minister, 'No students yet')).toBeVisible();
  await back(minister);

  await listRow(minister, `Add students to ${CLASS}`).click();
  for (const name of STUDENTS) {
    await field(minister, 'Name').fill(name);
    await button(minister, 'Add student').click();
    await expect(shown(minister, new RegExp(`^Added: .*${name}`))).toBeVisible();
  }
  await back(minister);

  await listRow(minister, 'Issue the PIN').click();
  await button(minister, 'Issue PIN').click();
  const pin = await minister.getByTestId('new-pin').textContent();
  await back(minister);
  await expect(listRow(minister, CLASS)).toContainText('0/2');
  await expect(shown(minister, 'Set up your department')).toHaveCount(0);
  return pin;
}

test('from an empty server to a removed teacher whose phone holds nothing of the department', async ({
  page: teacher,
  newPhone,
  server,
}) => {
  const church = { name: '한빛교회', timezone: 'Asia/Seoul' };
  const { inviteCode } = await addChurch(server.context(), church);
  const minister = await newPhone();
  await createAccount(minister, { name: '김사랑', email: 'first@example.org' });
  await redeemInvite(minister, inviteCode, DEPARTMENT);
  const pin = await setUpDepartment(minister);

  await createAccount(teacher, { name: '한미경' });
  await enterPin(teacher, pin);
  await joinClass(teacher, CLASS);
  await continueRecording(teacher);
  await toggle(teacher, STUDENTS[0]).click();
  await row(teacher, STUDENTS[0]).click();
  await writeMemo(teacher, MEMO);
  await expect(memoStatus(teacher)).toHaveText('Saved');
  await button(teacher, 'Send briefing').click();
  await field(teacher, 'What should your minister know?').fill(BRIEFING);
  await button(teacher, 'Send').click();
  await expect(button(teacher, 'Send briefing')).toBeVisible();
  await back(teacher);
  await back(teacher);

  await comeToForeground(minister);
  await listRow(minister, `New briefing about ${STUDENTS[0]}`).click();
  await expect(shown(minister, BRIEFING)).toBeVisible();
  await field(minister, 'Comment').fill(REPLY);
  await button(minister, 'Send comment').click();
  await expect(field(minister, 'Comment')).toHaveValue('');
  await back(minister);

  await comeToForeground(teacher);
  await listRow(teacher, `Reply about ${STUDENTS[0]}`).click();
  await expect(shown(teacher, REPLY)).toBeVisible();
  await field(teacher, 'Comment').fill('감사합니다');
  expect(await storedText(teacher)).toContain(MEMO);

  await openTab(minister, 'Settings');
  await listRow(minister, 'Admin').click();
  await listRow(minister, 'Members').click();
  await minister.getByRole('button', { name: /Teacher ·/ }).click();
  await button(minister, 'Remove').click();
  await answer(minister, 'Remove');
  await expect(button(minister, 'Remove')).toHaveCount(0);

  await comeToForeground(teacher);
  await expect(teacher.getByRole('alert')).toContainText(
    `A minister removed you from ${DEPARTMENT}`,
  );
  await button(teacher, 'OK').click();
  await expect(button(teacher, 'I have a minister invite code')).toBeVisible();
  const anyOfIt = new RegExp([DEPARTMENT, CLASS, ...STUDENTS, MEMO, BRIEFING, REPLY].join('|'));
  await expect(teacher.locator('body')).not.toContainText(anyOfIt);
  await expect.poll(() => storedText(teacher)).not.toMatch(anyOfIt);
});
