import type { Tally, WeekKey } from '@ministry-records/core';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { progressText, TallyBar } from '@/components/roster/tally-bar';
import { Gradient } from '@/components/ui/gradient';
import { Icon } from '@/components/ui/icon';
import { COLUMN } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useMembership } from '@/hooks/account';
import { useColors } from '@/hooks/colors';
import { useDateWords } from '@/hooks/dates';
import { useTally } from '@/hooks/records';
import { useRoster } from '@/hooks/rosters';

function Progress({ counts }: { counts: Tally | undefined }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      testID="home-progress"
      className="mt-3 gap-2 rounded-card border border-glass bg-glass p-4"
    >
      <View className="flex-row items-center gap-2">
        <Text tone="mist" className="flex-1">
          {t('home.recorded')}
        </Text>
        <Text variant="title" tone="snow">
          {counts ? progressText(counts) : '–'}
        </Text>
      </View>
      {counts ? (
        <TallyBar counts={counts} look="night" />
      ) : (
        <View className="h-2 rounded-full bg-glass" />
      )}
    </View>
  );
}

export function HomeHeader({ weekKey }: { weekKey: WeekKey }): ReactElement {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const colors = useColors();
  const { classId, className, departmentName, churchName } = useMembership();
  const counts = useTally(useRoster(classId ?? undefined, weekKey).data);
  const isFocused = useIsFocused();
  return (
    <Gradient colors={[colors['night-start'], colors['night-end']]}>
      {isFocused && <StatusBar style="light" />}
      <View className={`${COLUMN} gap-1 p-5 pt-6`}>
        <View className="mb-1 flex-row items-center gap-2">
          <Icon as={Calendar} tone="gold" size={18} />
          <Text tone="mist" className="flex-1">
            {t('home.weekOf', { date: day(weekKey) })}
          </Text>
        </View>
        <Text role="heading" variant="display" tone="snow">
          {className ?? departmentName}
        </Text>
        <Text variant="small" tone="mist">
          {className ? `${churchName} · ${departmentName}` : churchName}
        </Text>
        {classId && <Progress counts={counts} />}
      </View>
    </Gradient>
  );
}
