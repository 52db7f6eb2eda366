import { useRouteNode } from 'expo-router/build/Route';
import { createElement, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadState } from '@/components/ui/load-state';
import { ScrollBody } from '@/components/ui/screen';
import { loadedMemberScreens, loadMemberScreens } from '@/lib/member-screens.web';
import { ApiError } from '@/services/api/api-error';
import { onReconnect } from '@/stores/connection';

/**
 * On the web, metro.config.js gives the router this in place of each screen in app/(member). It
 * shows the real screen once the script that holds them has come.
 */
export default function MemberScreen(): ReactElement {
  const { t } = useTranslation();
  const file = useRouteNode()?.contextKey.replace('(member)/', '') ?? '';
  const [attempt, setAttempt] = useState<{ error?: ApiError }>({});
  const screens = loadedMemberScreens();

  useEffect(() => {
    if (screens) return;
    if (attempt.error) return onReconnect(() => setAttempt({}));
    loadMemberScreens().then(
      () => setAttempt({}),
      () => setAttempt({ error: new ApiError('offline') }),
    );
  }, [screens, attempt]);

  if (screens) return createElement(screens(file).default);
  return (
    <ScrollBody>
      <LoadState
        query={{ error: attempt.error, refetch: () => setAttempt({}) }}
        offlineTitle={t('install.notDownloaded')}
      />
    </ScrollBody>
  );
}
