import { addWeeks, type WeekKey } from '@ministry-records/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Choice } from '@/components/ui/choice';
import { Text } from '@/components/ui/text';
import { useDateWords } from '@/hooks/dates';
import { useCurrentWeek } from '@/hooks/week';

interface FirstWeekFieldProps {
  /** Undefined leaves it to the server. */
  week: WeekKey | undefined;
  onChange: (week: WeekKey | undefined) => void;
}

export function FirstWeekField({ week, onChange }: FirstWeekFieldProps): ReactElement {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const currentWeek = useCurrentWeek();
  return (
    <>
      <Choice
        role="checkbox"
        title={t('admin.students.startEarlier')}
        detail={week ? undefined : t('admin.students.usualStart')}
        checked={week !== undefined}
        onPress={() => onChange(week ? undefined : addWeeks(currentWeek, -1))}
      />
      {week && (
        <Card className="flex-row items-center p-1">
          <IconButton
            icon={ChevronLeft}
            label={t('records.week.previous')}
            onPress={() => onChange(addWeeks(week, -1))}
          />
          <Text aria-live="polite" variant="strong" className="flex-1 text-center">
            {t('admin.students.firstWeek', { date: day(week) })}
          </Text>
          <IconButton
            icon={ChevronRight}
            label={t('records.week.next')}
            disabled={week >= currentWeek}
            onPress={() => onChange(addWeeks(week, 1))}
          />
        </Card>
      )}
    </>
  );
}
