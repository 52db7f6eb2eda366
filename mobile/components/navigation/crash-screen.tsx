import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, NothingHere } from '@/components/ui';
import { removeSplash } from '@/lib/web/browser';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => {
    SplashScreen.hide();
    removeSplash();
  }, []);
  return (
    <View className="flex-1 justify-center bg-ground">
      <NothingHere icon="circleAlert" title={t('common.crashed')} hint={t('common.crashedHint')}>
        <Button label={t('common.retry')} onPress={retry} />
      </NothingHere>
    </View>
  );
}
