import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassChoices } from '@/components/sign-up/class-choices';
import {
  FieldGroup,
  LoadingScreen,
  NothingHere,
  Notice,
  ScrollScreen,
  SubmitBar,
} from '@/components/ui';
import { useMembership } from '@/hooks/session/account';
import { useChangeOwnClass, useOwnClassChoices } from '@/hooks/session/profile';
import { goHome } from '@/lib/navigation';

export default function YourClassScreen(): ReactElement {
  const { t } = useTranslation();
  const { classId, className, departmentName } = useMembership();
  const choices = useOwnClassChoices();
  const change = useChangeOwnClass();
  const [chosen, choose] = useState(classId);
  const title = t('settings.class.title');
  if (!choices.data) return <LoadingScreen title={title} query={choices} />;

  const { canChange, classes } = choices.data;
  const footer = canChange && (
    <SubmitBar
      label={t('settings.class.action')}
      change={change}
      disabled={chosen === classId}
      onPress={() => change.mutate(chosen, { onSuccess: goHome })}
    />
  );
  return (
    <ScrollScreen title={title} subtitle={departmentName} footer={footer}>
      {canChange ? (
        <>
          <Notice text={t('settings.class.hint')} />
          <FieldGroup title={t('signUp.pick.class')}>
            <ClassChoices classes={classes} classId={chosen} choose={choose} />
          </FieldGroup>
        </>
      ) : (
        <NothingHere
          icon="lock"
          title={className ?? t('signUp.pick.noClass')}
          hint={t('errors.already_recorded')}
        />
      )}
    </ScrollScreen>
  );
}
