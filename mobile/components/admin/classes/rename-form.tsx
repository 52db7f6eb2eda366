import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SundayField } from '@/components/admin/sunday-field';
import { Choice, NameForm } from '@/components/ui';
import { useFromWeek } from '@/hooks/admin/class-students';
import { useTwinClassProblem } from '@/hooks/admin/department';
import { useAccount } from '@/hooks/session/account';
import type { ClassPageProps } from './class-page';

export function RenameForm({ linked }: ClassPageProps): ReactElement {
  const { t } = useTranslation();
  const [fromWeek, setFromWeek] = useFromWeek();
  const [isCorrection, setCorrection] = useState(false);
  const { api } = useAccount();
  const date = isCorrection ? {} : { fromWeek };
  return (
    <NameForm
      title={t('admin.classes.rename')}
      label={t('admin.classes.name')}
      name={linked.name}

      problem={useTwinClassProblem(linked.id)}
      save={(name) =>
        api.call('updateClass', { params: { id: linked.id }, body: { name, ...date } })
      }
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
