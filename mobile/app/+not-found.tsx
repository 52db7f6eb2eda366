import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { NothingHere } from '@/components/ui/nothing-here';
import { Screen } from '@/components/ui/screen';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <NothingHere icon={SearchX} title={t('common.pageMissing')}>
        <Button label={t('common.goHome')} onPress={() => router.replace('/')} />
      </NothingHere>
    </Screen>
  );
}
