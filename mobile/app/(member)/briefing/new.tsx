import { shownName } from '@ministry-records/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ComposeForm } from '@/components/briefings/compose-form';
import { LoadingScreen } from '@/components/ui/load-state';
import { useBriefingDrafts } from '@/hooks/briefings/message-drafts';
import { useStudentInWeek } from '@/hooks/records/students';
import { useLinkedWeek } from '@/hooks/records/week';
import { isRefusal } from '@/services/api/api-error';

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
