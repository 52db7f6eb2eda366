import { isWeekKey, type WeekKey } from '@ministry-records/core';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useMembership } from '@/hooks/session/account';
import { afterPaint } from '@/hooks/ui/after-paint';
import { weekParams, type WeekParams } from '@/lib/navigation';
import { lastSundayBack, todayIn, watchToday, type Today } from '@/stores/today';

/** Today in the church's zone. Turns over while the app is open. */
export function useToday(): Today {
  const { timezone } = useMembership();
  return useSyncExternalStore(watchToday, () => todayIn(timezone));
}

export const useCurrentWeek = (): WeekKey => useToday().week;

export const useThisYear = (): number => Number(useToday().date.slice(0, 4));

/** From Monday to Saturday, the current week's Sunday has not happened yet. */
export const useIsToCome = (week: WeekKey): boolean => week > useToday().date;

/** The week in a link. Without a usable one it is the week in which the screen opened, and stays so. */
export function useLinkedWeek(linked: string | undefined): WeekKey {
  const currentWeek = useCurrentWeek();
  const [openedIn] = useState(currentWeek);
  const wanted = linked && isWeekKey(linked) ? linked : openedIn;
  return wanted > currentWeek ? currentWeek : wanted;
}

/**
 * The week that a screen shows, and a way to change it. One chosen on an earlier day gives way to
 * today when the app comes back on a Sunday. The link holds both the week and when it was chosen,
 * because a phone's browser reloads a tab that was left for days.
 */
export function useShownWeek(unlinked?: WeekKey): [WeekKey, (week: WeekKey) => void] {
  const { timezone } = useMembership();
  const params = useLocalSearchParams<WeekParams>();
  const navigation = useNavigation<{ setParams: (params: WeekParams) => void }>();
  // A new link makes every navigator render, so the week is shown first and linked afterwards.
  const [chosen, setChosen] = useState<WeekParams>();
  if (chosen && chosen.at === params.at && chosen.week === params.week) setChosen(undefined);
  useEffect(() => chosen && afterPaint(() => navigation.setParams(chosen)), [chosen, navigation]);
  const { week, at } = chosen ?? params;
  const [openedAt] = useState(Date.now);
  const linked = useLinkedWeek(week ?? unlinked);
  const sunday = useSyncExternalStore(watchToday, () => {
    const age = Date.now() - (at && /^\d{1,13}$/.test(at) ? Number(at) : openedAt);
    return lastSundayBack(timezone, age);
  });
  const choose = useCallback((next: WeekKey) => setChosen(weekParams(next)), []);
  return [week === undefined && unlinked ? unlinked : (sunday ?? linked), choose];
}
