import { briefingField, commentField, hasText } from '@ministry-records/core';
import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toastDiskFailure } from '@/hooks/records/records';
import { useAccount, useMe } from '@/hooks/session/account';
import { useChange } from '@/hooks/session/requests';
import { useWatched } from '@/hooks/session/watched';
import { problemMessage } from '@/hooks/ui/error-text';
import { useLeaveGuard } from '@/hooks/ui/leave-guard';
import { flashMessage } from '@/lib/toast';
import { isRefusal } from '@/services/api/api-error';
import type { MessageDraft } from '@/services/briefings/message-drafts';
import { isOpenTo } from '@/services/session/account';
import { device } from '@/stores/device';

type About = NonNullable<MessageDraft['about']>;

/** The drafts of briefings and of comments, in all the departments that are open to her. */
export function useBriefingDrafts(): (Omit<MessageDraft, 'about'> &
  About & { subjectId: string })[] {
  const open = useMe().memberships.filter(isOpenTo);
  return useWatched(['messageDrafts'], ({ messageDrafts }) =>
    messageDrafts
      .all((about) => open.some(({ departmentId }) => departmentId === about.departmentId))
      .flatMap(([subjectId, { about, ...draft }]) =>
        about ? [{ ...about, ...draft, subjectId }] : [],
      ),
  );
}

interface MessageForm {
  draft: MessageDraft;
  change: (change: Partial<MessageDraft>) => void;
  /** Why the text cannot be sent as it is, once she has tried. */
  problem: string | undefined;
  sending: { error: unknown; isPending: boolean };
  submit: () => void;
}

/**
 * A briefing about a student, or a comment on a briefing. The draft on the phone's disk is the form's
 * only state, so the form empties whenever the message is seen to have arrived.
 */
export function useMessageForm(subjectId: string, about: About, onSent: () => void): MessageForm {
  const { t } = useTranslation();
  const { api, messageDrafts } = useAccount();
  const navigation = useNavigation();
  const draft = useWatched(['messageDrafts'], () => messageDrafts.for(subjectId));
  const [wasTried, setTried] = useState(false);
  const { kind } = about;
  const problem = (kind === 'briefing' ? briefingField : commentField).safeParse(draft.body).error
    ?.issues[0]?.message;

  // What is on its way cannot be called back, so she may leave, and is told how it ended.
  const { mutate, error, isPending } = useChange(async () => {
    await messageDrafts.send(subjectId, about, api, device.newId).catch((failure: unknown) => {
      if (!navigation.isFocused()) flashMessage('error', t('briefings.drafts.keptAfterFailure'));
      throw failure;
    });
    if (!navigation.isFocused()) flashMessage('success', t(`briefings.sent.${kind}`));
  });
  const leave = useLeaveGuard(
    hasText(draft.body) && !isPending,
    () => void messageDrafts.discard(subjectId),
  );

  const arrivedId = useRef(draft.arrivedId);
  useEffect(() => {
    if (!draft.arrivedId || draft.arrivedId === arrivedId.current) return;
    arrivedId.current = draft.arrivedId;
    if (kind === 'comment') onSent();
    else if (!hasText(draft.body)) leave(onSent);
  });

  return {
    draft,
    change: async (change) => {
      if (!(await messageDrafts.update(subjectId, { ...change, about }))) toastDiskFailure();
    },
    problem: wasTried && problem ? problemMessage(problem) : undefined,
    sending: { isPending, error: draft.unconfirmedId || isRefusal(error) ? error : null },
    submit: () => {
      setTried(problem !== undefined);
      if (!problem) mutate(undefined);
    },
  };
}
