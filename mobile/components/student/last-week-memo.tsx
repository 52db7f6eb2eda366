import type { ListedStudent, ShownRoster } from '@/services/records/rosters';
import { addWeeks } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ATTENDANCE_LOOK } from '@/components/roster/attendance-look';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDateWords } from '@/hooks/dates';
import { useRecords } from '@/hooks/records';

interface LastWeekMemoProps {
  roster: ShownRoster;
  student: ListedStudent;
  className: string;
}

export function LastWeekMemo({ roster, student, className }: LastWeekMemoProps): ReactElement {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const { attendance, memo } = useRecords((records) =>
    records.view(student.id, addWeeks(roster.weekKey, -1)),
  );
  const lastWeek = addWeeks(roster.weekKey, -1);
  const isKnown = (roster.derivedFrom ?? lastWeek) === lastWeek;
  return (
    <View
      testID="last-week"
      className={`overflow-hidden rounded-input bg-recall-soft wide:max-h-[720px] wide:flex-1 ${className}`}
    >
      <ScrollView
        nestedScrollEnabled
        tabIndex={0}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="gap-0.5 px-3 py-2.5"
      >
        <View className="flex-row flex-wrap items-center gap-x-1">
          <Text capped variant="label" tone="recall" className="max-w-full grow">
            {t('records.student.lastWeek', { date: day(lastWeek) })}
          </Text>
          {(isKnown || attendance !== 'unrecorded') && (
            <View className="flex-row items-center gap-1">
              <Icon as={ATTENDANCE_LOOK[attendance].icon} tone="recall" size={16} />
              <Text capped variant="label" tone="recall">
                {t(`records.attendance.${attendance}`)}
              </Text>
            </View>
          )}
        </View>
        <Text selectable tone={memo ? 'ink' : 'recall'}>
          {memo || t(isKnown ? 'records.student.noLastMemo' : 'records.student.lastWeekUnknown')}
        </Text>
      </ScrollView>
    </View>
  );
}
