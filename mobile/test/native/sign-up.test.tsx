import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { session } from '@/stores/session';
import { fill, newcomer, newEmail, openApp, PASSWORD, PIN, tap } from './support/app';

async function enterPin(pin) {
  for (const digit of pin) await tap(digit);
}

test('a new teacher creates an account, enters the PIN, picks a class and is on Home', async () => {
  const app = openApp();
  await tap('Create account');
  await fill('Name', '한미경');
  await fill('Email', newEmail());
  await fill('Password', PASSWORD);
  await tap('Create account');

  await enterPin(PIN);
  expect(Haptics.impactAsync).toHaveBeenCalledTimes(PIN.length);
  await tap(/기쁨반/, 'radio');
  await tap('Join 기쁨반');

  expect(await screen.findByText('0/5')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');
  expect(router.canGoBack()).toBe(false);

  const { refreshToken } = JSON.parse(await SecureStore.getItemAsync('tokens'));
  const disk = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(disk).toContain('기쁨반');
  expect(disk).not.toContain(refreshToken);
  expect(disk).not.toContain('joinTicket');
});

test('a link skips no step, a pasted PIN works, and five wrong ones lock the keypad', async () => {
  await session.signIn((await newcomer()).tokens);
  const app = openApp('/pick');
  await fill('PIN, 4 digits', '４８２１');
  await screen.findByText('Choose your class');
  await tap('Back');
  expect(app.getPathname()).toBe('/pin');

  for (let attempt = 1; attempt < 5; attempt += 1) {
    await enterPin('0000');
    await screen.findByText('PIN not recognised');
  }
  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith(
    Haptics.NotificationFeedbackType.Error,
  );
  await enterPin('0000');
  expect(await screen.findByRole('timer')).toHaveTextContent(/Try again in (10:00|9:\d\d)/);
  expect(screen.getByRole('button', { name: '4' })).toBeDisabled();

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('tokens')).toBeNull();
});

test('a reinstall is signed out, though the keychain has kept its tokens', async () => {
  await SecureStore.setItemAsync('tokens', JSON.stringify((await newcomer()).tokens));
  await AsyncStorage.clear();
  openApp();
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync('tokens')).toBeNull();
});

test('tokens that can no longer be decrypted count as signed out', async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce({ code: 'ERR_DECRYPT' });
  openApp();
  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
