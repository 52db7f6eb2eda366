import { hasText } from '@ministry-records/core';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AttendanceToggle } from '@/components/roster/attendance-toggle';
import { Button, Caption, Card, Text } from '@/components/ui';
import { useRecord, useRecords } from '@/hooks/records/records';
import { useCurrentWeek, useIsToCome } from '@/hooks/records/week';
import { useWords } from '@/hooks/ui/dates';
import type { ShownRoster, StudentOnRoster } from '@/services/records/read/rosters';
import { targetOf } from '@/services/records/write/record-editor';
import { EarlierMemo } from './earlier-memo';
import { GuardianNote } from './guardian-note';
import { MemoField, ReadOnlyMemo } from './memo-field';
import type { FocusProps } from './memo-input';

interface StudentInRoster {
  roster: ShownRoster;
  student: StudentOnRoster;
}

function SundayCard({ roster, student }: StudentInRoster): ReactElement {
  const { weekKey } = roster;
  const words = useWords();
  const { t, sunday, fromToday } = words;
  const away = useRecords((records) => records.away(student.id, weekKey));
  const { attendance } = useRecord(student.id, weekKey);
  const isToCome = useIsToCome(weekKey);
  const isPast = weekKey !== useCurrentWeek();
  return (
    <View className={`gap-1 rounded-card py-3 pl-4 pr-3 ${isPast ? 'bg-recall-soft' : 'bg-card'}`}>
      <View className="flex-row items-center gap-2">
        <View testID="student-week" className="flex-1">
          <Text capped variant="heading">
            {sunday(weekKey)}
          </Text>
          <Caption capped tone={isPast ? 'recall' : 'quiet'}>
            {fromToday(weekKey)}
            {isToCome && ` · ${t('records.early.short')}`}
          </Caption>
          {away && (
            <Caption capped tone="absent">
              {words.away(away, attendance)}
            </Caption>
          )}
        </View>
        <AttendanceToggle roster={roster} student={student} words={words} />
      </View>
      {hasText(student.guardianNote) && <GuardianNote note={student.guardianNote} />}
    </View>
  );
}

interface WeekTabProps extends StudentInRoster, FocusProps {
  /** Set while the keyboard leaves room only for the field, and so many lines of the earlier memo. */
  lines: number | undefined;
}

export function WeekTab({ roster, student, lines, ...focus }: WeekTabProps): ReactElement {
  const isCramped = lines !== undefined;
  const { t, day } = useWords();
  const target = useMemo(() => targetOf(roster, student), [roster, student]);
  const label =
    roster.weekKey === useCurrentWeek()
      ? t('student.memo')
      : t('student.memoOf', { date: day(roster.weekKey) });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={isCramped ? 'flex-1 gap-0 p-0' : 'grow gap-2.5 px-4 py-2.5'}
    >
      {!isCramped && <SundayCard roster={roster} student={student} />}
      <Card
        className={`grow wide:flex-row ${isCramped ? 'shrink gap-2 px-3 pt-2' : 'shrink-0 gap-3 px-4 pt-3.5'}`}
      >
        <EarlierMemo roster={roster} target={target} lines={lines} />
        {roster.canEdit ? (
          <MemoField target={target} label={label} isCramped={isCramped} {...focus} />
        ) : (
          <ReadOnlyMemo target={target} label={label} />
        )}
      </Card>
      {!isCramped && (
        <Button
          variant="outline"
          icon="send"
          label={t('student.sendBriefing')}
          href={`/briefing/new?studentId=${student.id}&classId=${roster.classId}&week=${roster.weekKey}`}
        />
      )}
    </ScrollView>
  );
}
