import { DEMO } from '../backend/src/cli/demo-data';
import {
  button,
  comeToForeground,
  loseSignal,
  MINISTER,
  openAs,
  regainSignal,
  shown,
  storedText,
  SUBSTITUTE,
  TEACHER,
  YOUTH_MINISTER,
} from './support/phone';
import { continueRecording, rosterOf, row, strip } from './support/records';
import { answer, back, listRow, openTab, unreadDot } from './support/screens';
import { MINUTE, THIS_WEEK } from './support/server';
import { field, loseNextReply } from './support/sign-up';
import { expect, test } from './support/test';

const STUDENT = '강수아';

const body = (page) => field(page, 'What should your minister know?');

const unreadCount = (page) => page.getByTestId('unread-count');

async function openCompose(page) {
  await continueRecording(page);
  await row(page, STUDENT).click();
  await button(page, 'Send briefing').click();
}

async function briefingsAbout(person, name) {
  const { briefings } = await person.call('listBriefings');
  return briefings.filter(({ studentName }) => studentName === name);
}

test('check 7: a reply to an urgent briefing reaches the teacher’s Home, unread', async ({
  page,
  newPhone,
  server,
}) => {
  await openAs(page, server, TEACHER);
  await openCompose(page);
  await body(page).fill('She cried through the service.\nCould you call her mother?');
  await page.getByRole('radio', { name: 'Urgent' }).click();
  await button(page, 'Send').click();
  await expect(button(page, 'Send briefing')).toBeVisible();
  await back(page);
  await back(page);

  const minister = await newPhone();
  await openAs(minister, server, MINISTER);
  await expect(unreadDot(listRow(minister, `New briefing about ${STUDENT}`))).toBeVisible();
  await expect(unreadCount(minister)).toHaveText('2');
  await openTab(minister, 'Briefings');
  const inBox = listRow(minister, STUDENT);
  await expect(inBox).toContainText('She cried through the service.');
  await expect(inBox).toContainText('Urgent');
  await expect(inBox).toContainText(/call her mother.*소망반/);
  await expect(unreadDot(inBox)).toBeVisible();
  await inBox.click();
  await field(minister, 'Comment').fill('I will call on Tuesday.');
  await button(minister, 'Send comment').click();
  await expect(field(minister, 'Comment')).toHaveValue('');
  await expect(shown(minister, 'I will call on Tuesday.')).toBeVisible();
  await back(minister);
  await expect(inBox).toBeVisible();
  await expect(unreadDot(inBox)).toHaveCount(0);
  await expect(unreadCount(minister)).toHaveText('1');

  await comeToForeground(page);
  const card = listRow(page, `Reply about ${STUDENT}`);
  await expect(card).toContainText('I will call on Tuesday.');
  await expect(unreadDot(card)).toBeVisible();
  await listRow(page, 'All notifications').click();
  await expect(page).toHaveURL(/notifications/);
  await expect(unreadDot(card)).toBeVisible();
  await back(page);
  await card.click();
  await expect(shown(page, 'Briefing · Open')).toBeVisible();
  await expect(button(page, 'Close briefing')).toHaveCount(0);
  await back(page);
  await expect(listRow(page, 'All notifications')).toBeVisible();
  await expect(card).toHaveCount(0);

  const colleague = await newPhone();
  await openAs(colleague, server, SUBSTITUTE, '/briefings');
  await expect(shown(colleague, 'No briefings')).toBeVisible();
  const [{ id }] = await briefingsAbout(await server.as(TEACHER), STUDENT);
  await colleague.goto(`/briefing/${id}`);
  await expect(shown(colleague, 'No access')).toBeVisible();
  await expect(shown(colleague, /Only members of that department/)).toHaveCount(0);
});

test('a briefing keeps its text through refusals, Back, a move, no signal and a lost reply, and arrives once', async ({
  page,
  server,
}) => {
  const teacher = await openAs(page, server, TEACHER);
  await openCompose(page);
  await button(page, 'Send').click();
  await expect(shown(page, 'Please fill this in')).toBeVisible();
  await body(page).fill('가'.repeat(1001));
  await expect(shown(page, 'This is too long')).toBeVisible();

  await body(page).fill('수아가 요즘 말이 없어요.');
  await back(page);
  await answer(page, 'Cancel');
  await page.goBack();
  await answer(page, 'Cancel');
  const minister = await server.as(MINISTER);
  const { id } = (await rosterOf(server, '소망반')).students[0];
  await minister.call('updateStudent', {
    params: { id },
    body: { classId: (await rosterOf(server)).classId, fromWeek: THIS_WEEK },
  });
  const noticesMove = page.waitForResponse(`**/api/students/${id}`);
  await page.clock.setSystemTime(Date.now() + MINUTE);
  await comeToForeground(page);
  await noticesMove;
  await loseSignal(page);
  await button(page, 'Send').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Needs connection' })).toBeVisible();
  await expect(body(page)).toHaveValue('수아가 요즘 말이 없어요.');

  await regainSignal(page);
  await loseNextReply(page, '/briefings');
  await button(page, 'Send').click();
  await expect(shown(page, 'Briefing sent')).toBeVisible();
  await expect(page).toHaveURL(/\/student\//);
  expect(await briefingsAbout(teacher, STUDENT)).toMatchObject([
    { body: '수아가 요즘 말이 없어요.', priority: 'normal' },
  ]);

  await openTab(page, 'This week');
  await button(page, 'Send briefing').click();
  await body(page).fill('On its way');
  const heldRequest = new Promise((hold) => page.route('**/api/briefings', hold, { times: 1 }));
  await button(page, 'Send').click();
  await expect(body(page)).not.toBeEditable();
  await back(page);
  await expect(page).toHaveURL(/\/student\//);
  await (await heldRequest).continue();
  await expect.poll(() => briefingsAbout(teacher, STUDENT)).toHaveLength(2);
  await expect.poll(() => storedText(page)).not.toContain('On its way');

  await button(page, 'Send briefing').click();
  await body(page).fill('Never mind');
  await page.goBack();
  await answer(page, 'Discard and leave');
  await expect(page).toHaveURL(/\/student\//);
  await page.goBack();
  await expect(strip(page)).toBeVisible();
});

test('a minister closes and reopens; a comment reopens, even one edited after a lost reply', async ({
  page,
  newPhone,
  server,
}) => {
  const minister = await openAs(page, server, MINISTER, '/briefings');
  await listRow(page, '문시우').click();
  await button(page, 'Close briefing').click();
  await button(page, 'Reopen briefing').click();
  await button(page, 'Close briefing').click();
  await expect(shown(page, 'Briefing · Closed')).toBeVisible();
  await back(page);
  await expect(listRow(page, '임건우')).toBeVisible();
  await expect(listRow(page, '문시우')).toHaveCount(0);

  const phone = await newPhone();
  await openAs(phone, server, TEACHER, '/briefings');
  await openTab(phone, 'Closed');
  await listRow(phone, '문시우').click();
  await field(phone, 'Comment').fill('Still no answer');
  await button(phone, 'Student’s records').click();
  await expect(button(phone, 'Send briefing')).toBeVisible();
  await back(phone);
  await back(phone);
  await answer(phone, 'Cancel');
  await loseNextReply(phone, '/briefings/*/comments');
  await button(phone, 'Send comment').click();
  await expect(phone.getByRole('alert')).toContainText(/not sent/i);
  await field(phone, 'Comment').fill('She answered today');
  await button(phone, 'Send comment').click();
  await expect(field(phone, 'Comment')).toHaveValue('');
  await expect(shown(phone, 'Still no answer')).toBeVisible();
  await expect(shown(phone, 'Briefing · Open')).toBeVisible();

  const [{ id }] = await briefingsAbout(minister, '문시우');
  const { comments } = await minister.call('getBriefing', { params: { id } });
  expect(comments.map(({ body }) => body)).toEqual(['Still no answer', 'She answered today']);
});

test('the box and the notifications load a page at a time, and say when they cannot', async ({
  page,
  server,
}) => {
  const teacher = await server.as(TEACHER);
  const studentId = (await rosterOf(server, '소망반')).students[0].id;
  for (let number = 1; number <= 60; number += 1) {
    await teacher.call('createBriefing', {
      body: { studentId, priority: 'normal', body: `Note ${number}` },
    });
  }
  const requests = [];
  page.on('request', (request) => requests.push(new URL(request.url())));
  const nextPages = (path) =>
    requests.filter((url) => url.pathname === path && url.searchParams.has('cursor'));
  const scrollTo = (oldest) =>
    expect(async () => {
      await page.mouse.move(195, 400);
      await page.mouse.wheel(0, 3000);
      await expect(oldest).toBeInViewport({ timeout: 500 });
    }).toPass();

  await openAs(page, server, MINISTER);
  const onHome = listRow(page, 'New briefing about');
  await expect(onHome).toHaveText([/문시우.*Urgent/s, /Note 60/, /Note 59/]);
  await expect(unreadCount(page)).toHaveText('9+');
  await listRow(page, 'All notifications').click();
  await scrollTo(listRow(page, 'New briefing about 서지호'));
  expect(nextPages('/api/notifications')).toHaveLength(1);
  await back(page);

  await openTab(page, 'Briefings');
  await expect(listRow(page, `(문시우|${STUDENT})`).first()).toContainText('Urgent');
  expect(nextPages('/api/briefings')).toHaveLength(0);
  await scrollTo(listRow(page, '임건우'));
  expect(nextPages('/api/briefings')).toHaveLength(1);
  expect(
    requests.filter(({ pathname }) => /^\/api\/(briefings|students)\//.test(pathname)),
  ).toEqual([]);

  await listRow(page, '임건우').click();
  await back(page);
  await expect(listRow(page, '임건우')).toBeInViewport();

  await loseSignal(page);
  await openTab(page, 'Closed');
  await expect(shown(page, 'Needs connection').first()).toBeVisible();
  await regainSignal(page);
  await expect(listRow(page, '서지호')).toBeVisible();
});

test('news from another department is listed, names it and switches nothing, and a closed thread is still found', async ({
  page,
  server,
}) => {
  const [teacher, minister, youth] = [
    await server.as(TEACHER),
    await server.as(MINISTER),
    await server.as(YOUTH_MINISTER),
  ];
  const { joinTicket } = await teacher.call('verifyPin', { body: { pin: DEMO.youthPin } });
  const { departmentId } = await teacher.call('join', { body: { joinTicket, classId: null } });
  const { rosters } = await teacher.call('listRosters', {
    params: { id: departmentId, weekKey: THIS_WEEK },
  });
  const askAndAnswer = async (answerer, studentId, status) => {
    const { id } = await teacher.call('createBriefing', {
      body: { studentId, priority: 'urgent', body: 'Asked' },
    });
    await answerer.call('addComment', { params: { id }, body: { body: 'Answered' } });
    await answerer.call('updateBriefing', { params: { id }, body: { status } });
  };
  await askAndAnswer(youth, rosters[0].students[0].id, 'open');
  const { students } = await rosterOf(server, '소망반');
  for (const { id } of students.slice(0, 3)) await askAndAnswer(minister, id, 'closed');

  await openAs(page, server, TEACHER);
  const elsewhere = listRow(page, 'Reply about 남태윤');
  await expect(elsewhere).toContainText(/Urgent.*중고등부/);
  await expect(unreadCount(page)).toHaveText('5');
  await listRow(page, 'More unread').click();
  await expect(listRow(page, STUDENT)).toBeVisible();
  await expect(listRow(page, '남태윤')).toContainText('중고등부');
  await openTab(page, 'Home');
  await elsewhere.click();
  await expect(shown(page, '중고등부 · Open')).toBeVisible();
  await expect(shown(page, 'Answered')).toHaveCount(1);
  await back(page);
  await expect(page.getByRole('heading', { name: '소망반' })).toBeVisible();
  await expect(unreadCount(page)).toHaveText('4');
});

test('a minister is told beforehand when her words would reach nobody', async ({
  page,
  server,
}) => {
  const teacher = await server.as(TEACHER);
  await teacher.call('endMembership', { params: { id: teacher.membership.id } });
  await openAs(page, server, MINISTER, '/briefings');
  await listRow(page, '문시우').click();
  await expect(shown(page, /^The writer has left the department/)).toBeVisible();
  await button(page, 'Student’s records').click();
  await button(page, 'Send briefing').click();
  await expect(shown(page, /^You are the only minister/)).toBeVisible();
});
