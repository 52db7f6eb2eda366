import { shownName } from '@ministry-records/core';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chooseLocale, useLocale } from '@/hooks/session/language';
import { useLinkedChurch } from '@/hooks/sign-up/churches';
import { joinLink } from '@/lib/links';
import { usePinMemory } from '@/stores/sign-up';
import { Frame } from './frame';
import { CornerLink } from './heading';
import { OpenInBrowser } from './open-in-browser';

type WelcomeFrameProps = Pick<ComponentProps<typeof Frame>, 'children' | 'action' | 'links'>;

/** The app's name, and the church whose link was followed. */
export function WelcomeFrame({ children, ...foot }: WelcomeFrameProps): ReactElement {
  const { t } = useTranslation();
  const otherLocale = useLocale() === 'ko' ? 'en' : 'ko';
  const church = useLinkedChurch().data;
  const churchId = usePinMemory((memory) => memory.linkedChurchId);
  return (
    <Frame
      {...foot}
      emblem={NotebookPen}
      title={t('common.appName')}
      subtitle={
        church
          ? t('signUp.welcome.invited', { name: shownName(church) })
          : t('signUp.welcome.tagline')
      }
      corner={
        <CornerLink
          label={t('signUp.welcome.otherLanguage')}
          onPress={() => chooseLocale(otherLocale)}
        />
      }
    >
      <OpenInBrowser link={churchId ? joinLink(churchId) : undefined} />
      {children}
    </Frame>
  );
}
