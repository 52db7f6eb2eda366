import type { LostMembership } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, TextButton } from '@/components/ui';
import { useLostMemberships } from '@/hooks/session/profile';
import { useAnnouncement } from '@/hooks/ui/announce';

/** Why a department is no longer open to her, until she dismisses it. */
export function LostMemberships(): ReactElement {
  const { t } = useTranslation();
  const { lost, dismiss } = useLostMemberships();
  const titleOf = ({ reason, departmentName, churchName }: LostMembership): string =>
    t(`signUp.lost.${reason}`, { departmentName, churchName });
  useAnnouncement(lost.map(titleOf).join(' '), true);
  return (
    <>
      {lost.map((membership) => (
        <View key={membership.id} className="rounded-input bg-absent-soft px-3 pt-3">
          <View role="alert" className="flex-row gap-2.5">
            <View className="pt-0.5">
              <Icon as="info" tone="absent" size={20} />
            </View>
            <View className="min-w-0 flex-1 gap-0.5">
              <Text variant="strong">{titleOf(membership)}</Text>
              <Text variant="small">{t(`signUp.lost.${membership.reason}Hint`)}</Text>
            </View>
          </View>
          <TextButton
            label={t('common.gotIt')}
            onPress={() => dismiss(membership.id)}
            className="self-end"
          />
        </View>
      ))}
    </>
  );
}
