import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OpenInBrowser } from '@/components/sign-up/open-in-browser';
import { Button, Caption, Card, Text, TextButton } from '@/components/ui';
import { isInKakaoTalk, phoneToInstallOn } from '@/lib/web/browser';
import { finishHomeScreenTip, useHomeScreenTip, useInstallOffer } from '@/stores/home-screen';

/** In a phone's browser, says how to put the app on the home screen, until she has read it. */
export function HomeScreenCard(): ReactElement | null {
  const { t } = useTranslation();
  const isDone = useHomeScreenTip((tip) => tip.isDone);
  const offer = useInstallOffer((install) => install.offer);
  const phone = phoneToInstallOn();
  if (isDone || !phone) return null;

  const install = (): void => {
    offer?.prompt?.();
    // An offer works once. If she declines it, the steps show in its place.
    useInstallOffer.setState({ offer: null });
  };
  return (
    <Card className="gap-2 p-4 pb-2">
      {isInKakaoTalk ? (
        <OpenInBrowser />
      ) : (
        <>
          <Text role="heading" variant="strong">
            {t('install.homeScreenTitle')}
          </Text>
          <Caption>{t('install.homeScreenWhy')}</Caption>
          {offer ? (
            <Button variant="outline" label={t('install.add')} onPress={install} />
          ) : (
            <Text>{t(`install.steps.${phone}`)}</Text>
          )}
        </>
      )}
      <TextButton label={t('install.gotIt')} onPress={finishHomeScreenTip} />
    </Card>
  );
}
