import { addWeeks, weeksBetween, type WeekKey } from '@ministry-records/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useDateWords } from '@/hooks/dates';
import { useCurrentWeek } from '@/hooks/week';

const SWIPE_STARTS_AT = 24;
const SWIPE_COUNTS_AT = 64;

interface WeekPagerProps {
  weekKey: WeekKey;
  onChange: (weekKey: WeekKey) => void;
  children: ReactNode;
}

/** Arrows and swipe over a week's content, never past the current week. */
export function WeekPager({ weekKey, onChange, children }: WeekPagerProps): ReactElement {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const currentWeek = useCurrentWeek();
  const weeks = weeksBetween(weekKey, currentWeek);
  const isCurrent = weeks === 0;
  const step = (direction: -1 | 1): void => {
    if (direction === -1 || !isCurrent) onChange(addWeeks(weekKey, direction));
  };
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_STARTS_AT, SWIPE_STARTS_AT])
    .failOffsetY([-SWIPE_STARTS_AT, SWIPE_STARTS_AT])
    .onEnd(({ translationX }, completed) => {
      if (completed && Math.abs(translationX) >= SWIPE_COUNTS_AT) step(translationX > 0 ? -1 : 1);
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} className="flex-1 web:[&_*]:touch-pan-y">
        <View className="flex-row items-center px-2 py-1.5">
          <IconButton
            icon={ChevronLeft}
            label={t('records.week.previous')}
            onPress={() => step(-1)}
          />
          <Pressable
            role={isCurrent ? undefined : 'button'}
            disabled={isCurrent}
            onPress={() => onChange(currentWeek)}
            className="min-h-12 flex-1 justify-center active:opacity-60"
          >
            <Text capped variant="strong" aria-live="polite" className="text-center">
              {t('records.week.sunday', { date: day(weekKey) })}
            </Text>
            <Text capped variant="small" tone="quiet" className="text-center">
              {isCurrent ? (
                t('records.week.thisWeek')
              ) : (
                <>
                  {`${weeks === 1 ? t('records.week.lastWeek') : t('records.week.weeksAgo', { weeks })} · `}
                  <Text capped variant="label" tone="action">
                    {t('records.week.backToThis')}
                  </Text>
                </>
              )}
            </Text>
          </Pressable>
          <IconButton
            icon={ChevronRight}
            label={t('records.week.next')}
            disabled={isCurrent}
            onPress={() => step(1)}
          />
        </View>
        {children}
      </View>
    </GestureDetector>
  );
}
