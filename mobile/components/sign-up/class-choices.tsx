import type { JoinOffer } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice } from '@/components/ui';

interface ClassChoicesProps {
  classes: JoinOffer['classes'];
  /** Null is "No class yet", and undefined is no choice so far. */
  classId: string | null | undefined;
  choose: (classId: string | null) => void;
  tone?: 'brand';
}

export function ClassChoices({ classes, classId, choose, tone }: ClassChoicesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {classes.map(({ id, name, studentCount, hasTeacher }) => (
        <Choice
          key={id}
          tone={tone}
          title={name}
          detail={[
            t('signUp.pick.students', { count: studentCount }),
            t(hasTeacher ? 'signUp.pick.hasTeacher' : 'signUp.pick.noTeacher'),
          ].join(' · ')}
          checked={id === classId}
          onPress={() => choose(id)}
        />
      ))}
      <Choice
        tone={tone}
        title={t('signUp.pick.noClass')}
        checked={classId === null}
        onPress={() => choose(null)}
      />
    </>
  );
}
