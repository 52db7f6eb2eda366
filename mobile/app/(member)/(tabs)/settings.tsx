import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminRow } from '@/components/admin/minister-prompts';
import { CredentialRows, EraseRow, NameRow } from '@/components/settings/account-rows';
import { DepartmentChoices } from '@/components/settings/department-choices';
import { ClosedDepartmentRows, LeaveRow, SignOutRow } from '@/components/settings/exit-rows';
import { LanguageChoices } from '@/components/settings/language-choices';
import { ReminderToggle } from '@/components/settings/reminder-toggle';
import { Card, ListRow, ScrollScreen, Section } from '@/components/ui';
import { useAccount, useMembership } from '@/hooks/session/account';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();

  const { role, className } = useMembership();

  return (
    <ScrollScreen isTab title={t('settings.title')} onRefresh={() => account.rereadMe()}>
      <Card>
        <NameRow />
        {role === 'minister' ? (
          <AdminRow />
        ) : (
          <ListRow
            icon="school"
            title={t('settings.class.title')}
            detail={className ?? t('signUp.pick.noClass')}
            href="/your-class"
          />
        )}
      </Card>
      <LanguageChoices />
      <ReminderToggle />
      <DepartmentChoices />
      <Section title={t('settings.account')}>
        <CredentialRows />
        <SignOutRow />
      </Section>
      <Card>
        <LeaveRow membership={useMembership()} />
        <ClosedDepartmentRows />
        <EraseRow />
      </Card>
    </ScrollScreen>
  );
}
