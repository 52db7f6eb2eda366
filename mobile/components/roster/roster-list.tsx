import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { NothingHere } from '@/components/ui/nothing-here';
import { FailureNotice } from '@/components/ui/notice';
import { cardSlice, LIST_PROPS } from '@/components/ui/paged-list';
import { usePullToRefresh } from '@/components/ui/pull-to-refresh';
import { ScrollBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useMembership } from '@/hooks/account';
import { useDateWords } from '@/hooks/dates';
import { failureCode } from '@/services/api/api-error';
import type { ShownRoster } from '@/services/records/rosters';
import { displayNames } from './display-names';
import { StatusStrip } from './status-strip';
import { StudentRow } from './student-row';

function NoStudents({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  if (useMembership().role === 'teacher')
    return <NothingHere icon={Users} title={t('records.roster.empty')} />;
  return (
    <NothingHere icon={Users} title={t('records.roster.emptyForMinister')}>
      <Button
        label={t('records.roster.addStudents')}
        onPress={() => router.navigate(`/admin/class/${classId}`)}
      />
    </NothingHere>
  );
}

interface RosterListProps {
  roster: ShownRoster;
  /** Why the last refresh failed, if it did. */
  error: unknown;
  onRefresh: () => unknown;
}

export function RosterList({ roster, error, onRefresh }: RosterListProps): ReactElement {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const refreshControl = usePullToRefresh(onRefresh);
  const { students, derivedFrom } = roster;
  const names = useMemo(() => displayNames(students), [students]);
  if (students.length === 0) {
    return (
      <ScrollBody onRefresh={onRefresh}>
        <NoStudents classId={roster.classId} />
      </ScrollBody>
    );
  }
  return (
    <FlashList
      {...LIST_PROPS}
      contentContainerStyle={{ ...LIST_PROPS.contentContainerStyle, paddingTop: 0 }}
      data={students}
      keyExtractor={(student) => student.id}
      refreshControl={refreshControl}
      renderItem={({ item, index }) => (
        <StudentRow
          roster={roster}
          student={item}
          name={names[index] ?? item.name}
          className={cardSlice(index, students.length)}
        />
      )}
      ListHeaderComponent={<StatusStrip roster={roster} names={names} />}
      ListFooterComponent={
        <View className="gap-2 pt-3">
          {derivedFrom && (
            <Text variant="small" tone="quiet" className="text-center">
              {t('records.roster.derived', { date: day(derivedFrom) })}
            </Text>
          )}
          {/* The banner already says when there is no connection. */}
          {Boolean(error) && failureCode(error) !== 'offline' && (
            <>
              <FailureNotice error={error} />
              <Button variant="plain" label={t('common.retry')} onPress={onRefresh} />
            </>
          )}
        </View>
      }
    />
  );
}
