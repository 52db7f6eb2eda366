import { progress, type Tally } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { rateText } from '@/components/roster/attendance-look';
import { TallyBar } from '@/components/roster/tally-bar';
import { Text, type Tone } from '@/components/ui/text';

function Figure({
  value,
  label,
  tone,
}: {
  value: number;
  label: string;
  tone: Tone;
}): ReactElement {
  return (
    <View accessible className="grow items-center">
      <Text capped variant="title" tone={tone}>
        {value}
      </Text>
      <Text variant="small" tone="quiet">
        {label}
      </Text>
    </View>
  );
}

export function Totals({ counts }: { counts: Tally }): ReactElement {
  const { t } = useTranslation();
  return (
    <View testID="department-totals" className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <Figure value={progress(counts).total} label={t('department.enrolled')} tone="ink" />
        <Figure value={counts.present} label={t('records.attendance.present')} tone="present" />
        <Figure value={counts.absent} label={t('records.attendance.absent')} tone="absent" />
        <Figure value={counts.unrecorded} label={t('records.attendance.unrecorded')} tone="quiet" />
      </View>
      <View className="flex-row items-center gap-3">
        <Text capped variant="strong">
          {t('department.rate', { rate: rateText(counts) })}
        </Text>
        <View className="flex-1">
          <TallyBar counts={counts} look="attendance" />
        </View>
      </View>
    </View>
  );
}
