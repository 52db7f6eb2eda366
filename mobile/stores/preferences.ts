import type { Locale } from '@ministry-records/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { randomUUID } from '@/lib/random-uuid';
import { succeeds } from '@/services/session/storage';

/** Facts about this phone. They outlive a sign-out, so none of them may be a department's data. */
interface Preferences {
  deviceId: string;
  /** The server's clock minus the phone's, in milliseconds. */
  clockOffset: number;
  /** Null follows the phone. */
  locale: Locale | null;
  /** False while the account has not been told of a choice. */
  localeSent: boolean;
  hasSignedIn: boolean;
  /** The department last chosen by someone who is in several. */
  departmentId: string | null;
}

export const preferenceStorage = createJSONStorage((): StateStorage => ({
  getItem: AsyncStorage.getItem,
  removeItem: AsyncStorage.removeItem,
  // On a full disk a preference still holds until the app closes.
  setItem: (key: string, value: string) => succeeds(AsyncStorage.setItem(key, value)),
}));

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      deviceId: randomUUID(),
      clockOffset: 0,
      locale: null,
      localeSent: false,
      hasSignedIn: false,
      departmentId: null,
    }),
    { name: 'preferences', storage: preferenceStorage, skipHydration: true },
  ),
);

export async function loadPreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
  // Writes a first launch's device id to disk.
  usePreferences.setState({});
}

export function chooseDepartment(departmentId: string): void {
  usePreferences.setState({ departmentId });
}
