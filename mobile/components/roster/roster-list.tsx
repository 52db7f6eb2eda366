import type { WeekKey } from '@ministry-records/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import {
  Button,
  cardSlice,
  NothingHere,
  Notice,
  ScrollBody,
  TextButton,
  usePullToRefresh,
} from '@/components/ui';
import { useCurrentWeek } from '@/hooks/records/week';
import { useMembership } from '@/hooks/session/account';
import type { Loadable } from '@/hooks/session/requests';
import { useAfterPaint } from '@/hooks/ui/after-paint';
import { useWords } from '@/hooks/ui/dates';
import type { ShownRoster } from '@/services/records/read/rosters';
import { ComingSunday } from './coming-sunday';
import { RosterNotes } from './roster-notes';
import { StatusStrip } from './status-strip';
import { StudentRow } from './student-row';

/** The least height of a row, and of all that stands above and below the rows. */
const LEAST_HEIGHT = { row: 90, frame: 240 };
const ROWS_AT_A_TIME = 30;

interface RosterListProps {
  roster: ShownRoster;
  query: Loadable;
  onChooseWeek: (week: WeekKey) => void;
}

type AddStudentProps = { roster: ShownRoster };

/** For a minister: a visitor, from the Sunday that is open. */
function AddStudent({ roster: { classId, weekKey } }: AddStudentProps): ReactElement | null {
  const { t } = useTranslation();
  if (useMembership().role !== 'minister') return null;
  return (
    <TextButton
      icon="userPlus"
      label={t('records.roster.addStudents')}
      href={`/admin/class/${classId}/add-students?week=${weekKey}`}
    />
  );
}

function NoStudents({ roster, onChooseWeek }: RosterListProps): ReactElement {
  const { t, day } = useWords();
  const { role } = useMembership();
  const currentWeek = useCurrentWeek();
  const { beginsOn } = roster;
  if (beginsOn) {
    const date = day(beginsOn);
    return (
      <NothingHere
        icon="calendarOff"
        title={t('records.roster.notBegun')}
        hint={t('records.roster.beginsOn', { date })}
      >
        {beginsOn <= currentWeek && (
          <Button
            variant="outline"
            label={t('records.early.goTo', { date })}
            onPress={() => onChooseWeek(beginsOn)}
          />
        )}
      </NothingHere>
    );
  }
  return (
    <NothingHere
      icon="users"
      title={t(role === 'teacher' ? 'records.roster.empty' : 'records.roster.emptyForMinister')}
    >
      <AddStudent roster={roster} />
    </NothingHere>
  );
}

export function RosterList(props: RosterListProps): ReactElement {
  const { roster, query, onChooseWeek } = props;
  const { t } = useTranslation();
  const words = useWords();
  const refreshControl = usePullToRefresh(query.refetch);
  const { students, weekKey } = roster;
  const isPast = weekKey !== useCurrentWeek();
  const inView = Math.ceil((useWindowDimensions().height - LEAST_HEIGHT.frame) / LEAST_HEIGHT.row);
  const [wanted, setWanted] = useState(inView + ROWS_AT_A_TIME);
  const drawn = useAfterPaint(wanted, Math.max(inView, 1));
  if (students.length === 0) {
    return (
      <ScrollBody onRefresh={query.refetch}>
        <NoStudents {...props} />
      </ScrollBody>
    );
  }
  // Not FlashList, which draws and measures several times before its first paint.
  return (
    <ScrollView
      refreshControl={refreshControl}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
        const isNearEnd = contentSize.height - contentOffset.y < 3 * layoutMeasurement.height;
        if (isNearEnd && drawn < students.length) setWanted(drawn + ROWS_AT_A_TIME);
      }}
      contentContainerClassName={`px-4 pb-4 ${isPast ? 'pt-2' : 'pt-0'}`}
    >
      <View className="gap-2 pb-2">
        <ComingSunday weekKey={weekKey} onChooseWeek={onChooseWeek} />
        <StatusStrip roster={roster} />
        {!roster.canEdit && <Notice capped icon="lock" text={t('records.roster.readOnly')} />}
      </View>
      {students.slice(0, drawn).map((student, index) => (
        <StudentRow
          key={student.id}
          roster={roster}
          student={student}
          words={words}
          className={cardSlice(index, students.length)}
        />
      ))}
      {drawn >= students.length && <RosterNotes derivedFrom={roster.derivedFrom} query={query} />}
      {drawn >= students.length && <AddStudent roster={roster} />}
    </ScrollView>
  );
}
