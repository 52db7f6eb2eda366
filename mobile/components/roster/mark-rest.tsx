import { addWeeks, type WeekKey } from '@ministry-records/core';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Icon, Text } from '@/components/ui';
import { useMarkRest, useTally } from '@/hooks/records/records';
import { useIsToCome } from '@/hooks/records/week';
import { useAnnouncement } from '@/hooks/ui/announce';
import { useWords } from '@/hooks/ui/dates';
import { feelTap } from '@/lib/haptics';
import type { ShownRoster } from '@/services/records/read/rosters';
import { ask } from '@/stores/dialog';

/** The buttons trade places under the thumb, so the second of two quick taps must do nothing. */
const DOUBLE_TAP_MS = 800;

interface MarkRestProps {
  roster: ShownRoster;
  onChooseWeek: (week: WeekKey) => void;
}

export function MarkRest({ roster, onChooseWeek }: MarkRestProps): ReactElement {
  const unrecorded = useTally(roster)?.unrecorded ?? 0;
  const { t, day } = useWords();
  const { markRest, undo, markedCount } = useMarkRest(roster);
  const isToCome = useIsToCome(roster.weekKey);
  const [isResting, setResting] = useState(false);
  useEffect(() => {
    if (!isResting) return;
    const timer = setTimeout(() => setResting(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isResting]);

  const outcome =
    markedCount > 0
      ? t('records.roster.markedRest', { number: markedCount })
      : t('records.roster.finished');
  useAnnouncement(unrecorded > 0 ? null : outcome);

  function act(action: () => void): void {
    feelTap();
    setResting(true);
    action();
  }

  async function askFirst(): Promise<void> {
    const lastWeek = addWeeks(roster.weekKey, -1);
    const date = day(roster.weekKey);
    const answer = await ask({
      title: t('records.early.title', { date }),
      message: t('records.early.hint'),
      choices: [
        { answer: 'lastWeek', label: t('records.early.openLast', { date: day(lastWeek) }) },
        { answer: 'mark', label: t('records.early.markAnyway', { date }), secondary: true },
      ],
    });
    if (answer === 'lastWeek') onChooseWeek(lastWeek);
    if (answer === 'mark') act(markRest);
  }

  return (
    <View className="flex-row items-center gap-2 px-4 py-2.5">
      {unrecorded > 0 ? (
        <Button
          capped
          variant={isToCome ? 'outline' : 'solid'}
          label={t(unrecorded === 1 ? 'records.roster.markLast' : 'records.roster.markRest', {
            number: unrecorded,
          })}
          disabled={isResting}
          onPress={isToCome ? askFirst : () => act(markRest)}
          className="!min-h-14 flex-1"
        />
      ) : (
        <View aria-live="polite" className="min-h-14 flex-1 flex-row items-center gap-2">
          <Icon as="check" tone="present" />
          <Text capped className="flex-1">
            {outcome}
          </Text>
        </View>
      )}
      {markedCount > 0 && (
        <Button
          capped
          variant="outline"
          label={t('records.roster.undo')}
          disabled={isResting}
          onPress={() => act(undo)}
        />
      )}
    </View>
  );
}
