import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CredentialRows, EraseRow, NameRow } from '@/components/settings/account-rows';
import { ClosedDepartmentRows } from '@/components/settings/exit-rows';
import { LanguageChoices } from '@/components/settings/language-choices';
import { Card, ScrollScreen } from '@/components/ui';

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('settings.account')}>
      <Card>
        <NameRow />
        <CredentialRows />
      </Card>
      <LanguageChoices />
      <Card>
        <ClosedDepartmentRows />
        <EraseRow />
      </Card>
    </ScrollScreen>
  );
}
