import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentPage } from '@/components/student/student-page';
import { LoadState } from '@/components/ui/load-state';
import { Screen, ScrollBody } from '@/components/ui/screen';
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
  return (
    <Screen title={t('records.student.title')}>
      <ScrollBody>
        <LoadState query={found} />
      </ScrollBody>
    </Screen>
  );
}
