import { addWeeks, type WeekKey } from '@ministry-records/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Caption, Card, FieldGroup, IconButton, Notice, Text } from '@/components/ui';
import { useDepartmentDates } from '@/hooks/admin/class-students';
import { useToday } from '@/hooks/records/week';
import { useAnnouncement } from '@/hooks/ui/announce';
import { useWords } from '@/hooks/ui/dates';

interface SundayFieldProps {
  label?: string;
  /** Null stands for every earlier week. */
  week: WeekKey | null;
  onChange: (week: WeekKey) => void;
  earliest?: WeekKey;
  /** Next week, unless another is given. */
  latest?: WeekKey;
  /** Another Sunday that is likely to be wanted, one tap away. */
  offer?: { week: WeekKey; label: string };
  children?: ReactNode;
}

export function SundayField(props: SundayFieldProps): ReactElement {
  const { t, sunday, fromToday } = useWords();
  const today = useToday();
  const { week, onChange, earliest = '', offer, children } = props;
  const { label = t('admin.sunday.from'), latest = addWeeks(today.week, 1) } = props;
  const words = week ? sunday(week) : t('admin.sunday.everyWeek');
  useAnnouncement(words);
  return (
    <FieldGroup role="group" title={label}>
      <Card className="flex-row items-center p-1">
        <IconButton
          icon="chevronLeft"
          label={t('admin.sunday.earlier')}
          disabled={!week || week <= earliest}
          onPress={() => week && onChange(addWeeks(week, -1))}
        />
        <View aria-live="polite" className="flex-1 py-1">
          <Text variant="strong" className="text-center">
            {words}
          </Text>
          {week && (
            <Caption className="text-center">
              {week > today.week ? t('admin.sunday.nextWeek') : fromToday(week)}
            </Caption>
          )}
        </View>
        <IconButton
          icon="chevronRight"
          label={t('admin.sunday.later')}
          disabled={week !== null && week >= latest}
          onPress={() => onChange(week ? addWeeks(week, 1) : today.week)}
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
  latest?: WeekKey;
  /** Undefined leaves it to the server. */
  week: WeekKey | undefined;
  onChange: (week: WeekKey) => void;
}

/** For students who are being added. */
export function FirstSundayField({ week, onChange, latest }: FirstSundayFieldProps): ReactElement {
  const { t, day } = useWords();
  const today = useToday();
  const isEveryWeek = useDepartmentDates()?.departmentHasRecords === false && !week;
  const last = addWeeks(today.week, -1);
  const offer = { week: last, label: t('admin.sunday.cameLastSunday', { date: day(last) }) };
  return (
    <SundayField
      label={t('admin.sunday.first')}
      week={isEveryWeek ? null : (week ?? today.week)}
      onChange={onChange}
      latest={latest}
      offer={today.daysToSunday > 0 && !isEveryWeek ? offer : undefined}
    >
      {isEveryWeek && <Notice text={t('admin.sunday.noRecordsYet')} />}
    </SundayField>
  );
}
