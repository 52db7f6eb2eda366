import type { JoinOffer } from '@ministry-records/core';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { FieldGroup } from '@/components/ui/field-group';
import { Notice } from '@/components/ui/notice';
import { returnToPin, useClassPick } from '@/hooks/sign-up/class-pick';
import type { VerifiedPin } from '@/stores/sign-up';
import { ClassChoices } from './class-choices';
import { Frame } from './frame';
import { MainAction } from './main-action';

/** More than this many would push the classes off the screen. */
const OTHER_DEPARTMENTS_SHOWN = 2;

function Departments({ offer: { department, departments } }: { offer: JoinOffer }): ReactElement {
  const { t } = useTranslation();
  const others = departments.filter(({ id }) => id !== department.id);
  const [showsOthers, setShowsOthers] = useState(others.length <= OTHER_DEPARTMENTS_SHOWN);
  return (
    <FieldGroup title={t('signUp.pick.department')}>
      <Choice tone="brand" title={department.name} checked onPress={() => undefined} />
      {showsOthers ? (
        others.map(({ id, name }) => (
          <Choice
            key={id}
            title={name}
            detail={t('signUp.pick.needsPin')}
            icon={Lock}
            checked={false}
            onPress={() => returnToPin({ departmentName: name })}
          />
        ))
      ) : (
        <Button
          variant="plain"
          tone="brand"
          label={t('signUp.pick.moreDepartments')}
          onPress={() => setShowsOthers(true)}
        />
      )}
    </FieldGroup>
  );
}

export function ClassPicker({ verified }: { verified: VerifiedPin }): ReactElement {
  const { t } = useTranslation();
  const { offer } = verified;
  const { classes, classId, choose, confirm, busy, error } = useClassPick(verified);
  const chosen = classes.find(({ id }) => id === classId);
  const label = chosen
    ? t('signUp.pick.join', { name: chosen.name })
    : classId === null
      ? t('signUp.pick.joinWithoutClass', { name: offer.department.name })
      : t('signUp.pick.chooseFirst');
  return (
    <Frame
      step={3}
      title={t('signUp.pick.title')}
      subtitle={offer.church.name}
      onBack={returnToPin}
      action={
        <MainAction
          label={label}
          submit={confirm}
          busy={busy}
          error={error}
          disabled={classId === undefined}
        />
      }
    >
      <Departments offer={offer} />
      <FieldGroup title={t('signUp.pick.class')}>
        {classes.length === 0 && <Notice text={t('signUp.pick.noClasses')} />}
        <ClassChoices tone="brand" classes={classes} classId={classId} choose={choose} />
      </FieldGroup>
    </Frame>
  );
}
