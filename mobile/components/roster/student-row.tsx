import { addWeeks, shownName } from '@ministry-records/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { cappedSize, Icon } from '@/components/ui';
import { Pressable, Text, View } from '@/components/ui/plain';
import { useRecords } from '@/hooks/records/records';
import type { Words } from '@/hooks/ui/dates';
import { openStudent } from '@/lib/navigation';
import type { ShownRoster, StudentOnRoster } from '@/services/records/read/rosters';
import { AttendanceToggle } from './attendance-toggle';

// More than fits on two lines, and far less than the 2,000 characters that would be laid out unseen.
const PREVIEW_LENGTH = 200;
const TWO_LINES = 48;

const preview = (text = ''): string => text.trim().slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ');

interface StudentRowProps {
  roster: ShownRoster;
  student: StudentOnRoster;
  words: Words;
  className: string;
}

export const StudentRow = memo(function StudentRow(props: StudentRowProps): ReactElement {
  const { roster, student, words, className } = props;
  const { t } = words;
  const { weekKey } = roster;
  const lastWeek = addWeeks(weekKey, -1);
  // Only what is drawn, so that a tap on the toggle leaves the rest of the row alone.
  const shown = useRecords((records) => {
    const now = records.view(student.id, weekKey);
    const before = records.view(student.id, lastWeek);
    const carried = records.carriedMemo(student.id, weekKey);
    const away = records.away(student.id, weekKey);
    return {
      memo: now.memo,
      carriedMemo: carried?.memo,
      carriedWeek: carried?.weekKey,
      wasAbsent: before.attendance === 'absent',
      absence: away && words.away(away, now.attendance),
      collidedNow: now.replacedMemos.length > 0,
      collidedBefore: [before, carried].some((record) => record?.replacedMemos.length),
    };
  });
  const { carriedWeek } = shown;
  const thisMemo = preview(shown.memo);
  const marksSecondLine = shown.collidedNow || (shown.collidedBefore && !carriedWeek);
  const hasSecondLine = thisMemo !== '' || marksSecondLine;
  const absence = shown.absence ?? (shown.wasAbsent && words.absentBefore(weekKey));
  // It shares the memos' lines, because it can arrive at any moment.
  const collision = (
    <Text capped variant="strong" tone="action">{`${t('records.roster.collision')} `}</Text>
  );

  return (
    <View className={`plain-row flex-row items-center pr-3 ${className}`}>
      <Pressable
        role="link"
        onPress={() => openStudent(student.id, roster)}
        className="flex-1 py-2 pl-4 pr-2.5 active:opacity-60"
      >
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="heading" className="max-w-full">
            {shownName(student)}
          </Text>
          {absence && (
            <Text
              capped
              variant="small"
              tone="absent"
              className="max-w-full overflow-hidden rounded-input bg-absent-soft px-2"
            >
              {absence}
            </Text>
          )}
        </View>
        {/* Always two lines high, so that a memo arriving moves no row. */}
        <View style={{ height: cappedSize(TWO_LINES) }}>
          {carriedWeek && (
            <Text capped tone="recall" numberOfLines={hasSecondLine ? 1 : 2}>
              {shown.collidedBefore && collision}
              <Text capped variant="strong" tone="recall">
                {`${words.earlier(carriedWeek, weekKey)} `}
              </Text>
              {preview(shown.carriedMemo)}
            </Text>
          )}
          {hasSecondLine ? (
            <Text capped numberOfLines={carriedWeek ? 1 : 2}>
              {marksSecondLine && collision}
              {thisMemo}
            </Text>
          ) : (
            !carriedWeek && <NoMemo canEdit={roster.canEdit} />
          )}
        </View>
      </Pressable>
      <AttendanceToggle roster={roster} student={student} words={words} />
    </View>
  );
});

function NoMemo({ canEdit }: { canEdit: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1.5">
      {canEdit && <Icon as="pencil" tone="quiet" size={16} />}
      <Text capped tone="quiet" numberOfLines={1} className="shrink">
        {t(canEdit ? 'records.roster.addMemo' : 'student.noMemo')}
      </Text>
    </View>
  );
}
