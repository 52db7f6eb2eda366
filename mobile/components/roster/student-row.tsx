import type { Roster, RosterStudent } from '@ministry-records/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { lastWeekOf, thisWeekOf, useRecords } from '@/hooks/records';
import { openStudent } from '@/lib/navigation';
import { AttendanceToggle } from './attendance-toggle';

// More than fits on a line, and far less than the 2,000 characters that would be laid out unseen.
const PREVIEW_LENGTH = 120;

const preview = (text: string): string => text.trim().slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ');

interface StudentRowProps {
  roster: Roster;
  student: RosterStudent;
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
  const { fontScale } = useWindowDimensions();
  const [lastMemo, thisMemo] = useRecords((records): [string, string] => [
    lastWeekOf(records, roster, student).memo,
    thisWeekOf(records, roster, student).memo,
  ]);
  return (
    <View className={`flex-row items-center pr-3 ${className}`}>
      <Pressable
        role="link"
        onPress={() => openStudent(student.id, roster)}
        className="flex-1 py-2.5 pl-4 pr-2 active:opacity-60"
      >
        {/* Always as tall as a name and two lines, so that a memo arriving moves no row. */}
        <View className="justify-center web:!min-h-[4.25rem]" style={{ minHeight: 68 * fontScale }}>
          <Text variant="heading">{name}</Text>
          {lastMemo ? (
            <Text variant="small" tone="recall" numberOfLines={1}>
              {t('records.roster.lastWeekMemo', { memo: preview(lastMemo) })}
            </Text>
          ) : null}
          {thisMemo || roster.canEdit ? (
            <Text variant="small" tone={thisMemo ? 'ink' : 'action'} numberOfLines={1}>
              {thisMemo ? preview(thisMemo) : t('records.roster.addMemo')}
            </Text>
          ) : null}
        </View>
      </Pressable>
      <AttendanceToggle roster={roster} student={student} name={name} />
    </View>
  );
});
