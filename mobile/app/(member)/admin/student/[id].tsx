import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentEditor } from '@/components/admin/students/student-editor';
import { LoadingScreen } from '@/components/ui/load-state';
import { useStudent } from '@/hooks/records/students';

export default function EditStudentScreen(): ReactElement {
  const { t } = useTranslation();
  const student = useStudent(useLocalSearchParams<{ id: string }>().id);
  if (!student.data) return <LoadingScreen title={t('admin.students.edit')} query={student} />;
  return <StudentEditor student={student.data} />;
}
