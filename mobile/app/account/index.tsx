import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CredentialRows, EraseRow, NameRow } from '@/components/settings/account-rows';
import { ClosedDepartmentRows } from '@/components/settings/exit-rows';
import { LanguageChoices } from '@/components/settings/language-choices';
import { Card } from '@/components/ui/card';
import { Screen, ScrollBody } from '@/components/ui/screen';

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.account')}>
      <ScrollBody>
        <Card>
          <NameRow />
          <CredentialRows />
        </Card>
        <LanguageChoices />
        <Card>
          <ClosedDepartmentRows />
          <EraseRow />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
