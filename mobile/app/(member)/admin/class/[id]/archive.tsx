import type { ReactElement } from 'react';
import { LinkedClass, type ClassPageProps } from '@/components/admin/classes/linked-class';
import { ClassPlacement } from '@/components/admin/students/placement-form';

const Form = (props: ClassPageProps): ReactElement => (
  <ClassPlacement {...props} action="archive" />
);

export default function ArchiveStudentsScreen(): ReactElement {
  return <LinkedClass page={Form} />;
}
