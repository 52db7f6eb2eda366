import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Frame } from '@/components/sign-up/frame';
import { SignOutLink } from '@/components/sign-up/heading';
import { MainAction } from '@/components/sign-up/main-action';
import { usePolledMe } from '@/hooks/sign-up/approval';

/** Signed in, but the server has not yet said which department is hers. */
export default function ConnectingScreen(): ReactElement {
  const { t } = useTranslation();
  const { error, isFetching, refetch } = usePolledMe();
  return (
    <Frame
      emblem={NotebookPen}
      title={t('signUp.connecting.title')}
      subtitle={t('signUp.connecting.subtitle')}
      corner={<SignOutLink />}
    >
      <MainAction
        label={t(isFetching ? 'common.loading' : 'common.retry')}
        submit={refetch}
        busy={isFetching}
        error={error}
      />
    </Frame>
  );
}
