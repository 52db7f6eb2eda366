import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '@/components/forms/loading-screen';
import { StudentPage } from '@/components/student/student-page';
import { useStudentInWeek } from '@/hooks/students';
import { useLinkedWeek } from '@/hooks/week';

export default function StudentScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, week, classId } = useLocalSearchParams<{
    id: string;
    week?: string;
    classId?: string;
  }>();
  const found = useStudentInWeek(id, useLinkedWeek(week), classId);
  if (found.data) return <StudentPage {...found.data} />;
  return <LoadingScreen title={t('records.student.title')} query={found} />;
}
