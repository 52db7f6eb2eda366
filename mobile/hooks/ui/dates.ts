import {
  addWeeks,
  weeksBetween,
  type Attendance,
  type Away,
  type Locale,
  type WeekKey,
} from '@ministry-records/core';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '@/hooks/records/week';
import { device } from '@/stores/device';
import type { Today } from '@/stores/today';

/** Further back than this, a date says more than a number of weeks. */
const MOST_WEEKS_COUNTED = 8;

/** In January, "Dec 20" can only be the one just past. */
const YEAR_GOES_WITHOUT_SAYING_MS = 120 * 24 * 60 * 60 * 1000;

/** "Last week" is always counted from today. Seen from a past week, an earlier one is a date. */
export interface Words {
  /** For a list to pass to its rows, since useTranslation is slow to mount. */
  t: TFunction;
  locale: Locale;
  /** "Jan 10" for a week key or an instant, with the year where that is not obvious. */
  day: (iso: string) => string;
  /** "Jan 10, 2:05 PM" */
  moment: (instant: string) => string;
  /** "2 hours ago" */
  ago: (instant: string) => string;
  /** "Sunday, Jan 10" */
  sunday: (week: WeekKey) => string;
  /** "In 6 days", "Today", "Last week", "3 weeks ago" */
  fromToday: (week: WeekKey) => string;
  /** "3 weeks ago", or "Dec 20" */
  earlier: (week: WeekKey, seenFrom: WeekKey) => string;
  /** "3 weeks ago · Dec 20", or "Dec 20" */
  dated: (week: WeekKey, seenFrom: WeekKey) => string;
  /** "Absent last week", or "Absent Jan 3" */
  absentBefore: (week: WeekKey) => string;
  /** "Last present Nov 15", or once she is marked present, that she is back. */
  away: (away: Away, mark?: Attendance) => string;
}

function wordsFor(t: TFunction, language: string, today: Today): Words {
  const options = { locale: language === 'ko' ? ko : enUS, addSuffix: true };
  const day = (iso: string): string => {
    // parseISO reads a bare date in the phone's zone, so a week key shows as written anywhere.
    const date = parseISO(iso);
    const now = device.now();
    const isPlain =
      date.getFullYear() === new Date(now).getFullYear() ||
      Math.abs(date.getTime() - now) < YEAR_GOES_WITHOUT_SAYING_MS;
    return format(date, t(isPlain ? 'common.dates.day' : 'common.dates.dayWithYear'), options);
  };
  const fromToday = (week: WeekKey): string => {
    const weeks = weeksBetween(week, today.week);
    const days = today.daysToSunday;
    if (weeks > 1) return t('records.week.weeksAgo', { weeks });
    if (weeks === 1) return t('records.week.lastWeek');
    if (days > 1) return t('records.week.inDays', { days });
    return t(days === 1 ? 'records.week.tomorrow' : 'records.week.today');
  };
  const isCounted = (week: WeekKey, seenFrom: WeekKey): boolean =>
    seenFrom === today.week && weeksBetween(week, seenFrom) <= MOST_WEEKS_COUNTED;
  return {
    t,
    locale: language as Locale,
    day,
    moment: (at) => `${day(at)} ${format(at, t('records.week.timeFormat'), options)}`,
    ago: (at) => formatDistanceStrict(at, Math.max(device.now(), Date.parse(at) + 1000), options),
    sunday: (week) => t('records.week.sunday', { date: day(week) }),
    fromToday,
    earlier: (week, seenFrom) => (isCounted(week, seenFrom) ? fromToday(week) : day(week)),
    dated: (week, seenFrom) =>
      isCounted(week, seenFrom) ? `${fromToday(week)} · ${day(week)}` : day(week),
    absentBefore: (week) =>
      week === today.week
        ? t('records.roster.absentLastWeek')
        : t('records.roster.absentOn', { date: day(addWeeks(week, -1)) }),
    away: ({ lastPresentWeek }, mark) => {
      if (!lastPresentWeek)
        return t(mark === 'present' ? 'records.roster.firstTime' : 'records.roster.neverPresent');
      return mark === 'present'
        ? t('records.roster.isBack')
        : t('records.roster.lastPresent', { date: day(lastPresentWeek) });
    },
  };
}

export function useWords(): Words {
  const { t, i18n } = useTranslation();
  const today = useToday();
  return useMemo(() => wordsFor(t, i18n.language, today), [t, i18n.language, today]);
}
