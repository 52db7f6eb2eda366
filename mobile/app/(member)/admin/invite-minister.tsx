import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScreen } from '@/components/admin/members/code-screen';
import { useAccount, useMembership } from '@/hooks/session/account';
import { useThisDepartment } from '@/hooks/session/requests';
import { joinPath, webLink } from '@/lib/links';

export default function InviteMinisterScreen(): ReactElement {
  const { t } = useTranslation();
  const { churchId, churchName: church, departmentName: department } = useMembership();
  const { api } = useAccount();
  const request = useThisDepartment();
  const link = webLink(joinPath({ churchId, as: 'minister' }));
  return (
    <CodeScreen
      kind="ministerInvite"
      name={department}
      makeCode={async () => (await api.call('inviteMinister', request)).inviteCode}
      messageFor={(code) => t('members.ministerInvite.message', { church, department, link, code })}
    />
  );
}
