import { addWeeks } from '@ministry-records/core';
import type { ListedStudent, ShownRoster } from '@/services/records/rosters';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/hooks/records';
import { openStudent } from '@/lib/navigation';
import { AttendanceToggle } from './attendance-toggle';

// More than fits on a line, and far less than the 2,000 characters that would be laid out unseen.
const PREVIEW_LENGTH = 120;

const preview = (text: string): string => text.trim().slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ');

interface StudentRowProps {
  roster: ShownRoster;
  student: ListedStudent;
  name: string;
  className: string;
}

export const StudentRow = memo(function StudentRow({
  roster,
  student,
  name,
  className,
}: StudentRowProps): ReactElement {
  const { t } = useTranslation();
  const { lastMemo, lastAttendance, thisMemo } = useRecords((records) => {
    const lastWeek = records.view(student.id, addWeeks(roster.weekKey, -1));
    return {
      lastMemo: preview(lastWeek.memo),
      lastAttendance: lastWeek.attendance,
      thisMemo: preview(records.view(student.id, roster.weekKey).memo),
    };
  });
  const lastMark =
    lastAttendance === 'unrecorded' ? '–' : t(`records.attendance.${lastAttendance}`);
  return (
    <View className={`flex-row items-center pr-3 ${className}`}>
      <Pressable
        role="link"
        onPress={() => openStudent(student.id, roster)}
        className="flex-1 py-2.5 pl-4 pr-2 active:opacity-60"
      >
        <Text variant="heading">{name}</Text>
        {/* Both lines are always there, so that a memo arriving moves no row. */}
        <Text capped variant="small" tone={lastMemo ? 'recall' : 'quiet'} numberOfLines={1}>
          {t('records.roster.lastWeekMemo', { memo: lastMemo || lastMark })}
        </Text>
        <Text
          capped
          variant="small"
          tone={thisMemo ? 'ink' : roster.canEdit ? 'action' : 'quiet'}
          numberOfLines={1}
        >
          {thisMemo || t(roster.canEdit ? 'records.roster.addMemo' : 'records.student.noMemo')}
        </Text>
      </Pressable>
      <AttendanceToggle roster={roster} student={student} name={name} />
    </View>
  );
});
