import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationRow } from '@/components/briefings/notification-row';
import { NothingHere } from '@/components/ui/nothing-here';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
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
            icon={Bell}
            title={t('notifications.empty')}
            hint={t('notifications.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
