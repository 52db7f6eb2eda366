import { useEffect, useRef, useState, type RefObject } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useReread } from '@/hooks/records/department-refresh';
import { toastDiskFailure, useWatched } from '@/hooks/records/records';
import { useAccount } from '@/hooks/session/account';
import { useCreation, type Change } from '@/hooks/session/mutations';
import { useLeaveGuard } from '@/hooks/ui/leave-guard';
import { flashMessage } from '@/lib/toast';
import type { MessageDraft } from '@/services/briefings/message-drafts';

/** What a draft is about: a student for a briefing, or a briefing for a comment. */
export interface DraftSubject {
  id: string;
  about: NonNullable<MessageDraft['about']>;
}

export function useStoredDraft({ id }: DraftSubject): MessageDraft {
  const { messageDrafts } = useAccount();
  return useWatched(messageDrafts, () => messageDrafts.for(id));
}

/**
 * Copies a form to the phone's disk as it is typed, and on leaving asks whether to keep it.
 * What is on its way cannot be called back, so then she just leaves, and is told how it ended.
 */
export function useDraftOnDisk<Values extends MessageDraft>(
  subject: DraftSubject,
  subscribe: UseFormSubscribe<Values>,
  { hasText, isSending }: { hasText: boolean; isSending: boolean },
): ReturnType<typeof useLeaveGuard> {
  const { t } = useTranslation();
  const { messageDrafts } = useAccount();
  const { id, about } = subject;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: async ({ values }) => {
          if (!(await messageDrafts.update(id, { ...values, about }))) toastDiskFailure();
        },
      }),
    [messageDrafts, id, about, subscribe],
  );
  const mayHaveArrived = {
    title: t('briefings.drafts.mayHaveArrived'),
    message: t('briefings.drafts.mayHaveArrivedHint'),
  };
  return useLeaveGuard(
    hasText && !isSending,
    () => void messageDrafts.discard(id),
    useStoredDraft(subject).unconfirmedId ? mayHaveArrived : undefined,
  );
}

/**
 * The id is kept with the draft, so sending again makes no duplicate even after a restart. The form
 * holds it too, since a try that she walked away from may arrive, and clear the draft, while it is open.
 */
function useKeptId(subject: DraftSubject): RefObject<string | undefined> {
  const { messageDrafts } = useAccount();
  const [keptId] = useState(() => {
    let id = messageDrafts.for(subject.id).unconfirmedId;
    return {
      get current(): string | undefined {
        return id;
      },
      set current(unconfirmedId) {
        id = unconfirmedId;
        void messageDrafts.update(subject.id, { unconfirmedId, about: subject.about });
      },
    };
  });
  return keptId;
}

export function useDraftSending<Input extends MessageDraft>(
  subject: DraftSubject,
  send: (input: Input & { id: string }) => Promise<unknown>,
): Change<Input> {
  const { t } = useTranslation();
  const { messageDrafts } = useAccount();
  const hasLeft = useRef(false);
  useEffect(() => {
    hasLeft.current = false;
    return () => void (hasLeft.current = true);
  }, []);

  async function sendAndTell(input: Input & { id: string }): Promise<void> {
    try {
      await send(input);
    } catch (error) {
      if (hasLeft.current) flashMessage('error', t('briefings.drafts.keptAfterFailure'));
      throw error;
    }
    if (messageDrafts.for(subject.id).body === input.body) await messageDrafts.discard(subject.id);
    const { kind } = subject.about;
    if (kind === 'briefing' || hasLeft.current)
      flashMessage('success', t(`briefings.sent.${kind}`));
  }
  return useCreation(sendAndTell, useReread('briefings'), useKeptId(subject));
}
