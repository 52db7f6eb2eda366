import type { ReactElement } from 'react';
import { ClassPage } from '@/components/admin/class-page';
import { LinkedClass } from '@/components/admin/linked-class';

export default function AdminClassScreen(): ReactElement {
  return <LinkedClass page={ClassPage} />;
}
