import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SundayField } from '@/components/admin/sunday-field';
import { Choice } from '@/components/ui/choice';
import { NameForm } from '@/components/ui/name-form';
import { useFromWeek } from '@/hooks/admin/class-students';
import { useTwinClassProblem, useUpdateClass } from '@/hooks/admin/classes';
import type { ClassPageProps } from './class-page';

export function RenameForm({ linked }: ClassPageProps): ReactElement {
  const { t } = useTranslation();
  const [fromWeek, setFromWeek] = useFromWeek();
  const [isCorrection, setCorrection] = useState(false);
  return (
    <NameForm
      title={t('admin.classes.rename')}
      label={t('admin.classes.name')}
      name={linked.name}
      change={useUpdateClass(linked.id)}
      problem={useTwinClassProblem(linked.id)}
      toInput={(name) => (isCorrection ? { name } : { name, fromWeek })}
    >
      {!isCorrection && <SundayField week={fromWeek} onChange={setFromWeek} />}
      <Choice
        role="checkbox"
        title={t('admin.classes.correct')}
        detail={t('admin.classes.correctHint')}
        checked={isCorrection}
        onPress={() => setCorrection(!isCorrection)}
      />
    </NameForm>
  );
}
