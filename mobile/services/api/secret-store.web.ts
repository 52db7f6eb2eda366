// Browsers have no keychain, and expo-secure-store rejects there.
export { default as secretStore } from '@react-native-async-storage/async-storage';

export const mayHoldEarlierInstall = (): Promise<boolean> => Promise.resolve(false);
