import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { useMe } from '@/hooks/session/account';

export function NameRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={User}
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
        icon={Mail}
        title={t('settings.email.title')}
        detail={useMe().email}
        href="/account/email"
      />
      <ListRow icon={LockKeyhole} title={t('settings.password.title')} href="/account/password" />
    </>
  );
}

export function EraseRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow icon={UserX} tone="danger" title={t('settings.erase.title')} href="/account/erase" />
  );
}
