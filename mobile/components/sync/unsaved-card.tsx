import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useWords } from '@/hooks/ui/dates';
import type { RecordTarget } from '@/services/records/write/record-write';
import { confirmDestructive } from '@/stores/dialog';
import { CopyButton } from './copy-button';

interface UnsavedCardProps {
  target: Pick<RecordTarget, 'studentName' | 'weekKey'>;
  text: string;
  reason: string;
  /** The buttons. */
  children: ReactNode;
}

export function UnsavedCard({ target, text, reason, children }: UnsavedCardProps): ReactElement {
  const { t, day } = useWords();
  return (
    <Card className="gap-1 px-4 pb-1 pt-4">
      <Text variant="strong">{`${target.studentName} · ${day(target.weekKey)}`}</Text>
      <Text variant="small" tone="danger">
        {reason}
      </Text>
      <Text selectable>{text || t('sync.notSaved.emptiedMemo')}</Text>
      <View className="flex-row flex-wrap justify-end">
        <CopyButton text={text} />
        {children}
      </View>
    </Card>
  );
}

export function DiscardButton({ onDiscard }: { onDiscard: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const label = t('sync.notSaved.discard');
  async function discard(): Promise<void> {
    const title = t('sync.notSaved.discardTitle');
    if (await confirmDestructive(title, t('sync.notSaved.discardHint'), label)) onDiscard();
  }
  return <Button variant="plain" tone="danger" label={label} onPress={discard} />;
}
