import type { ReplacedMemo, WeekKey } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { CopyButton } from '@/components/sync/copy-button';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useDismissReplacedMemo } from '@/hooks/records/records';
import { useDateWords } from '@/hooks/ui/dates';
import { personName } from '@/lib/person-name';
import { confirmDestructive } from '@/stores/dialog';

/** Text that lost to an edit made without seeing it. */
export function ReplacedMemoCard({
  replaced,
  weekKey,
  canEdit,
}: {
  replaced: ReplacedMemo;
  weekKey: WeekKey;
  canEdit: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const dismissal = useDismissReplacedMemo();
  const label = t('student.dismiss');

  async function dismiss(): Promise<void> {
    if (await confirmDestructive(t('student.dismissTitle'), t('student.dismissHint'), label)) {
      dismissal.mutate(replaced.id);
    }
  }

  return (
    <View testID="replaced-memo" className="rounded-input bg-action-soft pt-2.5">
      <ScrollView
        nestedScrollEnabled
        tabIndex={0}
        className="max-h-36"
        contentContainerClassName="gap-0.5 px-3"
      >
        <Text capped variant="label" tone="action">
          {`${t('student.alsoWrote', { name: personName(t, replaced.authorName) })} · ${day(weekKey)}`}
        </Text>
        <Text selectable>{replaced.memo}</Text>
      </ScrollView>
      <View className="flex-row flex-wrap justify-end">
        <CopyButton text={replaced.memo} />
        {canEdit && (
          <Button variant="plain" label={label} busy={dismissal.isPending} onPress={dismiss} />
        )}
      </View>
    </View>
  );
}
