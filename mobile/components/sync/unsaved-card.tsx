import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useDateWords } from '@/hooks/dates';
import type { RecordWrite } from '@/services/records/record-write';
import { confirmDestructive } from '@/stores/dialog';
import { CopyButton } from './copy-button';

interface UnsavedCardProps {
  write: RecordWrite;
  reason: string;
  remedy: { label: string; onPress: () => void };
  onDiscard: () => unknown;
}

export function UnsavedCard({ write, reason, remedy, onDiscard }: UnsavedCardProps): ReactElement {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const text = write.field === 'memo' ? write.value : t(`records.attendance.${write.value}`);

  async function discard(): Promise<void> {
    const label = t('sync.notSaved.discard');
    if (
      await confirmDestructive(
        t('sync.notSaved.discardTitle'),
        t('sync.notSaved.discardHint'),
        label,
      )
    ) {
      onDiscard();
    }
  }

  return (
    <Card className="gap-1 px-4 pb-1 pt-4">
      <Text variant="strong">{`${write.studentName} · ${day(write.weekKey)}`}</Text>
      <Text variant="small" tone="danger">
        {reason}
      </Text>
      <Text selectable numberOfLines={8}>
        {text || t('sync.notSaved.emptiedMemo')}
      </Text>
      <View className="flex-row flex-wrap justify-end">
        <Button variant="plain" {...remedy} />
        <CopyButton text={text} />
        <Button
          variant="plain"
          tone="danger"
          label={t('sync.notSaved.discard')}
          onPress={discard}
        />
      </View>
    </Card>
  );
}
