import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, LIMITS, type Named } from '@ministry-records/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice } from '@/components/ui/choice';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { SubmitBar } from '@/components/ui/submit-bar';
import { FormField } from '@/components/ui/text-field';
import { useIsOnlyMinister, useSendBriefing } from '@/hooks/briefings/briefings';
import {
  useDraftOnDisk,
  useStoredDraft,
  type DraftSubject,
} from '@/hooks/briefings/message-drafts';
import { useMembership } from '@/hooks/session/account';

const briefingForm = endpoints.createBriefing.body.pick({ priority: true, body: true });

export function ComposeForm({ student }: { student: Named }): ReactElement {
  const { t } = useTranslation();
  const { departmentId } = useMembership();
  const { id, name: studentName } = student;
  const subject: DraftSubject = {
    id,
    about: { kind: 'briefing', departmentId, studentId: id, studentName },
  };
  const send = useSendBriefing(subject);
  const draft = useStoredDraft(subject);
  const isOnlyMinister = useIsOnlyMinister();
  const { control, subscribe, handleSubmit } = useForm({
    resolver: zodResolver(briefingForm),
    defaultValues: { priority: draft.priority ?? 'normal', body: draft.body },
  });
  const { value: chosen, onChange: choose } = useController({ control, name: 'priority' }).field;
  const hasText = useWatch({ control, name: 'body' }).trim() !== '';
  const leave = useDraftOnDisk(subject, subscribe, { hasText, isSending: send.isPending });
  const submit = handleSubmit((values) => send.mutate(values, { onSuccess: () => leave() }));

  return (
    <Screen
      title={t('briefings.compose.title')}
      subtitle={student.name}
      footer={<SubmitBar label={t('briefings.compose.send')} change={send} onPress={submit} />}
    >
      <ScrollBody>
        {isOnlyMinister && <Notice tone="absent" text={t('briefings.onlyMinister')} />}
        <View
          role="radiogroup"
          aria-label={t('briefings.priority.label')}
          className="flex-row flex-wrap gap-2"
        >
          {briefingForm.shape.priority.options.map((priority) => (
            <View key={priority} className="min-w-[8rem] flex-1">
              <Choice
                title={t(`briefings.priority.${priority}`)}
                checked={priority === chosen}
                disabled={send.isPending}
                onPress={() => choose(priority)}
              />
            </View>
          ))}
        </View>
        <FormField
          control={control}
          name="body"
          label={t('briefings.compose.body')}
          limit={LIMITS.briefing}
          multiline
          className="h-44"
          editable={!send.isPending}
        />
        {!isOnlyMinister && <Notice icon={BellOff} text={t('briefings.compose.noPush')} />}
        <Notice icon={Lock} text={t('briefings.compose.audience')} />
      </ScrollBody>
    </Screen>
  );
}
