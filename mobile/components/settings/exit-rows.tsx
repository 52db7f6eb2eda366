import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui';
import { useAccount, useMe } from '@/hooks/session/account';
import { useSignOut } from '@/hooks/session/profile';
import { useChange } from '@/hooks/session/requests';
import { toastFailure } from '@/hooks/ui/error-text';
import { inDepartment } from '@/services/records/write/unsent-work';
import { confirmDestructive } from '@/stores/dialog';

interface LeaveRowProps {
  membership: { id: string; departmentId: string; departmentName: string };
  title?: string;
}

export function LeaveRow({ membership, title }: LeaveRowProps): ReactElement {
  const { t } = useTranslation();
  const { departmentId, departmentName } = membership;

  const account = useAccount();
  const leaving = useChange(async () => {
    await account.api.call('endMembership', { params: { id: membership.id } });
    await account.forgetDepartment(departmentId);
    await account.rereadMe();
  });

  async function leave(): Promise<void> {
    const count = account.work.count(inDepartment(departmentId));
    const warning = count > 0 ? `\n\n${t('settings.unsentLost', { count })}` : '';
    const isSure = await confirmDestructive(
      t('settings.leave.title', { name: departmentName }),
      t('settings.leave.hint') + warning,
      t('settings.leave.confirm'),
    );
    if (isSure) leaving.mutate(undefined, { onError: toastFailure });
  }

  return (
    <ListRow
      icon="doorOpen"
      tone="danger"
      title={title ?? t('settings.leave.action')}
      onPress={leave}
    />
  );
}

/** She still belongs to a department that is archived, or whose church is switched off. */
export function ClosedDepartmentRows(): ReactElement[] {
  const { t } = useTranslation();
  return useMe().closedMemberships.map((held) => (
    <LeaveRow
      key={held.id}
      membership={held}
      title={t('settings.leave.closed', { name: held.departmentName })}
    />
  ));
}

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return <ListRow icon="logOut" title={t('common.signOut.action')} onPress={signOut} />;
}
