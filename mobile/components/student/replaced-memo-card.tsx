import type { ReplacedMemo } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CopyButton } from '@/components/sync/copy-button';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useDateWords } from '@/hooks/dates';
import { useDismissReplacedMemo } from '@/hooks/records';
import { confirmDestructive } from '@/stores/dialog';

/** Text that lost to an edit made without seeing it. */
export function ReplacedMemoCard({
  replaced,
  canEdit,
}: {
  replaced: ReplacedMemo;
  canEdit: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const dismissal = useDismissReplacedMemo();
  const label = t('records.student.dismiss');

  async function dismiss(): Promise<void> {
    if (
      await confirmDestructive(
        t('records.student.dismissTitle'),
        t('records.student.dismissHint'),
        label,
      )
    ) {
      dismissal.mutate(replaced.id);
    }
  }

  return (
    <View testID="replaced-memo" className="gap-0.5 rounded-card bg-action-soft px-4 pb-1 pt-3">
      <Text variant="label" tone="action">
        {t('records.student.replacedBy', {
          name: replaced.authorName,
          date: day(replaced.writtenAt),
        })}
      </Text>
      <Text selectable>{replaced.memo}</Text>
      <View className="flex-row flex-wrap justify-end">
        <CopyButton text={replaced.memo} />
        {canEdit && (
          <Button variant="plain" label={label} busy={dismissal.isPending} onPress={dismiss} />
        )}
      </View>
    </View>
  );
}
