import { shownName, type AppNotification, type Briefing } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Section } from '@/components/ui';
import { useNotifications, useUnreadBriefings } from '@/hooks/briefings/briefings';
import { useTally } from '@/hooks/records/records';
import { useRoster } from '@/hooks/records/rosters';
import { useCurrentWeek } from '@/hooks/records/week';
import { useMembership } from '@/hooks/session/account';
import { failureMessage } from '@/hooks/ui/error-text';
import { BriefingRow } from './briefing-row';
import { NEWS_ICONS, NotificationRow } from './notification-row';

const SHOWN_OF_EACH = 3;

const isUrgent = ({ priority, status }: Briefing): boolean =>
  priority === 'urgent' && status === 'open';

function UnreadBriefing({ briefing }: { briefing: Briefing }): ReactElement {
  const { studentName, nameTag, hasUnreadReply, neverRead, lastCommentBody } = briefing;
  const { t } = useTranslation();
  const type = hasUnreadReply && !neverRead ? 'reply' : 'newBriefing';
  return (
    <BriefingRow
      briefing={briefing}
      icon={NEWS_ICONS[type]}
      title={t(`notifications.types.${type}`, { name: shownName({ name: studentName, nameTag }) })}
      text={type === 'reply' ? lastCommentBody : null}
    />
  );
}

/** Goes as soon as the roster on this phone is finished, before the server has heard. */
function Reminder({ reminder }: { reminder: AppNotification }): ReactElement | null {
  const isHere = useMembership().departmentId === reminder.departmentId;
  const thisWeek = useCurrentWeek();
  const roster = useRoster(isHere ? reminder.refId : undefined, reminder.weekKey ?? thisWeek);
  const isFinished = useTally(roster.data)?.unrecorded === 0;
  return isFinished ? null : <NotificationRow notification={reminder} />;
}

/** What she has not seen yet, from all her departments. Nothing pushes an urgent briefing off. */
export function UnreadNews(): ReactElement | null {
  const { t } = useTranslation();
  const unread = useUnreadBriefings();
  const notifications = useNotifications();
  const briefings = unread.items ?? [];
  const all = notifications.items ?? [];
  const failed = [unread.query, notifications.query].filter(({ error }) => error);
  if (briefings.length + all.length + failed.length === 0) return null;

  const shown = briefings.filter((briefing, at) => at < SHOWN_OF_EACH || isUrgent(briefing));
  const reminders = all.filter(({ type, read }) => type === 'reminder' && !read);
  return (
    <Section title={t('notifications.title')}>
      {shown.map((briefing) => (
        <UnreadBriefing key={briefing.id} briefing={briefing} />
      ))}
      {(shown.length < briefings.length || unread.query.hasNextPage) && (
        <ListRow title={t('notifications.moreUnread')} unread href="/briefings?show=unread" />
      )}
      {reminders.slice(0, SHOWN_OF_EACH).map((reminder) => (
        <Reminder key={reminder.id} reminder={reminder} />
      ))}
      {all.length > 0 && <ListRow title={t('notifications.seeAll')} href="/notifications" />}
      {failed[0] && (
        <ListRow
          title={failureMessage(failed[0].error)}
          detail={t('common.retry')}
          onPress={() => failed.forEach(({ refetch }) => void refetch())}
        />
      )}
    </Section>
  );
}
