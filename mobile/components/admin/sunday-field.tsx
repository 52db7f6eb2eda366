import { addWeeks, type WeekKey } from '@ministry-records/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldGroup } from '@/components/ui/field-group';
import { Text } from '@/components/ui/text';
import { useDepartmentHasRecords } from '@/hooks/admin/class-students';
import { useToday } from '@/hooks/records/week';
import { useAnnouncement } from '@/hooks/ui/announce';
import { useDateWords, useWeekWords } from '@/hooks/ui/dates';

interface SundayFieldProps {
  label: string;
  /** Null stands for every earlier week. */
  week: WeekKey | null;
  onChange: (week: WeekKey) => void;
  earliest?: WeekKey;
  latest: WeekKey;
  /** Another Sunday that is likely to be wanted, one tap away. */
  offer?: { week: WeekKey; label: string };
  children?: ReactNode;
}

export function SundayField(props: SundayFieldProps): ReactElement {
  const { label, week, onChange, earliest = '', latest, offer, children } = props;
  const { t } = useTranslation();
  const { sunday, fromToday } = useWeekWords();
  const today = useToday();
  const words = week ? sunday(week) : t('admin.sunday.everyWeek');
  useAnnouncement(words);
  return (
    <FieldGroup role="group" title={label}>
      <Card className="flex-row items-center p-1">
        <IconButton
          icon={ChevronLeft}
          label={t('admin.sunday.earlier')}
          disabled={!week || week <= earliest}
          onPress={() => week && onChange(addWeeks(week, -1))}
        />
        <View aria-live="polite" className="flex-1 py-1">
          <Text variant="strong" className="text-center">
            {words}
          </Text>
          {week && (
            <Text variant="small" tone="quiet" className="text-center">
              {week > today.week ? t('admin.sunday.nextWeek') : fromToday(week)}
            </Text>
          )}
        </View>
        <IconButton
          icon={ChevronRight}
          label={t('admin.sunday.later')}
          disabled={week !== null && week >= latest}
          onPress={() => onChange(week ? addWeeks(week, 1) : latest)}
        />
      </Card>
      {children}
      {offer && offer.week !== week && (
        <Button variant="outline" label={offer.label} onPress={() => onChange(offer.week)} />
      )}
    </FieldGroup>
  );
}

interface FirstSundayFieldProps {
  /** Undefined leaves it to the server, which takes the current week. */
  week: WeekKey | undefined;
  onChange: (week: WeekKey) => void;
}

/** For students who are being added. */
export function FirstSundayField({ week, onChange }: FirstSundayFieldProps): ReactElement {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const today = useToday();
  if (useDepartmentHasRecords() === false && !week) {
    return (
      <Text variant="small" tone="quiet" className="px-1">
        {t('admin.sunday.noRecordsYet')}
      </Text>
    );
  }
  const last = addWeeks(today.week, -1);
  const offer = { week: last, label: t('admin.sunday.cameLastSunday', { date: day(last) }) };
  return (
    <SundayField
      label={t('admin.sunday.first')}
      week={week ?? today.week}
      onChange={onChange}
      latest={today.week}
      offer={today.daysToSunday > 0 ? offer : undefined}
    />
  );
}
