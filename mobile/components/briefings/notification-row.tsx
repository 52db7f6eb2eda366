import { shownName, type AppNotification } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { useOtherDepartmentName } from '@/hooks/briefings/briefings';
import { useCall } from '@/hooks/session/requests';
import { useWords } from '@/hooks/ui/dates';
import { openBriefing, openRoster } from '@/lib/navigation';
import { chooseDepartment } from '@/stores/preferences';
import { Byline } from './byline';

export const NEWS_ICONS = {
  reply: 'reply',
  newBriefing: 'messageSquare',
  reminder: 'bell',
} as const;

export function NotificationRow({ notification }: { notification: AppNotification }): ReactElement {
  const { id, type, refId, departmentId, subjectName, nameTag, weekKey, read } = notification;
  const { t, ago, sunday } = useWords();
  const department = useOtherDepartmentName(departmentId);
  const markRead = useCall('readNotification');

  function open(): void {
    if (!read) markRead.mutate({ params: { id } });
    if (!weekKey) return openBriefing(refId);
    chooseDepartment(departmentId);
    openRoster(refId, weekKey);
  }

  return (
    <ListRow
      icon={NEWS_ICONS[type]}
      title={t(`notifications.types.${type}`, { name: shownName({ name: subjectName, nameTag }) })}
      unread={!read}
      onPress={open}
    >
      <Byline
        parts={[department, weekKey ? sunday(weekKey) : ago(notification.createdAt)]}
        isUrgent={notification.urgent}
      />
    </ListRow>
  );
}
