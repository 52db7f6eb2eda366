import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { DeviceEventEmitter, Keyboard, Linking, Platform } from 'react-native';
import { session } from '@/stores/session';
import { minister, openApp, tap } from './support/app';

const touchAt = (pageX, pageY) => ({ nativeEvent: { pageX, pageY, touches: [{}] } });

/** Says whether the week switcher took the touch from whatever it began on. */
function drag(from, to) {
  const { props } = screen.root.find(
    ({ type, props }) =>
      type === 'View' && props.onMoveShouldSetResponderCapture && !props.onResponderMove,
  );
  props.onStartShouldSetResponderCapture(touchAt(...from));
  const isTaken = props.onMoveShouldSetResponderCapture(touchAt(...to));
  if (isTaken) act(() => props.onResponderRelease(touchAt(...to)));
  return isTaken;
}

test('a swipe turns the week, a number dials, and Android’s Back ends typing', async () => {
  const { tokens, call } = await minister();
  const [{ departmentId }] = (await call('getMe')).memberships;
  const { classes } = await call('listClasses', { params: { id: departmentId } });
  await session.signIn(tokens);
  openApp();
  await screen.findByText('기쁨반');
  router.navigate(`/class/${classes.find(({ name }) => name === '기쁨반').id}`);
  await screen.findByRole('button', { name: '김하은: Unrecorded' });

  expect(drag([100, 500], [140, 300])).toBe(false);
  expect(drag([100, 500], [300, 510])).toBe(true);
  await screen.findByRole('button', { name: '김하은: Absent' });
  // From iOS 26 the same swipe would otherwise be Back.
  const [roster] = screen.root.findAll(({ props }) => 'fullScreenSwipeEnabled' in props).slice(-1);
  expect([false, 'false']).toContain(roster.props.fullScreenSwipeEnabled);

  await tap(/박서준/, 'link');
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await tap('010-0000-0000', 'link');
  expect(openURL).toHaveBeenCalledWith('tel:01000000000');

  fireEvent(await screen.findByLabelText(/^Memo for/), 'focus');
  await screen.findByText('Done');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(dismiss).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  await waitFor(() =>
    expect(screen.queryAllByText('Done')).toHaveLength(Platform.OS === 'android' ? 0 : 1),
  );
});
