import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CredentialRows, EraseRow } from '@/components/settings/account-rows';
import { LanguageChoices } from '@/components/settings/language-choices';
import { Card } from '@/components/ui/card';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useMe } from '@/hooks/session/account';

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.account')} subtitle={useMe().displayName}>
      <ScrollBody>
        <Card>
          <CredentialRows />
        </Card>
        <LanguageChoices />
        <Card>
          <EraseRow />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
