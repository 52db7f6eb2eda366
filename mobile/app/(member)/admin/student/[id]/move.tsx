import type { Student } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { LinkedStudent } from '@/components/admin/linked-student';
import { StudentPlacement } from '@/components/admin/placement-form';

const Form = (props: { student: Student }): ReactElement => (
  <StudentPlacement {...props} action="move" />
);

export default function MoveStudentScreen(): ReactElement {
  return <LinkedStudent page={Form} />;
}
