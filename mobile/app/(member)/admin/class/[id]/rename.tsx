import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkedClass, type ClassPageProps } from '@/components/admin/classes/linked-class';
import { NameForm } from '@/components/ui/name-form';
import { useTwinClassProblem, useUpdateClass } from '@/hooks/admin/classes';

function RenameForm({ linked }: ClassPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <NameForm
      title={t('admin.classes.rename')}
      label={t('admin.classes.name')}
      name={linked.name}
      change={useUpdateClass(linked.id)}
      problem={useTwinClassProblem(linked.id)}
      toInput={(name) => ({ name })}
    />
  );
}

export default function RenameClassScreen(): ReactElement {
  return <LinkedClass page={RenameForm} />;
}
