import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ComposeForm } from '@/components/briefings/compose-form';
import { LoadingScreen } from '@/components/forms/loading-screen';
import { useStudentInWeek } from '@/hooks/students';
import { useLinkedWeek } from '@/hooks/week';

export default function BriefingComposeScreen(): ReactElement {
  const { t } = useTranslation();
  const { studentId, classId, week } = useLocalSearchParams<{
    studentId: string;
    classId?: string;
    week?: string;
  }>();
  const found = useStudentInWeek(studentId, useLinkedWeek(week), classId);
  if (!found.data) return <LoadingScreen title={t('briefings.compose.title')} query={found} />;
  return <ComposeForm student={found.data.student} />;
}
