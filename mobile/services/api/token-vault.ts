import type { TokenVault } from '../session/device';
import { mayHoldEarlierInstall, secretStore } from './secret-store';

const KEY = 'tokens';

export const tokenVault: TokenVault = {
  read: async () => JSON.parse((await secretStore.getItem(KEY)) ?? 'null'),
  write: (tokens) => secretStore.setItem(KEY, JSON.stringify(tokens)),
  clear: () => secretStore.removeItem(KEY),
};

/** A reinstalled app starts signed out. Call this before anything is written at launch. */
export async function forgetEarlierInstall(): Promise<void> {
  if (await mayHoldEarlierInstall()) await tokenVault.clear();
}
