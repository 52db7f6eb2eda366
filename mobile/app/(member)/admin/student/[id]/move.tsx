import type { ReactElement } from 'react';
import { LinkedStudent } from '@/components/admin/linked-student';
import { MoveForm } from '@/components/admin/move-form';

export default function MoveStudentScreen(): ReactElement {
  return <LinkedStudent page={MoveForm} />;
}
