import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ComposeForm } from '@/components/briefings/compose-form';
import { LoadingScreen } from '@/components/forms/loading-screen';
import { useStudentInWeek } from '@/hooks/students';
import { useLinkedWeek } from '@/hooks/week';
import { isRefusal } from '@/services/api/api-error';

export default function BriefingComposeScreen(): ReactElement {
  const { t } = useTranslation();
  const { studentId, classId, week } = useLocalSearchParams<{
    studentId: string;
    classId?: string;
    week?: string;
  }>();
  const found = useStudentInWeek(studentId, useLinkedWeek(week), classId);
  // Held once known, so that the text outlives the student being moved to another class meanwhile.
  const [student, setStudent] = useState(found.data?.student);
  if (!student && found.data) setStudent(found.data.student);
  if (!student || isRefusal(found.error))
    return <LoadingScreen title={t('briefings.compose.title')} query={found} />;
  return <ComposeForm student={student} />;
}
