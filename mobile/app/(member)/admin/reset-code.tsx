import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScreen } from '@/components/admin/members/code-screen';
import { LoadingScreen } from '@/components/ui/loading-screen';
import { useDepartmentPeople, useMakeResetCode } from '@/hooks/admin/members';
import { webLink } from '@/lib/links';

export default function ResetCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { query, items } = useDepartmentPeople();
  const make = useMakeResetCode(id);
  if (!items) return <LoadingScreen title={t('members.resetCode.title')} query={query} />;
  const member = items.find((candidate) => candidate.id === id);
  if (!member) return <Redirect href="/admin/members" />;

  // The message names her email, since a mistyped one may be why she cannot sign in.
  const { displayName: name, email } = member;
  const link = webLink('/reset-password');
  return (
    <CodeScreen
      key={id}
      kind="resetCode"
      name={name}
      make={make}
      messageFor={(code) => t('members.resetCode.message', { name, email, link, code })}
    />
  );
}
