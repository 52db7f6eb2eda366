import type { ReactElement } from 'react';
import { AddStudentsForm } from '@/components/admin/add-students-form';
import { LinkedClass } from '@/components/admin/linked-class';

export default function AddStudentsScreen(): ReactElement {
  return <LinkedClass page={AddStudentsForm} />;
}
