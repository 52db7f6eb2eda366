import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubmitBar } from '@/components/forms/submit-bar';
import { Choice } from '@/components/ui/choice';
import { NothingHere } from '@/components/ui/nothing-here';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useUpdateClass } from '@/hooks/classes';
import { useLeaveGuard } from '@/hooks/leave-guard';
import { useMembers } from '@/hooks/members';
import type { ClassPageProps } from './linked-class';

export type Duty = 'teacherUserIds' | 'substituteUserIds';

function StaffPicker({ linked, duty }: ClassPageProps & { duty: Duty }): ReactElement {
  const { t } = useTranslation();
  const { query, items } = useMembers();
  const update = useUpdateClass(linked.id);
  // Only the ticks that were touched, so that a teacher who joins meanwhile keeps her place.
  const [ticks, setTicks] = useState<Record<string, boolean>>({});
  const assigned = linked[duty];
  const isTicked = (userId: string): boolean => ticks[userId] ?? assigned.includes(userId);
  const members = items?.filter(({ status }) => status === 'active');
  const touched = members?.map(({ userId }) => userId).filter((id) => id in ticks) ?? [];
  const leave = useLeaveGuard(touched.some((id) => isTicked(id) !== assigned.includes(id)));

  function save(): void {
    const userIds = [...new Set([...assigned, ...touched])].filter(isTicked);
    update.mutate({ [duty]: userIds }, { onSuccess: () => leave() });
  }

  return (
    <Screen
      title={t(`admin.staff.${duty}`)}
      subtitle={linked.name}
      footer={<SubmitBar label={t('common.save')} change={update} onPress={save} />}
    >
      <PagedList
        query={query}
        items={members}
        grouped={false}
        header={<Text tone="quiet">{t('admin.staff.hint')}</Text>}
        keyOf={({ id }) => id}
        renderItem={({ userId, displayName, email }) => (
          <Choice
            role="checkbox"
            title={displayName}
            detail={email}
            checked={isTicked(userId)}
            onPress={() => setTicks({ ...ticks, [userId]: !isTicked(userId) })}
          />
        )}
        empty={<NothingHere icon={Users} title={t('members.list.empty')} />}
      />
    </Screen>
  );
}

export function TeacherPicker({ linked }: ClassPageProps): ReactElement {
  return <StaffPicker linked={linked} duty="teacherUserIds" />;
}

export function SubstitutePicker({ linked }: ClassPageProps): ReactElement {
  return <StaffPicker linked={linked} duty="substituteUserIds" />;
}
