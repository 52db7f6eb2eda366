import { isWeekKey, wallClockAt, weekKeyAt, type WeekKey } from '@ministry-records/core';
import { useEffect, useState } from 'react';
import { onForeground } from '@/services/foreground';
import { device } from '@/stores/device';
import { usePreferences } from '@/stores/preferences';
import { useMembership } from './account';

const LOOK_EVERY_MS = 10_000;

function useChurchTime(read: (now: number, timezone: string) => string): string {
  const { timezone } = useMembership();
  const [, setLastSeen] = useState('');
  useEffect(() => {
    const look = (): void => setLastSeen(read(device.now(), timezone));
    const stops = [onForeground(look), usePreferences.subscribe(look)];
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => {
      clearInterval(timer);
      stops.forEach((stop) => stop());
    };
  }, [read, timezone]);
  return read(device.now(), timezone);
}

const dateAt = (now: number, timezone: string): string => wallClockAt(now, timezone).date;

/** Turns over while the app is open. */
export const useCurrentWeek = (): WeekKey => useChurchTime(weekKeyAt);

export const useChurchDate = (): string => useChurchTime(dateAt);

/** The week in a link. Without a usable one it is the week in which the screen opened, and stays so. */
export function useLinkedWeek(linked: string | undefined): WeekKey {
  const currentWeek = useCurrentWeek();
  const [openedIn] = useState(currentWeek);
  const wanted = linked && isWeekKey(linked) ? linked : openedIn;
  return wanted > currentWeek ? currentWeek : wanted;
}
