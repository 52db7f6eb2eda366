import DoorOpen from 'lucide-react-native/icons/door-open';
import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { useAccount, useMembership } from '@/hooks/account';
import { useEndMembership } from '@/hooks/members';
import { toastFailure } from '@/hooks/messages';
import { useSignOut } from '@/hooks/sign-out';
import { confirmDestructive } from '@/stores/dialog';

export function LeaveRow(): ReactElement {
  const { t } = useTranslation();
  const { outbox, drafts } = useAccount();
  const { id, departmentName } = useMembership();
  const end = useEndMembership();

  async function leave(): Promise<void> {
    const warning = outbox.size + drafts.size > 0 ? `\n\n${t('settings.leave.unsent')}` : '';
    const isSure = await confirmDestructive(
      t('settings.leave.title', { name: departmentName }),
      t('settings.leave.hint') + warning,
      t('settings.leave.confirm'),
    );
    if (isSure) end.mutate(id, { onError: toastFailure });
  }

  return (
    <ListRow icon={DoorOpen} tone="danger" title={t('settings.leave.action')} onPress={leave} />
  );
}

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <ListRow
      icon={LogOut}
      title={t('common.signOut.action')}
      onPress={() => signOut().catch(toastFailure)}
    />
  );
}
