import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// Readable while the phone is locked, so that a sync in progress can finish; never in a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Android can lose the key to an entry. It will never be read again, so it counts as missing. */
function missingIfUndecryptable(error: { code?: string }): null {
  if (error.code === 'ERR_DECRYPT') return null;
  throw error;
}

export const secretStore = {
  getItem: (key: string): Promise<string | null> =>
    SecureStore.getItemAsync(key, options).catch(missingIfUndecryptable),
  setItem: (key: string, value: string): Promise<void> =>
    SecureStore.setItemAsync(key, value, options),
  removeItem: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options),
};

/** An iPhone's keychain outlives an uninstall, and the app's other storage does not. */
export const mayHoldEarlierInstall = async (): Promise<boolean> =>
  (await AsyncStorage.getAllKeys()).length === 0;
