import type { ShownRoster } from '@/services/records/rosters';
import { tally, type Attendance, type Tally } from '@ministry-records/core';
import Lock from 'lucide-react-native/icons/lock';
import { memo, useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useMarks } from '@/hooks/records';
import { ATTENDANCE_LOOK, rateText } from './attendance-look';
import { MarkRest } from './mark-rest';
import { FixedHeight } from './fixed-height';
import { progressText, TallyBar } from './tally-bar';

const COUNTED: Attendance[] = ['present', 'absent', 'unrecorded'];

function Figures({ counts }: { counts: Tally }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="display">{rateText(counts)}</Text>
        <Text tone="quiet" className="grow">
          {t('records.roster.rate')}
        </Text>
        <Text variant="heading">{progressText(counts)}</Text>
      </View>
      <TallyBar counts={counts} look="attendance" />
      <View className="flex-row flex-wrap gap-x-3">
        {COUNTED.map((state) => (
          <Text key={state} variant="label" tone={ATTENDANCE_LOOK[state].tone}>
            {t(`records.roster.counts.${state}`, { number: counts[state] })}
          </Text>
        ))}
      </View>
    </View>
  );
}

function UnrecordedNames({ names }: { names: string[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="small" tone="quiet" numberOfLines={3}>
      {names.length > 0
        ? t('records.roster.unrecordedNames', { names: names.join(', ') })
        : t('records.roster.allRecorded')}
    </Text>
  );
}

interface StatusStripProps {
  roster: ShownRoster;
  names: string[];
}

const StripCard = memo(function StripCard({
  roster,
  names,
  marks,
}: StatusStripProps & { marks: Attendance[] }): ReactElement {
  const { t } = useTranslation();
  const counts = tally(marks);
  const largest = useMemo(
    () => (
      <View className="gap-1">
        <Figures counts={{ present: names.length, absent: 0, unrecorded: names.length }} />
        <UnrecordedNames names={names} />
      </View>
    ),
    [names],
  );
  return (
    <Card className="mb-3 gap-3 p-4">
      <FixedHeight largest={largest}>
        <View testID="status-strip" className="flex-1 gap-1">
          <Figures counts={counts} />
          <UnrecordedNames names={names.filter((_, index) => marks[index] === 'unrecorded')} />
        </View>
      </FixedHeight>
      {roster.canEdit ? (
        <MarkRest roster={roster} anyUnrecorded={counts.unrecorded > 0} />
      ) : (
        <Notice icon={Lock} text={t('records.roster.readOnly')} />
      )}
    </Card>
  );
});

export function StatusStrip(props: StatusStripProps): ReactElement {
  // The toggle under the finger paints first, and the figures a frame later.
  return <StripCard {...props} marks={useDeferredValue(useMarks(props.roster))} />;
}
