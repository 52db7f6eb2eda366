import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameForm } from '@/components/ui';
import { useMe } from '@/hooks/session/account';
import { useUpdateProfile } from '@/hooks/session/profile';

export default function YourNameScreen(): ReactElement {
  const { t } = useTranslation();
  const update = useUpdateProfile();
  return (
    <NameForm
      title={t('settings.name.title')}
      label={t('settings.name.label')}
      hint={t('settings.name.hint')}
      name={useMe().displayName}
      save={(displayName) => update.mutateAsync({ displayName })}
    />
  );
}
