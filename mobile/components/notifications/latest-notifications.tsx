import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { failureMessage } from '@/hooks/messages';
import { useNotifications } from '@/hooks/notifications';
import { NotificationRow } from './notification-row';

const SHOWN_ON_HOME = 3;

export function LatestNotifications(): ReactElement | null {
  const { t } = useTranslation();
  const { query, items = [] } = useNotifications();
  if (items.length === 0 && !query.error) return null;
  const earlier = items.slice(SHOWN_ON_HOME);
  return (
    <Section title={t('notifications.title')}>
      {items.slice(0, SHOWN_ON_HOME).map((notification) => (
        <NotificationRow key={notification.id} notification={notification} />
      ))}
      {earlier.length > 0 && (
        <ListRow
          title={t('notifications.seeAll')}
          unread={earlier.some(({ read }) => !read)}
          onPress={() => router.navigate('/notifications')}
        />
      )}
      {query.error && (
        <ListRow
          title={failureMessage(query.error)}
          detail={t('common.retry')}
          onPress={query.refetch}
        />
      )}
    </Section>
  );
}
