import type { JoinOffer } from '@ministry-records/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassChoices } from '@/components/sign-up/class-choices';
import { Frame } from '@/components/sign-up/frame';
import { MainAction } from '@/components/sign-up/main-action';
import { Choice, FieldGroup, Notice, TextButton } from '@/components/ui';
import { useAccount } from '@/hooks/session/account';
import { joinClass, returnToPin } from '@/hooks/sign-up/class-pick';
import { useFinishJoining } from '@/hooks/sign-up/finish-joining';
import { usePinLock } from '@/hooks/sign-up/pin-lock';
import { useSubmission } from '@/hooks/sign-up/submission';
import { failureMessage } from '@/hooks/ui/error-text';
import { failureCode, type FailureCode } from '@/services/api/api-error';
import { useSignUpSteps, type VerifiedPin } from '@/stores/sign-up';

const NEEDS_PIN_AGAIN: FailureCode[] = ['pin_changed', 'ticket_invalid', 'no_access'];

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
            icon="lock"
            checked={false}
            onPress={() => returnToPin({ departmentName: name })}
          />
        ))
      ) : (
        <TextButton
          tone="brand"
          label={t('signUp.pick.moreDepartments')}
          onPress={() => setShowsOthers(true)}
        />
      )}
    </FieldGroup>
  );
}

function ClassPicker({ verified }: { verified: VerifiedPin }): ReactElement {
  const { t } = useTranslation();
  const { offer } = verified;
  const account = useAccount();
  const finishJoining = useFinishJoining();
  const { noteLock } = usePinLock();
  const [classes, setClasses] = useState(offer.classes);
  const [chosenId, choose] = useState<string | null>();
  const classId = classes.length === 0 ? null : chosenId;

  const submission = useSubmission(
    () => joinClass(account, verified, classId ?? null).then(finishJoining, noteLock),
    (failure) => {
      const code = failureCode(failure);
      if (code === 'pin_locked') returnToPin();
      if (NEEDS_PIN_AGAIN.includes(code)) returnToPin({ problem: failureMessage(failure) });
      if (code !== 'class_archived') return;
      setClasses(classes.filter(({ id }) => id !== classId));
      choose(undefined);
    },
  );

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
      action={<MainAction label={label} {...submission} disabled={classId === undefined} />}
    >
      <Departments offer={offer} />
      <FieldGroup title={t('signUp.pick.class')}>
        {classes.length === 0 && <Notice text={t('signUp.pick.noClasses')} />}
        <ClassChoices tone="brand" classes={classes} classId={classId} choose={choose} />
      </FieldGroup>
    </Frame>
  );
}

export default function PickScreen(): ReactElement | null {
  // This screen takes the PIN and the ticket, so they are gone once it closes.
  const [verified] = useState(() => useSignUpSteps.getState().verified);
  useEffect(() => useSignUpSteps.setState({ verified: null }), []);
  useFocusEffect(
    useCallback(() => {
      if (!verified) returnToPin();
    }, [verified]),
  );
  return verified && <ClassPicker verified={verified} />;
}
