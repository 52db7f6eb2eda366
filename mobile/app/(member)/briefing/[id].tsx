import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ThreadPage } from '@/components/briefings/thread-page';
import { LoadingScreen } from '@/components/ui/load-state';
import { useThread } from '@/hooks/briefings/briefings';
import { isRefusal } from '@/services/api/api-error';

export default function BriefingThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const thread = useThread(useLocalSearchParams<{ id: string }>().id);
  if (!thread.data || isRefusal(thread.error))
    return <LoadingScreen title={t('briefings.thread.title')} query={thread} />;
  return <ThreadPage thread={thread.data} error={thread.error} onRefresh={thread.refetch} />;
}
