import type { Member, StaffChange } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SundayField } from '@/components/admin/sunday-field';
import { Choice, NothingHere, PagedList, Screen, SubmitBar, Text } from '@/components/ui';
import { useFromWeek } from '@/hooks/admin/class-students';
import { dutyWords, useDepartmentPeople } from '@/hooks/admin/department';
import { useTicks } from '@/hooks/admin/ticks';
import { useCall } from '@/hooks/session/requests';
import { useLeaveGuard } from '@/hooks/ui/leave-guard';
import type { ClassPageProps } from './class-page';

export function StaffPicker({
  linked,
  duty,
}: ClassPageProps & { duty: StaffChange['duty'] }): ReactElement {
  const { t } = useTranslation();
  const { query, items } = useDepartmentPeople();

  const update = useCall('updateClass');
  const [fromWeek, setFromWeek] = useFromWeek();
  const isAssigned = ({ userId }: Member): boolean => linked[`${duty}UserIds`].includes(userId);
  const ticks = useTicks(({ userId }) => userId, isAssigned);
  const members = items?.filter(({ status }) => status === 'active');
  // Only the ticks that she changed, so that a teacher who joins meanwhile keeps her place.
  const staffChanges = (members ?? [])
    .filter((member) => ticks.isTicked(member) !== isAssigned(member))
    .map((member) => ({ userId: member.userId, duty, assigned: ticks.isTicked(member) }));
  const leave = useLeaveGuard(staffChanges.length > 0);
  const request = { params: { id: linked.id }, body: { staffChanges, fromWeek } };
  const save = (): void => update.mutate(request, { onSuccess: () => leave() });

  function detailOf({ classes, email }: Member): string {
    const others = classes.filter((post) => post.id !== linked.id || post.duty !== duty);
    return [dutyWords(t, others), email].filter(Boolean).join('\n');
  }

  return (
    <Screen
      title={t(`admin.staff.${duty}UserIds`)}
      subtitle={linked.name}
      footer={<SubmitBar label={t('common.save')} change={update} onPress={save} />}
    >
      <PagedList
        query={query}
        items={members}
        grouped={false}
        header={
          <>
            {duty === 'teacher' && <SundayField week={fromWeek} onChange={setFromWeek} />}
            <Text tone="quiet">{t('admin.staff.hint')}</Text>
          </>
        }
        renderItem={(member) => (
          <Choice
            role="checkbox"
            title={member.displayName}
            detail={detailOf(member)}
            checked={ticks.isTicked(member)}
            onPress={() => ticks.toggle(member)}
          />
        )}
        empty={<NothingHere icon="users" title={t('members.list.empty')} />}
      />
    </Screen>
  );
}
