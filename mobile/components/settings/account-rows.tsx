import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useMe } from '@/hooks/session/account';

export function NameRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="user"
      title={useMe().displayName}
      detail={t('settings.name.title')}
      href="/account/name"
    />
  );
}

export function CredentialRows(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ListRow
        icon="mail"
        title={t('settings.email.title')}
        detail={useMe().email}
        href="/account/email"
      />
      <ListRow icon="lockKeyhole" title={t('settings.password.title')} href="/account/password" />
    </>
  );
}

export function EraseRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow icon="userX" tone="danger" title={t('settings.erase.title')} href="/account/erase" />
  );
}
