import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Caption, Text } from '@/components/ui';
import { isInKakaoTalk, openOutsideKakaoTalk } from '@/lib/web/browser';

/** Inside KakaoTalk, offers the phone's own browser. `link` is where it opens, if not the start. */
export function OpenInBrowser({ link }: { link?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!isInKakaoTalk) return null;
  return (
    <View className="gap-2 rounded-card bg-brand-soft p-4">
      <Text role="heading" variant="strong">
        {t('install.kakaoTitle')}
      </Text>
      <Text variant="small">{t('install.kakaoWhy')}</Text>
      <Button
        tone="brand"
        icon="externalLink"
        label={t('install.openInBrowser')}
        onPress={() => openOutsideKakaoTalk(link ?? window.location.origin)}
      />
      <Caption>{t('install.kakaoMenu')}</Caption>
    </View>
  );
}
