import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScreen } from '@/components/admin/members/code-screen';
import { useInviteMinister } from '@/hooks/admin/members';
import { useMembership } from '@/hooks/session/account';
import { joinPath, webLink } from '@/lib/links';

export default function InviteMinisterScreen(): ReactElement {
  const { t } = useTranslation();
  const { churchId, churchName: church, departmentName: department } = useMembership();
  const link = webLink(joinPath({ churchId, as: 'minister' }));
  return (
    <CodeScreen
      kind="ministerInvite"
      name={department}
      make={useInviteMinister()}
      messageFor={(code) => t('members.ministerInvite.message', { church, department, link, code })}
    />
  );
}
