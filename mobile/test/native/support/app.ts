import {
  configure,
  fireEvent,
  getMockContext,
  renderRouter,
  screen,
} from 'expo-router/testing-library';
import { randomUUID } from 'node:crypto';
import { findNodeHandle } from 'react-native';
import { device } from '@/stores/device';
import { usePreferences } from '@/stores/preferences';
import { session } from '@/stores/session';

export const PIN = '4821';
export const PASSWORD = 'a-good-password';

configure({ asyncUtilTimeout: 30_000 });

// Screens and the renderer load on first use. Compiling them then would outlast a request's timeout.
const routes = getMockContext('./app');
routes.keys().forEach((path) => routes(path));
findNodeHandle(null);

// A real server answers when it likes, so updates cannot all be wrapped in act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await session.signOut('discard');
  // Both platforms share one server, where a lock also holds for the device.
  usePreferences.setState({ deviceId: randomUUID() });
});

export const newEmail = () => `${randomUUID()}@example.org`;

export function openApp(initialUrl = '/') {
  const app = renderRouter('./app', { initialUrl });
  // renderRouter turns on fake timers, under which no request would finish.
  jest.useRealTimers();
  return app;
}

export const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const fill = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** A person at the API, beside the one on the phone. */
async function atServer(name, body) {
  const tokens = await device.transport(name, { body });
  return {
    tokens,
    call: (route, request = {}) => device.transport(route, request, tokens.accessToken),
  };
}

export const minister = () =>
  atServer('signIn', { email: 'minister@example.org', password: 'demo-password' });

export const newcomer = () =>
  atServer('register', { displayName: '한미경', email: newEmail(), password: PASSWORD });
