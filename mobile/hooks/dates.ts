import { weeksBetween, type WeekKey } from '@ministry-records/core';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { device } from '@/stores/device';
import { useLocale } from './language';
import { useToday } from './week';

interface DateWords {
  /** "Jan 10" for a week key or an instant, with the year when it is not this one. */
  day: (iso: string) => string;
  /** "2 hours ago" */
  ago: (instant: string) => string;
}

export function useDateWords(): DateWords {
  const { t } = useTranslation();
  const locale = { ko, en: enUS }[useLocale()];
  return {
    day: (iso) => {
      // parseISO reads a bare date in the phone's zone, so a week key shows as written anywhere.
      const date = parseISO(iso);
      const isThisYear = date.getFullYear() === new Date(device.now()).getFullYear();
      return format(date, t(isThisYear ? 'common.dates.day' : 'common.dates.dayWithYear'), {
        locale,
      });
    },
    ago: (instant) => {
      const then = Date.parse(instant);
      return formatDistanceStrict(then, Math.max(device.now(), then + 1000), {
        addSuffix: true,
        locale,
      });
    },
  };
}

interface WeekWords {
  /** "Sunday, Jan 10" */
  sunday: (week: WeekKey) => string;
  /** Always counted from today: "In 6 days", "Today", "Last week", "3 weeks ago". */
  fromToday: (week: WeekKey) => string;
  /** "Last present Nov 15" */
  lastPresent: (away: { lastPresentWeek: WeekKey | null }) => string;
}

export function useWeekWords(): WeekWords {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const today = useToday();
  return {
    sunday: (week) => t('records.week.sunday', { date: day(week) }),
    fromToday: (week) => {
      const weeks = weeksBetween(week, today.week);
      const days = today.daysToSunday;
      if (weeks > 1) return t('records.week.weeksAgo', { weeks });
      if (weeks === 1) return t('records.week.lastWeek');
      if (days > 1) return t('records.week.inDays', { days });
      return t(days === 1 ? 'records.week.tomorrow' : 'records.week.today');
    },
    lastPresent: ({ lastPresentWeek }) =>
      lastPresentWeek
        ? t('records.roster.lastPresent', { date: day(lastPresentWeek) })
        : t('records.roster.neverPresent'),
  };
}
