import { router } from 'expo-router';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState, DeviceEventEmitter } from 'react-native';
import { session } from '@/stores/session';
import { minister, newcomer, openApp, PIN, tap } from './support/app';

const appStateListeners = new Set();

// React Native's own stand-in for AppState never calls a listener.
beforeAll(() => {
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** A teacher of a class of her own, with `text` typed in a memo field that still has the focus. */
async function startTyping(text) {
  const { call } = await minister();
  const [{ departmentId }] = (await call('getMe')).memberships;
  const { id: classId } = await call('createClass', { body: { departmentId, name: '새싹반' } });
  const { id } = await call('createStudent', { body: { classId, name: '윤하늘' } });
  const teacher = await newcomer();
  const { joinTicket } = await teacher.call('verifyPin', { body: { pin: PIN } });
  await teacher.call('join', { body: { joinTicket, classId } });
  await session.signIn(teacher.tokens);

  openApp();
  await screen.findByText('0/1');
  router.push({ pathname: '/student/[id]', params: { id, classId } });
  const field = await screen.findByLabelText('This week’s memo');
  fireEvent(field, 'focus');
  fireEvent.changeText(field, text);
  await screen.findByText('Writing');

  const memoOnServer = async () =>
    (await call('getTimeline', { params: { id }, query: {} })).entries[0]?.memo;
  expect(await memoOnServer()).toBeUndefined();
  const expectOnServer = (memo) => waitFor(async () => expect(await memoOnServer()).toBe(memo));
  return { field, expectOnServer };
}

test.each([
  ['hiding the keyboard', () => DeviceEventEmitter.emit('keyboardDidHide', {})],
  [
    'going to the background',
    () => appStateListeners.forEach((listener) => listener('background')),
  ],
  ['going back', () => tap('Back')],
])('%s saves the memo although no blur comes', async (_, leave) => {
  const { expectOnServer } = await startTyping('할머니 병문안 다녀옴');
  await leave();
  await expectOnServer('할머니 병문안 다녀옴');
});

test('a last syllable that arrives after the blur is saved too', async () => {
  const { field, expectOnServer } = await startTyping('많이 나았어');
  fireEvent(field, 'blur');
  fireEvent.changeText(field, '많이 나았어요');
  await expectOnServer('많이 나았어요');
  expect(field).toHaveDisplayValue('많이 나았어요');
});
