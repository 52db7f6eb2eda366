import type { ReactElement } from 'react';
import { LinkedStudent } from '@/components/admin/linked-student';
import { StudentEditor } from '@/components/admin/student-editor';

export default function EditStudentScreen(): ReactElement {
  return <LinkedStudent page={StudentEditor} />;
}
