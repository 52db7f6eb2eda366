import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationRow } from '@/components/briefings/notification-row';
import { NothingHere, PagedList, Screen } from '@/components/ui';
import { useNotifications } from '@/hooks/briefings/briefings';

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('notifications.title')}>
      <PagedList
        {...useNotifications()}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <NothingHere
            icon="bell"
            title={t('notifications.empty')}
            hint={t('notifications.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
