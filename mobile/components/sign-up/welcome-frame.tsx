import { shownName } from '@ministry-records/core';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { chooseLocale, useLocale } from '@/hooks/session/language';
import { useLinkedChurch } from '@/hooks/sign-up/churches';
import { joinPath, webLink } from '@/lib/links';
import { isRefusal } from '@/services/api/api-error';
import { usePinMemory } from '@/stores/sign-up';
import { PhoneAppLink } from './account-links';
import { Frame } from './frame';
import { CornerLink } from './heading';
import { OpenInBrowser } from './open-in-browser';

type WelcomeFrameProps = Pick<ComponentProps<typeof Frame>, 'children' | 'action' | 'links'>;

/** The app's name, and the church whose link was followed. */
export function WelcomeFrame({ children, ...foot }: WelcomeFrameProps): ReactElement {
  const { t } = useTranslation();
  const otherLocale = useLocale() === 'ko' ? 'en' : 'ko';
  const { data: church, error } = useLinkedChurch();
  const link = usePinMemory((memory) => memory.link);
  const name = church && `${shownName(church)} ${church.department?.name ?? ''}`.trim();
  return (
    <Frame
      {...foot}
      emblem="notebookPen"
      title={t('common.appName')}
      subtitle={name ? t('signUp.welcome.invited', { name }) : t('signUp.welcome.tagline')}
      corner={
        <CornerLink
          label={t('signUp.welcome.otherLanguage')}
          onPress={() => chooseLocale(otherLocale)}
        />
      }
    >
      <OpenInBrowser link={link ? webLink(joinPath(link)) : undefined} />
      <PhoneAppLink />
      {isRefusal(error) && <Notice tone="absent" text={t('signUp.church.closed')} />}
      {children}
    </Frame>
  );
}
