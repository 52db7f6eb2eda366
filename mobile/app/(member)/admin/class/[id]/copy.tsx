import type { ReactElement } from 'react';
import { LinkedClass } from '@/components/admin/classes/linked-class';
import { ClassCopy } from '@/components/admin/students/copy-form';

export default function CopyStudentsScreen(): ReactElement {
  return <LinkedClass page={ClassCopy} />;
}
