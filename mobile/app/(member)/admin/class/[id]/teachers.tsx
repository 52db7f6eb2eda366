import type { ReactElement } from 'react';
import { LinkedClass } from '@/components/admin/linked-class';
import { TeacherPicker } from '@/components/admin/staff-picker';

export default function ClassTeachersScreen(): ReactElement {
  return <LinkedClass page={TeacherPicker} />;
}
