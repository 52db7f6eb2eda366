import { hasText, type WeekKey } from '@ministry-records/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BriefingRow } from '@/components/briefings/briefing-row';
import { ATTENDANCE_LOOK } from '@/components/roster/attendance-look';
import { Card, Icon, ListRow, NothingHere, PagedList, Section } from '@/components/ui';
import { useBriefings } from '@/hooks/briefings/briefings';
import { useTimeline } from '@/hooks/records/students';
import { useWords } from '@/hooks/ui/dates';
import type { StudentOnRoster } from '@/services/records/read/rosters';
import { GuardianNote } from './guardian-note';
import { RecordSummary } from './record-summary';

const BRIEFINGS_AT_FIRST = 3;

interface TimelineTabProps {
  student: StudentOnRoster;
  onOpenWeek: (week: WeekKey) => void;
}

/** All that she may know of a child, so that one screen prepares a visit. */
export function TimelineTab({ student, onOpenWeek }: TimelineTabProps): ReactElement {
  const { t, day } = useWords();
  const { query, entries } = useTimeline(student.id);
  const briefings = useBriefings({ studentId: student.id });
  const [showsAll, setShowsAll] = useState(false);
  const all = briefings.items ?? [];
  const shown = showsAll ? all : all.slice(0, BRIEFINGS_AT_FIRST);
  const header = (
    <>
      {hasText(student.guardianNote) && (
        <Card className="p-4">
          <GuardianNote note={student.guardianNote} />
        </Card>
      )}
      {all.length > 0 && (
        <Section title={t('common.tabs.briefings')}>
          {shown.map((briefing) => (
            <BriefingRow
              key={briefing.id}
              briefing={briefing}
              title={`${day(briefing.createdAt)} · ${t(`briefings.status.${briefing.status}`)}`}
            />
          ))}
          {(shown.length < all.length || briefings.query.hasNextPage) && (
            <ListRow
              title={t('common.showMore')}
              onPress={showsAll ? briefings.query.fetchNextPage : () => setShowsAll(true)}
            />
          )}
        </Section>
      )}
    </>
  );
  return (
    <PagedList
      grouped={false}
      header={header}
      query={query}
      items={entries}
      renderItem={(entry) => {
        const { icon, tone, frame } = ATTENDANCE_LOOK[entry.attendance];
        return (
          <View testID="timeline-entry" className="flex-row gap-3">
            <View className={`mt-1 h-10 w-10 items-center justify-center rounded-full ${frame}`}>
              <Icon as={icon} tone={tone} size={20} />
            </View>
            <Card className="flex-1">
              <RecordSummary
                title={day(entry.weekKey)}
                record={entry}
                onPress={() => onOpenWeek(entry.weekKey)}
              />
            </Card>
          </View>
        );
      }}
      empty={<NothingHere icon="notebookPen" title={t('student.noRecords')} />}
    />
  );
}
