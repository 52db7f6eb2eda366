import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { progressText, TallyBar } from '@/components/roster/tally-bar';
import { ListRow, Section, Text } from '@/components/ui';
import type { ClassFigures } from '@/hooks/records/home';
import { useMembership } from '@/hooks/session/account';
import { useWords } from '@/hooks/ui/dates';
import { openRoster } from '@/lib/navigation';

function ClassBar({ figures }: { figures: ClassFigures }): ReactElement {
  const { t, day, sunday, fromToday } = useWords();
  const { classId, name, duty, leadsWithLast, lastWeek, thisWeek } = figures;
  const { weekKey, counts } = leadsWithLast ? lastWeek : thisWeek;
  const when = leadsWithLast
    ? t('home.lastSunday', { date: day(weekKey) })
    : `${sunday(weekKey)} · ${fromToday(weekKey)}`;
  return (
    <ListRow
      title={name}
      detail={duty === 'substitute' ? `${t('home.substitute')} · ${when}` : when}
      trailing={
        <Text capped variant="strong" className="min-w-12 text-right">
          {progressText(counts)}
        </Text>
      }
      onPress={() => classId && openRoster(classId, weekKey)}
    >
      <View className="pt-1">{counts && <TallyBar counts={counts} look="progress" />}</View>
    </ListRow>
  );
}

export function ClassBars({ classes }: { classes: ClassFigures[] }): ReactElement | null {
  const { t } = useTranslation();
  const { role } = useMembership();
  if (classes.length === 0) return null;
  return (
    <Section title={t(role === 'minister' ? 'home.classes' : 'home.otherClasses')}>
      {classes.map((figures) => (
        <ClassBar key={figures.classId} figures={figures} />
      ))}
    </Section>
  );
}
