import { shownName, type AppNotification } from '@ministry-records/core';
import Bell from 'lucide-react-native/icons/bell';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { useOtherDepartmentName, useReadNotification } from '@/hooks/briefings/notifications';
import { useDateWords, useWeekWords } from '@/hooks/ui/dates';
import { openBriefing, openRoster } from '@/lib/navigation';
import { chooseDepartment } from '@/stores/preferences';
import { Byline } from './byline';

export const NEWS_ICONS = { reply: Reply, newBriefing: MessageSquare, reminder: Bell };

export function NotificationRow({ notification }: { notification: AppNotification }): ReactElement {
  const { id, type, refId, departmentId, subjectName, nameTag, weekKey, read } = notification;
  const { t } = useTranslation();
  const { ago } = useDateWords();
  const { sunday } = useWeekWords();
  const department = useOtherDepartmentName(departmentId);
  const markRead = useReadNotification();

  function open(): void {
    if (!read) markRead.mutate(id);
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
