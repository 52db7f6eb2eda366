import { addWeeks, type WeekKey } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { useIsToCome } from '@/hooks/records/week';
import { useWords } from '@/hooks/ui/dates';

interface ComingSundayProps {
  weekKey: WeekKey;
  onChooseWeek: (week: WeekKey) => void;
}

/** From Monday to Saturday, says that the week's Sunday has not happened, and leads to the last one. */
export function ComingSunday({ weekKey, onChooseWeek }: ComingSundayProps): ReactElement | null {
  const { t, day } = useWords();
  if (!useIsToCome(weekKey)) return null;
  const lastWeek = addWeeks(weekKey, -1);
  return (
    <Pressable
      role="button"
      onPress={() => onChooseWeek(lastWeek)}
      className="min-h-11 flex-row items-center gap-2 rounded-input bg-action-soft px-3 py-0.5 active:opacity-70"
    >
      <Icon as="calendarClock" size={18} />
      <Text capped variant="small" className="flex-1">
        {t('records.early.notice')}
      </Text>
      <Text capped variant="label" tone="action" className="max-w-[45%] text-right">
        {t('records.early.goToLast', { date: day(lastWeek) })}
      </Text>
    </Pressable>
  );
}
