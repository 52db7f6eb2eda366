import { progress, shownName, tally, type Tally } from '@ministry-records/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui';
import { Pressable, Text, View } from '@/components/ui/plain';
import { useRecords } from '@/hooks/records/records';
import { useIsShown } from '@/hooks/ui/shown';
import type { ShownRoster, StudentOnRoster } from '@/services/records/read/rosters';
import { rateText } from './attendance-look';

interface FiguresProps {
  counts: Tally;
  unrecorded: StudentOnRoster[];
  isOpen: boolean;
}

function Figures({ counts, unrecorded, isOpen }: FiguresProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text capped variant="strong">
          {t('records.roster.rate', { rate: rateText(counts) })}
        </Text>
        {(['present', 'absent'] as const).map((state) => (
          <Text key={state} capped variant="label" tone={state}>
            {t(`records.roster.counts.${state}`, { number: counts[state] })}
          </Text>
        ))}
        <Text capped variant="small" tone="quiet" className="grow text-right">
          {t('records.roster.recorded', progress(counts))}
        </Text>
      </View>
      <Text capped variant="small" tone="quiet" numberOfLines={isOpen ? 0 : 1} className="pr-5">
        {unrecorded.length > 0
          ? `${t('records.roster.counts.unrecorded', { number: unrecorded.length })}: ${unrecorded.map(shownName).join(', ')}`
          : t('records.roster.allRecorded')}
      </Text>
    </>
  );
}

/** The most room that this class's figures can need, so that the rows below never move. */
const Widest = memo(function Widest(props: Omit<FiguresProps, 'counts'>): ReactElement {
  const counts = {
    present: props.unrecorded.length,
    absent: 0,
    unrecorded: props.unrecorded.length,
  };
  return (
    <View aria-hidden className="opacity-0 web:invisible">
      <Figures counts={counts} {...props} />
    </View>
  );
});

/** The class's figures. A tap shows every unrecorded name. */
export function StatusStrip({ roster }: { roster: ShownRoster }): ReactElement {
  const { students } = roster;
  const marks = useRecords((records) => records.marks(roster), useIsShown());
  const [isOpen, setOpen] = useState(false);
  const counts = tally(marks);
  return (
    <Pressable
      role="button"
      aria-expanded={isOpen}
      onPress={() => setOpen(!isOpen)}
      className="relative rounded-card bg-card px-3 py-2 active:opacity-70"
    >
      <Widest unrecorded={students} isOpen={isOpen} />
      <View testID="status-strip" className="absolute inset-x-3 inset-y-2 overflow-hidden">
        <Figures
          counts={counts}
          unrecorded={students.filter((_, index) => marks[index] === 'unrecorded')}
          isOpen={isOpen}
        />
      </View>

      {(isOpen || counts.unrecorded > 0) && (
        <View className="absolute bottom-2 right-3.5">
          <Icon as={isOpen ? 'chevronUp' : 'chevronDown'} tone="quiet" size={18} />
        </View>
      )}
    </Pressable>
  );
}
