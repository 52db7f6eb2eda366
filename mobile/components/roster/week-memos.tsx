import { addWeeks, hasText, shownName, type WeekKey } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RecordSummary } from '@/components/student/record-summary';
import {
  Button,
  cardSlice,
  LongList,
  NothingHere,
  SectionTitle,
  usePullToRefresh,
} from '@/components/ui';
import { useRecords } from '@/hooks/records/records';
import { useRosters } from '@/hooks/records/rosters';
import { useIsToCome, useToday } from '@/hooks/records/week';
import type { Loadable } from '@/hooks/session/requests';
import { useWords } from '@/hooks/ui/dates';
import { openStudent } from '@/lib/navigation';
import type { ShownRoster } from '@/services/records/read/rosters';
import { RosterNotes } from './roster-notes';

interface WeekMemosProps {
  rosters: ShownRoster[];
  weekKey: WeekKey;
  namesClasses: boolean;
  query: Loadable;
  onChooseWeek: (week: WeekKey) => void;
}

function NoMemos({ weekKey, onChooseWeek }: WeekMemosProps): ReactElement {
  const { t, day } = useWords();
  const weekBefore = addWeeks(weekKey, -1);
  return (
    <NothingHere
      icon="notebookText"
      title={t('records.memos.empty')}
      hint={useIsToCome(weekKey) ? t('records.early.notice') : undefined}
    >
      <Button
        variant="outline"
        label={t('records.memos.readEarlier', { date: day(weekBefore) })}
        onPress={() => onChooseWeek(weekBefore)}
      />
    </NothingHere>
  );
}

/** Every memo of one week in full, class by class. */
export function WeekMemos(props: WeekMemosProps): ReactElement {
  const { rosters, weekKey, namesClasses, query } = props;
  const { t, day } = useWords();
  const refreshControl = usePullToRefresh(query.refetch);
  const today = useToday();
  // On a weekday, what she writes about last Sunday may well be filed under the coming one.
  const showsComing = today.daysToSunday > 0 && weekKey === addWeeks(today.week, -1);
  const coming = useRosters(today.week, 'all', showsComing).data ?? [];
  const shown = [...rosters, ...(showsComing ? coming : [])].filter(
    ({ classId }) => namesClasses || classId === rosters[0]?.classId,
  );
  const rows = useRecords((records) =>
    shown.flatMap((roster) =>
      roster.students
        .map((student) => ({ roster, student, record: records.view(student.id, roster.weekKey) }))
        .filter(({ record }) => hasText(record.memo) || record.replacedMemos.length > 0)
        .map((row, index, { length }) => ({ ...row, index, count: length })),
    ),
  );
  const headingOf = (roster: ShownRoster): string =>
    [
      namesClasses && roster.className,
      roster.weekKey !== weekKey && t('records.memos.forComing', { date: day(roster.weekKey) }),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <LongList
      data={rows}
      keyExtractor={({ student, roster }) => student.id + roster.weekKey}
      refreshControl={refreshControl}
      renderItem={({ item: { roster, student, record, index, count } }) => (
        <View>
          {index === 0 && headingOf(roster) !== '' && (
            <SectionTitle>{headingOf(roster)}</SectionTitle>
          )}
          <View testID="week-memo" className={cardSlice(index, count)}>
            <RecordSummary
              title={shownName(student)}
              record={record}
              onPress={() => openStudent(student.id, roster)}
            />
          </View>
        </View>
      )}
      ListEmptyComponent={<NoMemos {...props} />}
      ListFooterComponent={
        <RosterNotes
          derivedFrom={rosters.find(({ derivedFrom }) => derivedFrom)?.derivedFrom}
          query={query}
        />
      }
    />
  );
}
