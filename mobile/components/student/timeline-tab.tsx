import type { WeekKey } from '@ministry-records/core';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ATTENDANCE_LOOK } from '@/components/roster/attendance-look';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { NothingHere } from '@/components/ui/nothing-here';
import { PagedList } from '@/components/ui/paged-list';
import { useTimeline } from '@/hooks/records/students';
import { useDateWords } from '@/hooks/ui/dates';
import { RecordSummary } from './record-summary';

interface TimelineTabProps {
  studentId: string;
  onOpenWeek: (week: WeekKey) => void;
}

export function TimelineTab({ studentId, onOpenWeek }: TimelineTabProps): ReactElement {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const { query, entries } = useTimeline(studentId);
  return (
    <PagedList
      grouped={false}
      query={query}
      items={entries}
      keyOf={(entry) => entry.weekKey}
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
      empty={<NothingHere icon={NotebookPen} title={t('student.noRecords')} />}
    />
  );
}
