import { router } from 'expo-router';
import Reply from 'lucide-react-native/icons/reply';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openBriefing } from '@/components/briefings/open-briefing';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useBriefings } from '@/hooks/briefings';

export function ReplyCard(): ReactElement | null {
  const { t } = useTranslation();
  const { query, items } = useBriefings({ only: 'unreadReplies', limit: 3 });
  if (!items?.length) return null;
  return (
    <Card>
      {items.map(({ id, studentName, lastCommentBody }) => (
        <ListRow
          key={id}
          icon={Reply}
          title={t('notifications.replyCard', { name: studentName })}
          detail={lastCommentBody?.trim()}
          unread
          onPress={() => openBriefing(id)}
        />
      ))}
      {query.hasNextPage && (
        <ListRow
          title={t('notifications.moreReplies')}
          onPress={() => router.navigate('/briefings')}
        />
      )}
    </Card>
  );
}
