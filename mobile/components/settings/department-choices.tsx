import type { Membership } from '@ministry-records/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Choice, FieldGroup, TextButton } from '@/components/ui';
import { useMe, useMembership } from '@/hooks/session/account';
import { chooseDepartment } from '@/stores/preferences';

function DepartmentChoice({ membership }: { membership: Membership }): ReactElement {
  const { departmentId, departmentName, churchName, departmentArchived, role } = membership;
  const { t } = useTranslation();
  const isShown = departmentId === useMembership().departmentId;
  const isPending = membership.status === 'pending';
  const state = isPending
    ? t('settings.departments.pending')
    : t(departmentArchived ? 'settings.departments.archived' : `settings.roles.${role}`);
  return (
    <Choice
      title={departmentName}
      detail={`${churchName} · ${state}`}
      checked={isShown}
      icon={isPending ? 'clock' : undefined}
      onPress={() => {
        if (isPending) return router.navigate('/waiting');
        chooseDepartment(departmentId);
        router.navigate('/');
      }}
    />
  );
}

export function DepartmentChoices(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FieldGroup title={t('settings.departments.title')}>
        {useMe().memberships.map((membership) => (
          <DepartmentChoice key={membership.id} membership={membership} />
        ))}
      </FieldGroup>
      <TextButton icon="plus" label={t('settings.departments.join')} href="/pin" />
    </>
  );
}
