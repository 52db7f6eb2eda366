import type { FormerMember, Member } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { Caption, ListRow, Text } from '@/components/ui';
import { dutyWords } from '@/hooks/admin/department';
import { useMembership } from '@/hooks/session/account';
import { useWords } from '@/hooks/ui/dates';
import { personName } from '@/lib/person-name';

type MemberRowProps = { member: Member; onPress?: () => void };

export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const { displayName: name, email, role, className, classes, status, joinedAt } = member;
  const { t, day } = useWords();
  const date = day(joinedAt);
  const duties = dutyWords(t, classes);
  const isOwn = member.id === useMembership().id;
  const since = t(status === 'pending' ? 'members.list.asked' : 'members.list.joined', { date });
  return (
    <ListRow
      title={isOwn ? t('members.list.you', { name }) : name}
      detail={email}
      onPress={onPress}
    >
      <Caption tone={status === 'pending' ? 'absent' : 'quiet'}>
        {[t(`settings.roles.${role}`), duties || className, since].filter(Boolean).join(' · ')}
      </Caption>
    </ListRow>
  );
}

export function FormerMemberRow({ member }: { member: FormerMember }): ReactElement {
  const { displayName, email, classes, joinedAt, departure, departedAt } = member;
  const { t, day } = useWords();
  const duties = dutyWords(t, classes);
  const dates = [
    joinedAt && t('members.list.joined', { date: day(joinedAt) }),
    t(`members.former.${departure}`, { date: day(departedAt) }),
  ];
  return (
    <ListRow title={personName(t, displayName)} detail={email ?? undefined}>
      {duties ? <Text variant="small">{duties}</Text> : null}
      <Caption>{dates.filter(Boolean).join(' · ')}</Caption>
    </ListRow>
  );
}
