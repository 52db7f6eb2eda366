import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { device } from '@/stores/device';
import { useLocale } from './language';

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
