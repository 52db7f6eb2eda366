import type { ReactElement } from 'react';
import { LinkedClass } from '@/components/admin/classes/linked-class';
import { SubstitutePicker } from '@/components/admin/classes/staff-picker';

export default function ClassSubstitutesScreen(): ReactElement {
  return <LinkedClass page={SubstitutePicker} />;
}
