import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Loadable } from '@/hooks/session/requests';
import { failureMessage } from '@/hooks/ui/error-text';
import { failureCode } from '@/services/api/api-error';
import { Button, TextButton } from './button';
import { Card } from './card';
import { NothingHere } from './nothing-here';
import { FailureNotice, Notice } from './notice';
import { ScrollScreen } from './screen';

function Skeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="progressbar" aria-label={t('common.loading')} className="gap-5 p-4">
      {[0, 1, 2].map((row) => (
        <View key={row} className="gap-2">
          <View className="h-4 w-1/2 rounded-full bg-well" />
          <View className="h-3 w-3/4 rounded-full bg-well" />
        </View>
      ))}
    </Card>
  );
}

type LoadStateProps = { query: Loadable; offlineTitle?: string };

/** Stands in for data that is not here: a skeleton while it loads, else why not and a retry. */
export function LoadState({ query, offlineTitle }: LoadStateProps): ReactElement {
  const { t } = useTranslation();
  if (!query.error) return <Skeleton />;
  const message = failureMessage(query.error);
  const code = failureCode(query.error);
  const explanation: ComponentProps<typeof NothingHere> =
    code === 'offline'
      ? { icon: 'wifiOff', title: offlineTitle ?? message, hint: t('common.offlineHint') }
      : code === 'no_access'
        ? { icon: 'lock', title: message, hint: t('common.noAccessHint') }
        : { icon: 'circleAlert', title: message };
  return (
    <NothingHere {...explanation}>
      <Button variant="outline" label={t('common.retry')} onPress={query.refetch} />
    </NothingHere>
  );
}

/** Stands in for a screen whose subject has not come. */
export function LoadingScreen({ title, query }: { title: string; query: Loadable }): ReactElement {
  return (
    <ScrollScreen title={title}>
      <LoadState query={query} />
    </ScrollScreen>
  );
}

/** For data that is here but could not be read again. */
export function RetryNotice({ query }: { query: Loadable }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.error) return null;
  return (
    <>
      {failureCode(query.error) === 'offline' ? (
        <Notice icon="wifiOff" text={t('common.restOffline')} />
      ) : (
        <FailureNotice error={query.error} />
      )}
      <TextButton label={t('common.retry')} onPress={query.refetch} />
    </>
  );
}
