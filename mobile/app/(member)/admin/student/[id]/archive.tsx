import type { Student } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { LinkedStudent } from '@/components/admin/students/linked-student';
import { StudentPlacement } from '@/components/admin/students/placement-form';

const Form = (props: { student: Student }): ReactElement => (
  <StudentPlacement {...props} action="archive" />
);

export default function ArchiveStudentScreen(): ReactElement {
  return <LinkedStudent page={Form} />;
}
