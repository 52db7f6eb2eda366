import type { Student } from '@ministry-records/core';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingScreen } from '@/components/ui/loading-screen';
import { useStudent } from '@/hooks/records/students';

/** Shows a page once the student in the link is known. */
export function LinkedStudent({
  page: Page,
}: {
  page: (props: { student: Student }) => ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const student = useStudent(useLocalSearchParams<{ id: string }>().id);
  const { refetch } = student;
  // A teacher may have marked her since she was read.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);
  if (!student.data) return <LoadingScreen title={t('admin.students.edit')} query={student} />;
  return <Page student={student.data} />;
}
