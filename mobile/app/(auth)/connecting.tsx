import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignOutLink } from '@/components/sign-up/account-links';
import { FollowLink } from '@/components/sign-up/follow-link';
import { Frame } from '@/components/sign-up/frame';
import { MainAction } from '@/components/sign-up/main-action';
import { useAccount } from '@/hooks/session/account';

/** Signed in, but the server has not yet said which department is hers, or her link's. */
export default function ConnectingScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: me, error, isFetching, refetch } = useQuery(useAccount().me.options);
  return (
    <Frame
      emblem="notebookPen"
      title={t('signUp.connecting.title')}
      subtitle={t('signUp.connecting.subtitle')}
      corner={<SignOutLink />}
    >
      <View className="gap-3 pb-2">
        {me ? (
          <FollowLink />
        ) : (
          <MainAction
            label={t(isFetching ? 'common.loading' : 'common.retry')}
            submit={refetch}
            busy={isFetching}
            error={error}
          />
        )}
      </View>
    </Frame>
  );
}
