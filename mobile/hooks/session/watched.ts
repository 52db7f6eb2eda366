import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef } from 'react';
import { useStore } from 'zustand';
import type { Account } from '@/services/session/account';
import type { Part } from '@/services/session/versions';
import { useAccount } from './account';

/**
 * Selects again when one of the parts has changed, and renders only if the result has. Whatever in
 * it has not changed keeps its identity.
 */
export function useWatched<Value>(parts: Part[], select: (account: Account) => Value): Value {
  const account = useAccount();
  const last = useRef<{ select: unknown; version: number; value: Value }>(undefined);
  return useStore(account.work.versions, (counts) => {
    const version = parts.reduce((sum, part) => sum + counts[part], 0);
    if (last.current?.select !== select || last.current.version !== version) {
      last.current = {
        select,
        version,
        value: replaceEqualDeep(last.current?.value, select(account)),
      };
    }
    return last.current.value;
  });
}
