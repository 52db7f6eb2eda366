import { API_ROOT } from '@ministry-records/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { randomUUID } from '@/lib/random-uuid';
import { tokenVault } from '@/services/api/token-vault';
import { createTransport } from '@/services/api/transport';
import type { Device } from '@/services/session/device';
import { isInFront } from '@/services/session/foreground';
import { ServerClock } from '@/services/session/server-clock';
import { setOnline, useConnection } from './connection';
import { usePreferences } from './preferences';

const clock = new ServerClock(() => Date.now(), {
  get: () => usePreferences.getState().clockOffset,
  set: (clockOffset) => usePreferences.setState({ clockOffset }),
});

const transport = createTransport({
  // The web build is served by the API's own server.
  baseURL: Platform.OS === 'web' ? API_ROOT : Constants.expoConfig?.extra?.apiUrl,
  deviceId: () => usePreferences.getState().deviceId,
  clock,
  onReachability: setOnline,
});

/** This phone. `device.now` is the only clock that the app reads. */
export const device: Device = {
  storage: AsyncStorage,
  vault: tokenVault,
  transport: async (...call) => {
    // A browser's disk answers at once, before the next screen is painted. Out of sight, timers may not run.
    if (Platform.OS === 'web' && isInFront()) await new Promise((resolve) => setTimeout(resolve));
    return transport(...call);
  },
  now: clock.now,
  newId: randomUUID,
  canAsk: () => isInFront() && useConnection.getState().online,
  // Phones have no tabs, and a page served over plain HTTP has no locks.
  alone: async (work) => globalThis.navigator?.locks?.request('refresh', work) ?? work(),
  schedule: (task, pauseMs) => {
    const timer = setTimeout(task, pauseMs);
    return () => clearTimeout(timer);
  },
};
