import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, LIMITS, type Named } from '@ministry-records/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SubmitBar } from '@/components/forms/submit-bar';
import { Choice } from '@/components/ui/choice';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { FormField } from '@/components/ui/text-field';
import { useAccount } from '@/hooks/account';
import { useSendBriefing } from '@/hooks/briefings';
import { useDraftOnDisk } from '@/hooks/message-drafts';
import { flashMessage } from '@/lib/toast';

const briefingForm = endpoints.createBriefing.body.pick({ priority: true, body: true });

export function ComposeForm({ student }: { student: Named }): ReactElement {
  const { t } = useTranslation();
  const send = useSendBriefing(student.id);
  const draft = useAccount().messages.for(student.id);
  const { control, subscribe, handleSubmit } = useForm({
    resolver: zodResolver(briefingForm),
    defaultValues: { priority: draft.priority ?? 'normal', body: draft.body },
  });
  const { value: chosen, onChange: choose } = useController({ control, name: 'priority' }).field;
  const leave = useDraftOnDisk(
    student.id,
    subscribe,
    useWatch({ control, name: 'body' }).trim() !== '',
  );

  function finish(): void {
    flashMessage('success', t('briefings.compose.sent'));
    leave();
  }
  const submit = handleSubmit((values) => send.mutate(values, { onSuccess: finish }));

  return (
    <Screen
      title={t('briefings.compose.title')}
      subtitle={student.name}
      footer={<SubmitBar label={t('briefings.compose.send')} change={send} onPress={submit} />}
    >
      <ScrollBody>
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
        <Notice icon={BellOff} text={t('briefings.compose.noPush')} />
        <Notice icon={Lock} text={t('briefings.compose.audience')} />
      </ScrollBody>
    </Screen>
  );
}
