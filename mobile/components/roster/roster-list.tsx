import type { WeekKey } from '@ministry-records/core';
import { router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '@/components/ui/button';
import type { Loadable } from '@/components/ui/load-state';
import { NothingHere } from '@/components/ui/nothing-here';
import { Notice } from '@/components/ui/notice';
import { cardSlice } from '@/components/ui/paged-list';
import { usePullToRefresh } from '@/components/ui/pull-to-refresh';
import { ScrollBody } from '@/components/ui/screen';
import { useMembership } from '@/hooks/account';
import { useDateWords, useWeekWords } from '@/hooks/dates';
import { useCurrentWeek } from '@/hooks/week';
import type { ShownRoster } from '@/services/records/rosters';
import { ComingSunday } from './coming-sunday';
import { RosterNotes } from './roster-notes';
import { StatusStrip } from './status-strip';
import { StudentRow } from './student-row';

const ROWS_ON_A_SCREEN = 7;

interface RosterListProps {
  roster: ShownRoster;
  query: Loadable;
  onChooseWeek: (week: WeekKey) => void;
}

function NoStudents({ roster, onChooseWeek }: RosterListProps): ReactElement {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const { role } = useMembership();
  const currentWeek = useCurrentWeek();
  const { beginsOn, classId } = roster;
  if (beginsOn) {
    const date = day(beginsOn);
    return (
      <NothingHere
        icon={CalendarOff}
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
  if (role === 'teacher') return <NothingHere icon={Users} title={t('records.roster.empty')} />;
  return (
    <NothingHere icon={Users} title={t('records.roster.emptyForMinister')}>
      <Button
        label={t('records.roster.addStudents')}
        onPress={() => router.navigate(`/admin/class/${classId}`)}
      />
    </NothingHere>
  );
}

export function RosterList(props: RosterListProps): ReactElement {
  const { roster, query, onChooseWeek } = props;
  const { t } = useTranslation();
  const words = useWeekWords();
  const refreshControl = usePullToRefresh(query.refetch);
  const { students, weekKey } = roster;
  const isPast = weekKey !== useCurrentWeek();
  if (students.length === 0) {
    return (
      <ScrollBody onRefresh={query.refetch}>
        <NoStudents {...props} />
      </ScrollBody>
    );
  }
  // Not FlashList, which draws and measures several times before its first paint.
  return (
    <FlatList
      data={students}
      initialNumToRender={ROWS_ON_A_SCREEN}
      windowSize={5}
      contentContainerStyle={{ padding: 16, paddingTop: isPast ? 8 : 0 }}
      refreshControl={refreshControl}
      renderItem={({ item, index }) => (
        <StudentRow
          roster={roster}
          student={item}
          words={words}
          className={cardSlice(index, students.length)}
        />
      )}
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          <ComingSunday weekKey={weekKey} onChooseWeek={onChooseWeek} />
          <StatusStrip roster={roster} />
          {!roster.canEdit && <Notice capped icon={Lock} text={t('records.roster.readOnly')} />}
        </View>
      }
      ListFooterComponent={<RosterNotes derivedFrom={roster.derivedFrom} query={query} />}
    />
  );
}
