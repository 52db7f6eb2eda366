import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentPage } from '@/components/student/student-page';
import { LoadingScreen } from '@/components/ui';
import { useStudentInWeek } from '@/hooks/records/students';
import { useShownWeek } from '@/hooks/records/week';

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
  return <LoadingScreen title={t('student.title')} query={found} />;
}
