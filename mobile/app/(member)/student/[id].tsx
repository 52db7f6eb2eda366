import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '@/components/forms/loading-screen';
import { StudentPage } from '@/components/student/student-page';
import { useStudentInWeek } from '@/hooks/students';
import { useShownWeek } from '@/hooks/week';

export default function StudentScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, classId, tab } = useLocalSearchParams<{
    id: string;
    classId?: string;
    tab?: string;
  }>();
  const [weekKey] = useShownWeek();
  const found = useStudentInWeek(id, weekKey, classId);
  if (found.data) return <StudentPage {...found.data} opensOnTimeline={tab === 'timeline'} />;
  return <LoadingScreen title={t('records.student.title')} query={found} />;
}
