import type { DepartmentClass } from '@ministry-records/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice, FieldGroup, Notice } from '@/components/ui';

interface ClassChoiceProps {
  title: string;
  classes: DepartmentClass[];
  chosen: DepartmentClass | undefined;
  onChange: (id: string) => void;
}

/** Folds to the chosen class, so that the rest of the form comes into sight. A tap unfolds it. */
export function ClassChoice({ title, classes, chosen, onChange }: ClassChoiceProps): ReactElement {
  const { t } = useTranslation();
  const [isReopened, setReopened] = useState(false);
  const isFolded = chosen !== undefined && !isReopened && classes.length > 1;
  return (
    <FieldGroup title={title}>
      {classes.length === 0 && <Notice text={t('admin.place.noOtherClass')} />}
      {(isFolded ? [chosen] : classes).map(({ id, name, studentCount }) => (
        <Choice
          key={id}
          title={name}
          detail={t('admin.classes.students', { count: studentCount })}
          checked={id === chosen?.id}
          icon={isFolded ? 'chevronDown' : undefined}
          onPress={() => {
            setReopened(isFolded);
            onChange(id);
          }}
        />
      ))}
    </FieldGroup>
  );
}
