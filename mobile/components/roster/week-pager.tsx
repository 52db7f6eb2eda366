import { addWeeks, weeksBetween, type WeekKey } from '@ministry-records/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Slide } from '@/components/ui/motion';
import { Text } from '@/components/ui/text';
import { useCurrentWeek } from '@/hooks/records/week';
import { useAnnouncement } from '@/hooks/ui/announce';
import { useWeekWords } from '@/hooks/ui/dates';
import { useSwipe } from '@/hooks/ui/swipe';

interface WeekPagerProps {
  weekKey: WeekKey;
  onChange: (weekKey: WeekKey) => void;
  children: ReactNode;
}

/** Arrows and swipe over a week's content, never past the current week. */
export function WeekPager({ weekKey, onChange, children }: WeekPagerProps): ReactElement {
  const { t, sunday, fromToday } = useWeekWords();
  const currentWeek = useCurrentWeek();
  const weeksAgo = weeksBetween(weekKey, currentWeek);
  const isPast = weeksAgo > 0;
  useAnnouncement(`${sunday(weekKey)}, ${fromToday(weekKey)}`);
  const step = (direction: -1 | 1): void => {
    if (direction === -1 || isPast) onChange(addWeeks(weekKey, direction));
  };

  return (
    <View {...useSwipe(step)} className="flex-1 overflow-hidden ">
      <View className={`flex-row items-center px-1 ${isPast ? 'bg-recall-soft' : 'bg-ground'}`}>
        <IconButton
          icon={ChevronLeft}
          label={t('records.week.previous')}
          onPress={() => step(-1)}
        />
        <View
          testID="shown-week"
          aria-live="polite"
          className="flex-1 flex-row flex-wrap items-baseline justify-center gap-x-2"
        >
          <Text capped variant="strong" className="max-w-full text-center">
            {sunday(weekKey)}
          </Text>
          <Text capped variant={isPast ? 'label' : 'small'} tone={isPast ? 'recall' : 'quiet'}>
            {fromToday(weekKey)}
          </Text>
        </View>
        {weeksAgo > 1 && (
          <IconButton
            icon={ChevronsRight}
            tone="action"
            label={t('records.week.backToThis')}
            onPress={() => onChange(currentWeek)}
          />
        )}
        <IconButton
          icon={ChevronRight}
          label={t('records.week.next')}
          disabled={!isPast}
          onPress={() => step(1)}
        />
      </View>
      <Slide page={weekKey}>{children}</Slide>
    </View>
  );
}
