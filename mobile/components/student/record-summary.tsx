import { hasText } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ATTENDANCE_LOOK } from '@/components/roster/attendance-look';
import { Caption, Text } from '@/components/ui';
import { personName, writerNames } from '@/lib/person-name';
import type { RecordView } from '@/services/records/read/record-book';

interface RecordSummaryProps {
  title: string;
  record: RecordView;
  onPress: () => void;
}

/** One week of one child in full: the mark, the memo, its writers, and any text beside it. */
export function RecordSummary({ title, record, onPress }: RecordSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { attendance, memo, replacedMemos } = record;
  return (
    <Pressable role="link" onPress={onPress} className="min-h-12 gap-1 px-4 py-3 active:opacity-60">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="strong" className="max-w-full">
          {title}
        </Text>
        <Text variant="label" tone={ATTENDANCE_LOOK[attendance].tone} className="grow">
          {t(`records.attendance.${attendance}`)}
        </Text>
        {hasText(memo) && <Caption className="max-w-full">{writerNames(t, record)}</Caption>}
      </View>
      {hasText(memo) && <Text>{memo.trim()}</Text>}
      {replacedMemos.map((replaced) => (
        <View key={replaced.id} className="mt-1 gap-0.5 rounded-input bg-action-soft px-3 py-2">
          <Text variant="label" tone="action">
            {t('student.alsoWrote', { name: personName(t, replaced.authorName) })}
          </Text>
          <Text>{replaced.memo}</Text>
        </View>
      ))}
    </Pressable>
  );
}
