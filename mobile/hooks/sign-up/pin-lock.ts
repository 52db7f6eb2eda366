import { useAccount } from '@/hooks/session/account';
import { usePinMemory } from '@/stores/sign-up';
import { lockEnd, useTimeLeft } from './time-left';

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
