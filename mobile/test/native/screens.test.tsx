import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import { colorScheme } from 'nativewind';
import { COLOR_TOKENS, FONTS } from '@/constants/theme';
import { session } from '@/stores/session';
import { fill, minister, openApp, tap } from './support/app';

const styleOf = (element) => StyleSheet.flatten(element.props.style) ?? {};

/** A class that did not compile, or that a component ignored, leaves text with no font or colour. */
function expectAllStyled() {
  const hosts = screen.root.findAll(({ type }) => typeof type === 'string');
  const leftOver = hosts.flatMap(({ props }) => props.className ?? []);
  expect(leftOver.filter((name) => !name.startsWith('lucide'))).toEqual([]);
  const texts = hosts.filter(({ type }) => type === 'Text' || type === 'TextInput');
  expect(texts.length).toBeGreaterThan(2);
  for (const text of texts) {
    expect(styleOf(text)).toMatchObject({
      fontFamily: expect.stringMatching(/^Pretendard-/),
      color: expect.stringMatching(/^(#|rgb)/),
    });
  }
}

async function openAsMinister() {
  const { tokens, call } = await minister();
  const [{ departmentId }] = (await call('getMe')).memberships;
  const { classes } = await call('listClasses', { params: { id: departmentId } });
  const classId = classes.find(({ name }) => name === '소망반').id;
  const { students } = await call('listStudents', { params: { id: classId }, query: {} });
  await session.signIn(tokens);
  openApp();
  await screen.findByText('기쁨반');
  return { classId, student: students[0] };
}

test('Welcome has its sizes, font and colours, in light and dark', async () => {
  openApp('/create-account');
  const button = await screen.findByRole('button', { name: 'Create account' });
  expectAllStyled();
  expect(styleOf(button)).toMatchObject({ minHeight: 56, borderRadius: 16 });
  expect(styleOf(button).backgroundColor.toUpperCase()).toBe(COLOR_TOKENS.light.brand);

  const name = styleOf(screen.getByLabelText('Name'));
  expect(name).toMatchObject({ fontSize: 16, fontFamily: FONTS.regular });
  expect(name).not.toHaveProperty('lineHeight');

  act(() => colorScheme.set('dark'));
  expect(styleOf(button).backgroundColor.toUpperCase()).toBe(COLOR_TOKENS.dark.brand);
  act(() => colorScheme.set('light'));
});

test('the main screens render with their styles', async () => {
  const { classId, student } = await openAsMinister();
  expectAllStyled();
  for (const [address, landmark] of [
    ['/department', /enrolled/],
    ['/briefings', /임건우/],
    ['/settings', 'Language'],
    [`/class/${classId}`, student.name],
    [`/student/${student.id}?classId=${classId}`, 'This week’s memo'],
    ['/admin', '소망반'],
  ]) {
    router.navigate(address);
    await waitFor(() => expect(screen).toHavePathname(address.split('?')[0]));
    await screen.findAllByText(landmark);
    expectAllStyled();
  }
});

test('a form scrolls to the focused field when the keyboard comes, and VoiceOver hears its error', async () => {
  const { student } = await openAsMinister();
  router.navigate(`/admin/student/${student.id}`);
  await screen.findByLabelText(/Guardian note/);
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_content, found) => found(0, 400), blur: jest.fn() });
  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 300 } });
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 364 });

  const say = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();
  await fill('Name', '');
  await tap('Save');
  const { children } = (await screen.findByRole('alert')).props;
  // TalkBack reads the alert by itself.
  const expected = Platform.OS === 'ios' ? [children] : [];
  await waitFor(() => expect(say.mock.calls.map(([text]) => text)).toEqual(expected));
});
