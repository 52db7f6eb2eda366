import { useCallback, useSyncExternalStore } from 'react';
import { useAccount } from '@/hooks/session/account';
import { ApiError } from '@/services/api/api-error';
import { device } from '@/stores/device';
import { usePinMemory } from '@/stores/sign-up';

const LOCK_SECONDS = 600;
const TICK_MS = 250;

const asClock = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** When the lock that a failure reports will end, or 0 if it reports none. */
export function lockEnd(error: unknown): number {
  return error instanceof ApiError && error.lockedUntil ? Date.parse(error.lockedUntil) : 0;
}

/** A lock's countdown as m:ss, or null once it has ended. */
export function useTimeLeft(until: number): string | null {
  // It ticks on after the end, since the server may yet correct a phone clock that ran ahead.
  const tick = useCallback(
    (onTick: () => void) => {
      const timer = until ? setInterval(onTick, TICK_MS) : undefined;
      return () => clearInterval(timer);
    },
    [until],
  );
  return useSyncExternalStore(tick, () => {
    const seconds = Math.ceil((until - device.now()) / 1000);
    return seconds > 0 ? asClock(Math.min(seconds, LOCK_SECONDS)) : null;
  });
}

interface PinLock {
  /** As m:ss, or null when entry is open. */
  timeLeft: string | null;
  /** Passes a failure on, after starting the countdown if it was the lock. */
  noteLock: (error: unknown) => never;
}

/** The lock that wrong PINs and wrong invite codes share. */
export function usePinLock(): PinLock {
  const { userId } = useAccount().api;
  return {
    timeLeft: useTimeLeft(usePinMemory(({ lock }) => (lock?.userId === userId ? lock.until : 0))),
    noteLock: (error) => {
      const until = lockEnd(error);
      if (until) usePinMemory.setState({ lock: { userId, until } });
      throw error;
    },
  };
}
