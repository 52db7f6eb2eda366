import type { ReactElement } from 'react';
import { ClassPage } from '@/components/admin/classes/class-page';
import { LinkedClass } from '@/components/admin/classes/linked-class';

export default function AdminClassScreen(): ReactElement {
  return <LinkedClass page={ClassPage} />;
}
