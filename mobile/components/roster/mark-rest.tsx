import type { ShownRoster } from '@/services/records/rosters';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useMarkRest } from '@/hooks/records';
import { feelTap } from '@/lib/haptics';
import { FixedHeight } from './fixed-height';

interface MarkRestProps {
  roster: ShownRoster;
  anyUnrecorded: boolean;
}

export const MarkRest = memo(function MarkRest({
  roster,
  anyUnrecorded,
}: MarkRestProps): ReactElement {
  const { t } = useTranslation();
  const { markRest, undo, markedCount } = useMarkRest(roster);
  const button = (
    <Button
      variant="outline"
      label={t('records.roster.markRest')}
      disabled={!anyUnrecorded}
      onPress={() => (feelTap(), markRest())}
    />
  );
  if (anyUnrecorded || markedCount === 0) return button;
  // Undo sits to one side, so that a double tap on the button does not take itself back.
  return (
    <FixedHeight largest={button}>
      <View className="flex-row items-center">
        <Text variant="small" aria-live="polite" className="flex-1">
          {t('records.roster.markedRest', { number: markedCount })}
        </Text>
        <Button variant="plain" label={t('records.roster.undo')} onPress={undo} />
      </View>
    </FixedHeight>
  );
});
