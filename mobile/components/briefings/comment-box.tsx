import { hasText, LIMITS } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Notice, SendProblem, TextField } from '@/components/ui';
import type { Thread } from '@/hooks/briefings/briefings';
import { useMessageForm } from '@/hooks/briefings/message-drafts';
import { useMembership } from '@/hooks/session/account';

// Above the keyboard, a counter is worth its line only near the limit.
const COUNT_FROM = LIMITS.comment * 0.8;

interface CommentBoxProps {
  thread: Thread;
  studentName: string;
  onSent: () => void;
}

export function CommentBox({ thread, studentName, onSent }: CommentBoxProps): ReactElement {
  const { t } = useTranslation();
  const { id, departmentId, studentId, authorId, recipients } = thread;
  const isAuthor = useMembership().userId === authorId;
  const about = { kind: 'comment', departmentId, studentId, studentName } as const;
  const { draft, change, problem, sending, submit } = useMessageForm(id, about, onSent);

  return (
    <View className="gap-2 px-4 py-2">
      {recipients === 0 && (
        <Notice
          capped
          tone="absent"
          text={t(isAuthor ? 'briefings.onlyMinister' : 'briefings.authorLeft')}
        />
      )}
      <SendProblem error={sending.error} />
      <View className="-mr-2 flex-row items-end gap-1">
        <View className="flex-1">
          <TextField
            value={draft.body}
            onChangeText={(body) => change({ body })}
            error={problem}
            label={t('briefings.thread.comment')}
            limit={draft.body.length > COUNT_FROM ? LIMITS.comment : undefined}
            multiline
            className="max-h-32"
          />
        </View>
        <IconButton
          icon="send"
          tone="action"
          label={t('briefings.thread.send')}
          disabled={!hasText(draft.body) || sending.isPending}
          onPress={submit}
        />
      </View>
    </View>
  );
}
