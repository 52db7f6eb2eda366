import type { FormerMember, Member } from '@ministry-records/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useApproveMembership, useDutyWords, useEndMembership } from '@/hooks/admin/members';
import { useMembership } from '@/hooks/session/account';
import { useDateWords } from '@/hooks/ui/dates';
import { toastFailure } from '@/hooks/ui/error-text';
import { personName } from '@/lib/person-name';
import { flashMessage } from '@/lib/toast';
import { confirmDestructive } from '@/stores/dialog';

function MemberActions({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const approve = useApproveMembership();
  const end = useEndMembership();
  const isPending = member.status === 'pending';
  const ending = isPending ? 'decline' : 'remove';

  async function askAndEnd(): Promise<void> {
    const isSure = await confirmDestructive(
      t(`members.list.${ending}Title`, { name: member.displayName }),
      t(`members.list.${ending}Hint`),
      t(`members.list.${ending}`),
    );
    if (isSure) end.mutate(member.id, { onError: toastFailure });
  }

  return (
    <View
      role="group"
      aria-label={member.displayName}
      className={`flex-row flex-wrap ${isPending ? 'gap-2 pt-2' : '-mb-2 -ml-3'}`}
    >
      {isPending && (
        <Button
          capped
          variant="outline"
          label={t('members.list.approve')}
          busy={approve.isPending}
          onPress={() =>
            approve.mutate(member.id, {
              onSuccess: () => flashMessage('success', t('members.list.approved')),
              onError: toastFailure,
            })
          }
        />
      )}
      {!isPending && member.role === 'teacher' && (
        <Button
          capped
          variant="plain"
          label={t('members.list.resetCode')}
          onPress={() =>
            router.navigate({ pathname: '/admin/reset-code', params: { id: member.id } })
          }
        />
      )}
      <Button
        capped
        variant={isPending ? 'outline' : 'plain'}
        tone="danger"
        label={t(`members.list.${ending}`)}
        busy={end.isPending}
        onPress={askAndEnd}
      />
    </View>
  );
}

export function MemberRow({ member }: { member: Member }): ReactElement {
  const { displayName: name, email, role, className, classes, status, joinedAt } = member;
  const { t } = useTranslation();
  const date = useDateWords().day(joinedAt);
  const duties = useDutyWords()(classes);
  const isOwn = member.id === useMembership().id;
  const since = t(status === 'pending' ? 'members.list.asked' : 'members.list.joined', { date });
  return (
    <ListRow title={isOwn ? t('members.list.you', { name }) : name} detail={email}>
      <Text variant="small" tone={status === 'pending' ? 'absent' : 'quiet'}>
        {[t(`settings.roles.${role}`), duties || className, since].filter(Boolean).join(' · ')}
      </Text>
      {/* The list reuses rows, and one member's request must not show on another. */}
      {!isOwn && <MemberActions key={member.id} member={member} />}
    </ListRow>
  );
}

export function FormerMemberRow({ member }: { member: FormerMember }): ReactElement {
  const { displayName, email, classes, joinedAt, departure, departedAt } = member;
  const { t } = useTranslation();
  const { day } = useDateWords();
  const duties = useDutyWords()(classes);
  const dates = [
    joinedAt && t('members.list.joined', { date: day(joinedAt) }),
    t(`members.former.${departure}`, { date: day(departedAt) }),
  ];
  return (
    <ListRow title={personName(t, displayName)} detail={email ?? undefined}>
      {duties ? <Text variant="small">{duties}</Text> : null}
      <Text variant="small" tone="quiet">
        {dates.filter(Boolean).join(' · ')}
      </Text>
    </ListRow>
  );
}
