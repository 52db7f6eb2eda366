import type { TimelineEntry } from '@ministry-records/core';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ATTENDANCE_LOOK } from '@/components/roster/attendance-look';
import { Card } from '@/components/ui/card';
import { NothingHere } from '@/components/ui/nothing-here';
import { Icon } from '@/components/ui/icon';
import { PagedList } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import { useDateWords } from '@/hooks/dates';
import { useTimeline } from '@/hooks/students';

function TimelineRow({ entry }: { entry: TimelineEntry }): ReactElement {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const { icon, tone, frame } = ATTENDANCE_LOOK[entry.attendance];
  return (
    <View testID="timeline-entry" className="flex-row gap-3">
      <View className={`mt-1.5 h-10 w-10 items-center justify-center rounded-full ${frame}`}>
        <Icon as={icon} tone={tone} size={20} />
      </View>
      <Card className="flex-1 gap-0.5 px-4 py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong" className="max-w-full">
            {day(entry.weekKey)}
          </Text>
          <Text variant="small" tone={tone}>
            {t(`records.attendance.${entry.attendance}`)}
          </Text>
        </View>
        {entry.memo ? <Text selectable>{entry.memo}</Text> : null}
      </Card>
    </View>
  );
}

export function TimelineTab({ studentId }: { studentId: string }): ReactElement {
  const { t } = useTranslation();
  const { query, entries } = useTimeline(studentId);
  return (
    <PagedList
      grouped={false}
      query={query}
      items={entries}
      keyOf={(entry) => entry.weekKey}
      renderItem={(entry) => <TimelineRow entry={entry} />}
      empty={<NothingHere icon={NotebookPen} title={t('records.student.noRecords')} />}
    />
  );
}
