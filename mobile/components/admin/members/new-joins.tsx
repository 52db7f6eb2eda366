import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListRow, Text, TextButton } from '@/components/ui';
import { useDepartment } from '@/hooks/admin/department';
import { useCall, useThisDepartment } from '@/hooks/session/requests';
import { toastFailure } from '@/hooks/ui/error-text';
import { personName } from '@/lib/person-name';

/** Anyone with the PIN can read the department at once, so its ministers are shown every name. */
export function NewJoins(): ReactElement | null {
  const { t } = useTranslation();
  const { params } = useThisDepartment();
  const mark = useCall('markJoinsSeen');
  const seen = (!mark.isError && mark.variables?.body.through) || '';
  const joins = useDepartment().data?.newJoins.filter(({ joinedAt }) => joinedAt > seen) ?? [];
  const through = joins.at(-1)?.joinedAt;
  if (!through) return null;
  const markSeen = (): void =>
    mark.mutate({ params, body: { through } }, { onError: toastFailure });
  const names = joins.map(({ displayName, role, className, hasLeft }) => {
    const post = role === 'minister' ? t('settings.roles.minister') : className;
    const note = hasLeft ? t('members.joins.hasLeft') : post;
    return `${personName(t, displayName)}${note ? ` (${note})` : ''}`;
  });
  return (
    <Card testID="new-joins">
      <ListRow icon="userPlus" title={t('members.joins.title', { count: joins.length })}>
        <Text variant="small">{names.join(', ')}</Text>
      </ListRow>
      <View className="-mt-2 flex-row flex-wrap justify-end px-2 pb-1">
        <TextButton label={t('members.joins.open')} href="/admin/members" />
        <TextButton label={t('common.gotIt')} onPress={markSeen} />
      </View>
    </Card>
  );
}
