import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, LIMITS } from '@ministry-records/core';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SendProblem } from '@/components/ui/send-problem';
import { FormField } from '@/components/ui/text-field';
import { useAddComment, type Thread } from '@/hooks/briefings/briefings';
import {
  useDraftOnDisk,
  useStoredDraft,
  type DraftSubject,
} from '@/hooks/briefings/message-drafts';
import { useMembership } from '@/hooks/session/account';

const commentForm = endpoints.addComment.body.pick({ body: true });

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
  const subject: DraftSubject = {
    id,
    about: { kind: 'comment', departmentId, studentId, studentName },
  };
  const add = useAddComment(subject);
  const { body } = useStoredDraft(subject);
  const form = useForm({ resolver: zodResolver(commentForm), defaultValues: { body } });
  const text = useWatch({ control: form.control, name: 'body' });
  const hasText = text.trim() !== '';
  useDraftOnDisk(subject, form.subscribe, { hasText, isSending: add.isPending });

  function clear(sent: string): void {
    // Whatever was typed while it was on its way stays in the box.
    const typed = form.getValues('body');
    form.reset({ body: typed.startsWith(sent) ? typed.slice(sent.length) : typed });
    onSent();
  }
  const submit = form.handleSubmit((values) =>
    add.mutate(values, { onSuccess: () => clear(values.body) }),
  );

  return (
    <View className="gap-2 px-4 py-2">
      {recipients === 0 && (
        <Notice
          capped
          tone="absent"
          text={t(isAuthor ? 'briefings.onlyMinister' : 'briefings.authorLeft')}
        />
      )}
      <SendProblem error={add.error} />
      <View className="-mr-2 flex-row items-end gap-1">
        <View className="flex-1">
          <FormField
            control={form.control}
            name="body"
            label={t('briefings.thread.comment')}
            limit={text.length > COUNT_FROM ? LIMITS.comment : undefined}
            multiline
            className="max-h-32"
          />
        </View>
        <IconButton
          icon={Send}
          tone="action"
          label={t('briefings.thread.send')}
          disabled={!hasText || add.isPending}
          onPress={submit}
        />
      </View>
    </View>
  );
}
