import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { failureCode } from '@/services/api/api-error';
import { device } from '@/stores/device';

export type Change<Input, Reply = unknown> = UseMutationResult<Reply, Error, Input>;

/**
 * A write that is not queued. It refreshes after a failure too, since only the reply may have been
 * lost, and is forgotten with its screen, since it may hold a PIN or words about a child.
 */
export function useChange<Input, Reply>(
  send: (input: Input) => Promise<Reply>,
  refresh: () => unknown,
): Change<Input, Reply> {
  return useMutation({ mutationFn: send, onSettled: () => void refresh(), gcTime: 0 });
}

/** Keeps one id until the server is known to hold something under it, so a retry makes no duplicate. */
export function useCreation<Input, Reply>(
  send: (input: Input & { id: string }) => Promise<Reply>,
  refresh: () => unknown,
): Change<Input, Reply> {
  const idRef = useRef<string>(undefined);
  return useChange(async (input: Input) => {
    const id = (idRef.current ??= device.newId());
    try {
      const reply = await send({ ...input, id });
      idRef.current = undefined;
      return reply;
    } catch (error) {
      // An earlier try arrived, and the text has been edited since.
      if (failureCode(error) === 'id_taken') idRef.current = undefined;
      throw error;
    }
  }, refresh);
}
