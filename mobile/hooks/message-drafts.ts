import { useEffect } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';
import type { MessageDraft } from '@/services/message-drafts';
import { useAccount } from './account';
import { useCreation, type Change } from './changes';
import { useLeaveGuard } from './leave-guard';
import { useNewsRefresh } from './notifications';
import { toastDiskFailure } from './records';

/** Copies a form to the phone's disk as it is typed, and on leaving asks whether to keep it. */
export function useDraftOnDisk<Values extends MessageDraft>(
  subjectId: string,
  subscribe: UseFormSubscribe<Values>,
  hasText: boolean,
): ReturnType<typeof useLeaveGuard> {
  const { messages } = useAccount();
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: async ({ values }) => {
          if (!(await messages.update(subjectId, values))) toastDiskFailure();
        },
      }),
    [messages, subjectId, subscribe],
  );
  return useLeaveGuard(hasText, () => void messages.discard(subjectId));
}

/** The id is kept with the draft, so sending again makes no duplicate even after a restart. */
export function useDraftSending<Input extends MessageDraft>(
  subjectId: string,
  send: (input: Input & { id: string }) => Promise<unknown>,
): Change<Input> {
  const { messages } = useAccount();
  return useCreation<Input, unknown>(
    async (input) => {
      await send(input);
      if (messages.for(subjectId).body === input.body) await messages.discard(subjectId);
    },
    useNewsRefresh(),
    {
      get current(): string | undefined {
        return messages.for(subjectId).unconfirmedId;
      },
      set current(unconfirmedId) {
        void messages.update(subjectId, { unconfirmedId });
      },
    },
  );
}
