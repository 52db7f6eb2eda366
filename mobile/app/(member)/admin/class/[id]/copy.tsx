import type { ReactElement } from 'react';
import { ClassCopy } from '@/components/admin/copy-form';
import { LinkedClass } from '@/components/admin/linked-class';

export default function CopyStudentsScreen(): ReactElement {
  return <LinkedClass page={ClassCopy} />;
}
