import type { ClassSummary, Tally, WeekKey } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useTally } from '@/hooks/records';
import { useRoster } from '@/hooks/rosters';
import { openRoster } from '@/lib/navigation';
import { rateText } from './attendance-look';
import { progressText, TallyBar } from './tally-bar';

interface ClassRowProps {
  summary: ClassSummary;
  weekKey: WeekKey;
}

/** Counts from the roster on the phone where there is one, because that includes unsent marks. */
function useClassTally({ summary, weekKey }: ClassRowProps): Tally {
  const { data: roster } = useRoster(summary.id, weekKey);
  const counts = useTally(roster);
  const serverKnowsMore = roster?.derivedFrom !== undefined && summary.present + summary.absent > 0;
  return counts && !serverKnowsMore ? counts : summary;
}

export function ClassProgressRow(props: ClassRowProps): ReactElement {
  const counts = useClassTally(props);
  const { id, name } = props.summary;
  return (
    <ListRow
      title={name}
      trailing={<Text variant="strong">{progressText(counts)}</Text>}
      onPress={() => openRoster(id, props.weekKey)}
    >
      <View className="pt-1">
        <TallyBar counts={counts} look="progress" />
      </View>
    </ListRow>
  );
}

export function ClassOverviewRow(props: ClassRowProps): ReactElement {
  const { t } = useTranslation();
  const counts = useClassTally(props);
  const { id, name, teachers, canEdit } = props.summary;
  const teacherNames =
    teachers.map(({ displayName }) => displayName).join(', ') || t('department.overview.noTeacher');
  return (
    <ListRow
      title={name}
      detail={canEdit ? teacherNames : `${teacherNames} · ${t('department.overview.readOnly')}`}
      onPress={() => openRoster(id, props.weekKey)}
    >
      <Text variant="small">
        {t('department.overview.summary', {
          rate: rateText(counts),
          unrecorded: counts.unrecorded,
        })}
      </Text>
    </ListRow>
  );
}
