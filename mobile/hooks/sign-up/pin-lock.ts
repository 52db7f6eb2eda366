import { useCallback, useSyncExternalStore } from 'react';
import { useAccount } from '@/hooks/account';
import { ApiError } from '@/services/api/api-error';
import { device } from '@/stores/device';
import { usePinMemory } from '@/stores/sign-up';

const LOCK_SECONDS = 600;
const TICK_MS = 250;

interface PinLock {
  /** As m:ss, or null when entry is open. */
  timeLeft: string | null;
  /** Passes a failure on, after starting the countdown if it was the lock. */
  noteLock: (error: unknown) => never;
}

const asClock = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** The lock that wrong PINs and wrong invite codes share. */
export function usePinLock(): PinLock {
  const { userId } = useAccount().api;
  const until = usePinMemory(({ lock }) => (lock?.userId === userId ? lock.until : 0));
  // It ticks on after the end, since the server may yet correct a phone clock that ran ahead.
  const tick = useCallback(
    (onTick: () => void) => {
      const timer = until ? setInterval(onTick, TICK_MS) : undefined;
      return () => clearInterval(timer);
    },
    [until],
  );
  const timeLeft = useSyncExternalStore(tick, () => {
    const seconds = Math.ceil((until - device.now()) / 1000);
    return seconds > 0 ? asClock(Math.min(seconds, LOCK_SECONDS)) : null;
  });
  return {
    timeLeft,
    noteLock: (error) => {
      if (error instanceof ApiError && error.lockedUntil) {
        usePinMemory.setState({ lock: { userId, until: Date.parse(error.lockedUntil) } });
      }
      throw error;
    },
  };
}
