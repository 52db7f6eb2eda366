import { progress, shownName, tally, type Attendance, type Tally } from '@ministry-records/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FixedHeight } from '@/components/ui/fixed-height';
import { Icon } from '@/components/ui/icon';
import { Pressable, Text, View } from '@/components/ui/plain';
import { useMarks } from '@/hooks/records/records';
import type { ShownRoster, StudentOnRoster } from '@/services/records/read/rosters';
import { ATTENDANCE_LOOK, rateText } from './attendance-look';
import { TallyBar } from './tally-bar';

const COUNTED: Attendance[] = ['present', 'absent', 'unrecorded'];

interface FiguresProps {
  counts: Tally;
  unrecorded: StudentOnRoster[];
  isOpen: boolean;
  /** Missing where the figures only reserve room. */
  bar?: ReactElement;
}

function Figures({ counts, unrecorded, isOpen, bar }: FiguresProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text capped variant="strong">
          {t('records.roster.rate', { rate: rateText(counts) })}
        </Text>
        <Text capped>{t('records.roster.recorded', progress(counts))}</Text>
      </View>
      <View className="my-1.5 h-2">{bar}</View>
      <View className="flex-row flex-wrap gap-x-3">
        {COUNTED.map((state) => (
          <Text key={state} capped variant="label" tone={ATTENDANCE_LOOK[state].tone}>
            {t(`records.roster.counts.${state}`, { number: counts[state] })}
          </Text>
        ))}
      </View>
      <Text capped variant="small" tone="quiet" numberOfLines={isOpen ? 0 : 1} className="pr-5">
        {unrecorded.length > 0
          ? t('records.roster.unrecordedNames', { names: unrecorded.map(shownName).join(', ') })
          : t('records.roster.allRecorded')}
      </Text>
    </>
  );
}

/** The most room that this class's figures can need. */
const Widest = memo(function Widest({
  students,
  isOpen,
}: {
  students: StudentOnRoster[];
  isOpen: boolean;
}): ReactElement {
  const counts = { present: students.length, absent: 0, unrecorded: students.length };
  return <Figures counts={counts} unrecorded={students} isOpen={isOpen} />;
});

/** The class's figures. A tap shows every unrecorded name. */
export function StatusStrip({ roster }: { roster: ShownRoster }): ReactElement {
  const { students } = roster;
  const marks = useMarks(roster);
  const [isOpen, setOpen] = useState(false);
  const counts = tally(marks);
  return (
    <Pressable
      role="button"
      aria-expanded={isOpen}
      onPress={() => setOpen(!isOpen)}
      className="relative rounded-card bg-card px-4 py-2 active:opacity-70"
    >
      <FixedHeight largest={<Widest students={students} isOpen={isOpen} />}>
        <View testID="status-strip">
          <Figures
            counts={counts}
            unrecorded={students.filter((_, index) => marks[index] === 'unrecorded')}
            isOpen={isOpen}
            bar={<TallyBar counts={counts} look="attendance" />}
          />
        </View>
      </FixedHeight>
      {(isOpen || counts.unrecorded > 0) && (
        <View className="absolute bottom-2 right-3.5">
          <Icon as={isOpen ? ChevronUp : ChevronDown} tone="quiet" size={18} />
        </View>
      )}
    </Pressable>
  );
}
