import { shownName, type WeekKey } from '@ministry-records/core';
import { useNavigation } from 'expo-router';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { Keyboard, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { NothingHere, Screen, SecondTapGuard, Segments, TextButton } from '@/components/ui';
import type { StudentInWeek } from '@/hooks/records/students';
import { useCurrentWeek } from '@/hooks/records/week';
import { useWords } from '@/hooks/ui/dates';
import { pushStudentWeek } from '@/lib/navigation';
import { Neighbour, StudentPager } from './student-pager';
import { TimelineTab } from './timeline-tab';
import { WeekTab } from './week-tab';

/** The height that the tabs, the toggle, both memos and the pager need together. */
const ROOMY_HEIGHT = 640;

/** With less, the field and the labels take this much, and each line of the earlier memo the next. */
const CRAMPED_HEIGHT = { rest: 210, line: 44 };

interface StudentPageProps extends StudentInWeek {
  opensOnTimeline: boolean;
}

// The queries above it render again as they start, before the first paint.
export const StudentPage = memo(function StudentPage(props: StudentPageProps): ReactElement {
  const { student, roster, rosterStudent, opensOnTimeline } = props;
  const navigation = useNavigation();
  const { t, day } = useWords();
  const { fontScale } = useWindowDimensions();
  const [chosenTab, setTab] = useState<'week' | 'cumulative'>();
  const tab = chosenTab ?? (rosterStudent && !opensOnTimeline ? 'week' : 'cumulative');
  // By student, so that the field which she leaves cannot undo the focus of the next.
  const [typingFor, setTypingFor] = useState<string>();
  const setTyping = useCallback(
    (focused: boolean) =>
      setTypingFor((id) => (focused ? student.id : id === student.id ? undefined : id)),
    [student.id],
  );
  const [linesThatFit, setLinesThatFit] = useState<number>();
  const isTyping = typingFor === student.id;
  const isCramped = isTyping && linesThatFit !== undefined;
  const isCurrent = roster.weekKey === useCurrentWeek();
  const born = student.birthYear && t('student.born', { year: student.birthYear });

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const lines = Math.floor((layout.height - CRAMPED_HEIGHT.rest) / CRAMPED_HEIGHT.line);
    setLinesThatFit(layout.height < ROOMY_HEIGHT * fontScale ? Math.max(lines, 1) : undefined);
  }

  function openWeek(weekKey: WeekKey): void {
    if (weekKey === roster.weekKey) setTab('week');
    // After the first of two quick taps, this screen is no longer on top.
    else if (navigation.isFocused()) pushStudentWeek(student.id, { ...roster, weekKey });
  }

  return (
    <Screen
      title={shownName(student)}
      subtitle={isCramped ? undefined : [born, roster.className].filter(Boolean).join(' · ')}
      action={
        isTyping && (
          <>
            <TextButton capped label={t('student.done')} onPress={Keyboard.dismiss} />
            <View className="max-w-[35%]">
              <Neighbour roster={roster} studentId={student.id} side="next" onOpen={setTypingFor} />
            </View>
          </>
        )
      }
    >
      <View className="flex-1" onLayout={measure}>
        {!isCramped && (
          <Segments
            value={tab}
            onChange={setTab}
            options={[
              {
                value: 'week',
                label: isCurrent ? t('student.thisWeekTab') : day(roster.weekKey),
              },
              { value: 'cumulative', label: t('student.cumulativeTab') },
            ]}
          />
        )}
        <View key={`${student.id} ${roster.weekKey}`} className="flex-1">
          {tab === 'cumulative' ? (
            <TimelineTab student={student} onOpenWeek={openWeek} />
          ) : rosterStudent ? (
            <WeekTab
              roster={roster}
              student={rosterStudent}
              lines={isTyping ? linesThatFit : undefined}
              autoFocus={isTyping}
              onFocusChange={setTyping}
            />
          ) : (
            <NothingHere icon="calendarOff" title={t('errors.not_on_roster')} />
          )}
        </View>
        {rosterStudent && !isTyping && <StudentPager roster={roster} studentId={student.id} />}
        <SecondTapGuard />
      </View>
    </Screen>
  );
});
