import type { AppNotification } from '@ministry-records/core';
import Bell from 'lucide-react-native/icons/bell';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openBriefing } from '@/components/briefings/open-briefing';
import { ListRow } from '@/components/ui/list-row';
import { useDateWords } from '@/hooks/dates';
import { useReadNotification } from '@/hooks/notifications';
import { openRoster } from '@/lib/navigation';

const ICONS = { reply: Reply, newBriefing: MessageSquare, reminder: Bell };

export function NotificationRow({ notification }: { notification: AppNotification }): ReactElement {
  const { id, type, refId, subjectName, weekKey, createdAt, read } = notification;
  const { t } = useTranslation();
  const { ago, day } = useDateWords();
  const markRead = useReadNotification();

  function open(): void {
    if (!read) markRead.mutate(id);
    if (type === 'reminder') openRoster(refId, weekKey ?? undefined);
    else openBriefing(refId);
  }

  return (
    <ListRow
      icon={ICONS[type]}
      title={t(`notifications.types.${type}`, { name: subjectName })}
      detail={weekKey ? t('records.week.sunday', { date: day(weekKey) }) : ago(createdAt)}
      unread={!read}
      onPress={open}
    />
  );
}
