import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { progressText, TallyBar } from '@/components/roster/tally-bar';
import { Caption, COLUMN, Gradient, Icon, Text } from '@/components/ui';
import { hasStudents, type ClassFigures } from '@/hooks/records/home';
import { useToday } from '@/hooks/records/week';
import { useMembership } from '@/hooks/session/account';
import { useColors } from '@/hooks/ui/colors';
import { useWords } from '@/hooks/ui/dates';
import { useIsShown } from '@/hooks/ui/shown';

function Progress({ main }: { main: ClassFigures }): ReactElement {
  const { t, day } = useWords();
  const isWeekday = useToday().daysToSunday > 0;
  const current = { ...main.thisWeek, label: t('home.recorded') };
  const last = {
    ...main.lastWeek,
    label: t(main.classId ? 'home.lastSunday' : 'home.recordedFor', {
      date: day(main.lastWeek.weekKey),
    }),
  };
  const isMinister = useMembership().role === 'minister';
  const [first, second] = isMinister && main.leadsWithLast ? [last, current] : [current, last];
  return (
    <View
      testID="home-progress"
      className="mt-3 gap-2 rounded-card border border-glass bg-glass p-4"
    >
      {[first, ...(isWeekday && hasStudents(second) ? [second] : [])].map(
        ({ label, counts }, at) => (
          <View key={label} className="gap-2">
            <View className="flex-row items-center gap-2">
              <Text capped variant={at ? 'small' : 'body'} tone="mist" className="flex-1">
                {label}
              </Text>
              <Text capped variant={at ? 'small' : 'title'} tone={at ? 'mist' : 'snow'}>
                {progressText(counts)}
              </Text>
            </View>
            {at === 0 && <TallyBar counts={counts} look="night" />}
          </View>
        ),
      )}
    </View>
  );
}

export function HomeHeader({ main }: { main: ClassFigures }): ReactElement {
  const { t, day } = useWords();
  const colors = useColors();
  const { role, departmentName, churchName } = useMembership();
  const { week, daysToSunday: days } = useToday();
  const isShown = useIsShown();
  const when = days === 0 ? 'today' : days === 1 ? 'tomorrow' : 'inDays';
  const facts = [
    churchName,
    main.classId && departmentName,
    main.duty === 'substitute' && t('home.substitute'),
  ];
  return (
    <Gradient colors={[colors['night-start'], colors['night-end']]}>
      {isShown && <StatusBar style="light" />}
      <View className={`${COLUMN} gap-1 p-5 pt-6`}>
        <View className="mb-1 flex-row items-center gap-2">
          <Icon as="calendar" tone="gold" size={18} />
          <Text capped tone="mist" className="flex-1">
            {t(`home.sunday.${when}`, { date: day(week), days })}
          </Text>
        </View>
        <Text capped role="heading" variant="display" tone="snow">
          {main.name}
        </Text>
        <Caption capped tone="mist">
          {facts.filter(Boolean).join(' · ')}
        </Caption>
        {(main.classId || role === 'minister') && <Progress main={main} />}
      </View>
    </Gradient>
  );
}
