import type { ReactElement } from 'react';
import { LinkedClass } from '@/components/admin/classes/linked-class';
import { AddStudentsForm } from '@/components/admin/paste/add-students-form';

export default function AddStudentsScreen(): ReactElement {
  return <LinkedClass page={AddStudentsForm} />;
}
