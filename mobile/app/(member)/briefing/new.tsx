import { endpoints, LIMITS, shownName, type Named } from '@ministry-records/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Choice, LoadingScreen, Notice, ScrollScreen, SubmitBar, TextField } from '@/components/ui';
import { useIsOnlyMinister } from '@/hooks/briefings/briefings';
import { useBriefingDrafts, useMessageForm } from '@/hooks/briefings/message-drafts';
import { useStudentInWeek } from '@/hooks/records/students';
import { useLinkedWeek } from '@/hooks/records/week';
import { useMembership } from '@/hooks/session/account';
import { leaveAsSaved } from '@/lib/navigation';
import { isRefusal } from '@/services/api/api-error';

function ComposeForm({ student }: { student: Named }): ReactElement {
  const { t } = useTranslation();
  const { departmentId } = useMembership();
  const { id, name: studentName } = student;
  const about = { kind: 'briefing', departmentId, studentId: id, studentName } as const;
  const onSent = (): void => leaveAsSaved(t('briefings.sent.briefing'));
  const { draft, change, problem, sending, submit } = useMessageForm(id, about, onSent);
  const isOnlyMinister = useIsOnlyMinister();

  return (
    <ScrollScreen
      title={t('briefings.compose.title')}
      subtitle={student.name}
      footer={<SubmitBar label={t('briefings.compose.send')} change={sending} onPress={submit} />}
    >
      {isOnlyMinister && <Notice tone="absent" text={t('briefings.onlyMinister')} />}
      <View
        role="radiogroup"
        aria-label={t('briefings.priority.label')}
        className="flex-row flex-wrap gap-2"
      >
        {endpoints.createBriefing.body.shape.priority.options.map((priority) => (
          <View key={priority} className="min-w-[8rem] flex-1">
            <Choice
              title={t(`briefings.priority.${priority}`)}
              checked={priority === (draft.priority ?? 'normal')}
              disabled={sending.isPending}
              onPress={() => change({ priority })}
            />
          </View>
        ))}
      </View>
      <TextField
        value={draft.body}
        onChangeText={(body) => change({ body })}
        error={problem}
        label={t('briefings.compose.body')}
        limit={LIMITS.briefing}
        multiline
        className="h-44"
        editable={!sending.isPending}
      />
      {!isOnlyMinister && <Notice icon="bellOff" text={t('briefings.compose.noPush')} />}
      <Notice icon="lock" text={t('briefings.compose.audience')} />
    </ScrollScreen>
  );
}

export default function BriefingComposeScreen(): ReactElement {
  const { t } = useTranslation();
  const { studentId, classId, week } = useLocalSearchParams<{
    studentId: string;
    classId?: string;
    week?: string;
  }>();
  const found = useStudentInWeek(studentId, useLinkedWeek(week), classId);
  const draft = useBriefingDrafts().find(({ subjectId }) => subjectId === studentId);
  // Held once known, so that the text outlives the student being moved to another class meanwhile.
  const [name, setName] = useState(draft?.studentName);
  if (!name && found.data) setName(shownName(found.data.student));
  if (!name || isRefusal(found.error))
    return <LoadingScreen title={t('briefings.compose.title')} query={found} />;
  return <ComposeForm student={{ id: studentId, name }} />;
}
