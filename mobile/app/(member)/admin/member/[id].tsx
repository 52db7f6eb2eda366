import type { Member, RequestOf } from '@ministry-records/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScreen } from '@/components/admin/members/code-screen';
import { MemberRow } from '@/components/admin/members/member-row';
import { ClassChoices } from '@/components/sign-up/class-choices';
import {
  Card,
  FieldGroup,
  ListRow,
  LoadingScreen,
  LoadState,
  ScrollScreen,
  Text,
} from '@/components/ui';
import { useClasses, useDepartmentPeople } from '@/hooks/admin/department';
import { useAccount, useMembership } from '@/hooks/session/account';
import { findById, useCall } from '@/hooks/session/requests';
import { toastFailure } from '@/hooks/ui/error-text';
import { webLink } from '@/lib/links';
import { leaveAsSaved, leaveScreen } from '@/lib/navigation';
import { confirmDestructive } from '@/stores/dialog';

/** One person: her request or her class, her reset code, and her removal. */
function MemberPage({ member }: { member: Member }): ReactElement {
  const { id, displayName: name, email, classId, canResetPassword } = member;
  const { t } = useTranslation();
  const classes = useClasses();
  const { api } = useAccount();
  const [update, end] = [useCall('approveMembership'), useCall('endMembership')];
  const params = { id };
  const [isResetting, setResetting] = useState(false);
  const isOwn = id === useMembership().id;
  const isPending = member.status === 'pending';
  const ending = isPending ? 'decline' : 'remove';

  function save(body: RequestOf<'approveMembership'>['body'], done?: string): void {
    update.mutate({ params, body }, { onSuccess: () => leaveAsSaved(done), onError: toastFailure });
  }

  async function askAndEnd(): Promise<void> {
    const isSure = await confirmDestructive(
      t(`members.list.${ending}Title`, { name }),
      t(`members.list.${ending}Hint`),
      t(`members.list.${ending}`),
    );
    const query = isPending ? ({ only: 'pending' } as const) : {};
    if (isSure) end.mutate({ params, query }, { onSuccess: leaveScreen, onError: toastFailure });
  }

  if (isResetting) {
    // The message names her email, since a mistyped one may be why she cannot sign in.
    const link = webLink('/reset-password');
    return (
      <CodeScreen
        kind="resetCode"
        name={name}
        makeCode={async () => (await api.call('makeResetCode', { params })).code}
        messageFor={(code) => t('members.resetCode.message', { name, email, link, code })}
      />
    );
  }
  const open = classes.items?.filter(({ archived }) => !archived);
  return (
    <ScrollScreen title={name}>
      <Card>
        <MemberRow member={member} />
        {isPending && (
          <ListRow
            icon="userCheck"
            title={t('members.list.approve')}
            onPress={() => save({ status: 'active' }, t('members.list.approved'))}
          />
        )}
        {!isPending && !isOwn && (
          <ListRow
            icon="keyRound"
            title={t('members.list.resetCode')}
            {...(canResetPassword
              ? { onPress: () => setResetting(true) }
              : { children: <Text variant="small">{t('errors.operator_only')}</Text> })}
          />
        )}
        {!isOwn && (
          <ListRow
            icon="userX"
            tone="danger"
            title={t(`members.list.${ending}`)}
            onPress={askAndEnd}
          />
        )}
      </Card>
      {open ? (
        <FieldGroup title={t('signUp.pick.class')}>
          <ClassChoices
            classes={open.map((one) => ({ ...one, hasTeacher: one.teacherUserIds.length > 0 }))}
            classId={classId}
            choose={(chosen) => save({ classId: chosen })}
          />
        </FieldGroup>
      ) : (
        <LoadState query={classes.query} />
      )}
    </ScrollScreen>
  );
}

export default function MemberScreen(): ReactElement {
  const { t } = useTranslation();
  const found = findById(useDepartmentPeople(), useLocalSearchParams<{ id: string }>().id);
  if (!found.data) return <LoadingScreen title={t('members.list.title')} query={found} />;
  return <MemberPage member={found.data} />;
}
