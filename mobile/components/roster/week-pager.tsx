import { addWeeks, weeksBetween, type WeekKey } from '@ministry-records/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, LoadState, ScrollBody, Slide, Text } from '@/components/ui';
import { useCurrentWeek } from '@/hooks/records/week';
import type { Loadable } from '@/hooks/session/requests';
import { useAnnouncement } from '@/hooks/ui/announce';
import { useWords } from '@/hooks/ui/dates';
import { useSwipe } from '@/hooks/ui/swipe';

interface WeekPagerProps {
  weekKey: WeekKey;
  onChange: (weekKey: WeekKey) => void;
  /** Says why there are no children, while the week is not on the phone. */
  query: Loadable;
  children: ReactNode;
}

/** Arrows and swipe over a week's content, never past the current week. */
export function WeekPager({ weekKey, onChange, query, children }: WeekPagerProps): ReactElement {
  const { t, sunday, fromToday } = useWords();
  const currentWeek = useCurrentWeek();
  const weeksAgo = weeksBetween(weekKey, currentWeek);
  const isPast = weeksAgo > 0;
  useAnnouncement(`${sunday(weekKey)}, ${fromToday(weekKey)}`);
  const step = (direction: -1 | 1): void => {
    if (direction === -1 || isPast) onChange(addWeeks(weekKey, direction));
  };

  return (
    <View {...useSwipe(step)} className="flex-1 overflow-hidden">
      <View className={`flex-row items-center px-1 ${isPast ? 'bg-recall-soft' : 'bg-ground'}`}>
        <IconButton
          icon="chevronLeft"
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
            icon="chevronsRight"
            tone="action"
            label={t('records.week.backToThis')}
            onPress={() => onChange(currentWeek)}
          />
        )}
        <IconButton
          icon="chevronRight"
          label={t('records.week.next')}
          disabled={!isPast}
          onPress={() => step(1)}
        />
      </View>
      <Slide value={weekKey}>
        {children ?? (
          <ScrollBody>
            <LoadState query={query} offlineTitle={t('records.week.notOnPhone')} />
          </ScrollBody>
        )}
      </Slide>
    </View>
  );
}
