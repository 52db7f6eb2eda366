import type { ReactElement } from 'react';
import { LinkedClass, type ClassPageProps } from '@/components/admin/classes/linked-class';
import { ClassPlacement } from '@/components/admin/students/placement-form';

const Form = (props: ClassPageProps): ReactElement => <ClassPlacement {...props} action="move" />;

export default function MoveStudentsScreen(): ReactElement {
  return <LinkedClass page={Form} />;
}
