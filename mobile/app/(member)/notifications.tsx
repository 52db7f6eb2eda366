import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationRow } from '@/components/briefings/notification-row';
import { NothingHere } from '@/components/ui/nothing-here';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { useNotifications } from '@/hooks/briefings/notifications';

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('notifications.title')}>
      <PagedList
        {...useNotifications()}
        keyOf={({ id }) => id}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={
          <NothingHere
            icon={Bell}
            title={t('notifications.empty')}
            hint={t('notifications.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
