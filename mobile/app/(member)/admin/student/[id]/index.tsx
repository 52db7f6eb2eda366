import type { ReactElement } from 'react';
import { LinkedStudent } from '@/components/admin/students/linked-student';
import { StudentEditor } from '@/components/admin/students/student-editor';

export default function EditStudentScreen(): ReactElement {
  return <LinkedStudent page={StudentEditor} />;
}
