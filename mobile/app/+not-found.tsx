import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, NothingHere, Screen } from '@/components/ui';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <NothingHere icon="searchX" title={t('common.pageMissing')}>
        <Button label={t('common.goHome')} onPress={() => router.replace('/')} />
      </NothingHere>
    </Screen>
  );
}
