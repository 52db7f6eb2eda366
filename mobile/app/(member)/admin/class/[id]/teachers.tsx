import type { ReactElement } from 'react';
import { LinkedClass } from '@/components/admin/classes/linked-class';
import { TeacherPicker } from '@/components/admin/classes/staff-picker';

export default function ClassTeachersScreen(): ReactElement {
  return <LinkedClass page={TeacherPicker} />;
}
