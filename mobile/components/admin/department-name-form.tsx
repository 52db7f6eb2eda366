import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameForm } from '@/components/ui/name-form';
import type { Change } from '@/hooks/session/mutations';
import { confirmDepartmentName } from '@/stores/confirm-department-name';

type Fields = { name: string };

type DepartmentNameFormProps<Reply> = Omit<
  ComponentProps<typeof NameForm<Fields, Reply>>,
  'label' | 'toInput'
> & { takenNames: string[] };

export function DepartmentNameForm<Reply>(props: DepartmentNameFormProps<Reply>): ReactElement {
  const { takenNames, change, ...form } = props;
  const { t } = useTranslation();
  const mutate: Change<Fields, Reply>['mutate'] = async (input, options) => {
    if (await confirmDepartmentName(input.name, takenNames)) change.mutate(input, options);
  };
  return (
    <NameForm
      {...form}
      label={t('admin.department.name')}
      change={{ ...change, mutate }}
      toInput={(name) => ({ name })}
    />
  );
}
