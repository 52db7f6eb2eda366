import { progress, shownName, type Tally } from '@ministry-records/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ATTENDANCE_LOOK, rateText } from '@/components/roster/attendance-look';
import { TallyBar } from '@/components/roster/tally-bar';
import { Caption, Text, TextButton, type Tone } from '@/components/ui';
import { useRecords } from '@/hooks/records/records';
import { useIsShown } from '@/hooks/ui/shown';
import { openStudent } from '@/lib/navigation';
import type { ShownRoster } from '@/services/records/read/rosters';

type Listed = 'absent' | 'unrecorded';

/** The classes that have children with this mark, each with only those children. */
export function useChildrenMarked(rosters: ShownRoster[], mark: Listed | undefined): ShownRoster[] {
  return useRecords(
    (records) =>
      rosters
        .map((roster) => {
          const marks = records.marks(roster);
          return { ...roster, students: roster.students.filter((_, at) => marks[at] === mark) };
        })
        .filter(({ students }) => students.length > 0),
    useIsShown(),
  );
}

type FigureProps = { value: number; label: string; tone: Tone };

function Figure({ value, label, tone }: FigureProps): ReactElement {
  return (
    <View accessible className="grow items-center p-1">
      <Text capped variant="title" tone={tone}>
        {value}
      </Text>
      <Caption>{label}</Caption>
    </View>
  );
}

type TotalsProps = { counts: Tally; rosters: ShownRoster[] };

/** A Sunday's counts. A tap on the absent or the unrecorded names them. */
export function Totals({ counts, rosters }: TotalsProps): ReactElement {
  const { t } = useTranslation();
  const [listed, setListed] = useState<Listed>();
  return (
    <View testID="department-totals" className="gap-2">
      <View className="flex-row flex-wrap">
        <Figure value={progress(counts).total} label={t('department.enrolled')} tone="ink" />
        <Figure value={counts.present} label={t('records.attendance.present')} tone="present" />
        {(['absent', 'unrecorded'] as const).map((mark) => (
          <Pressable
            key={mark}
            role="button"
            aria-expanded={listed === mark}
            onPress={() => setListed(listed === mark ? undefined : mark)}
            className={`grow rounded-input active:opacity-60 ${listed === mark ? 'bg-ground' : 'bg-card'}`}
          >
            <Figure
              value={counts[mark]}
              label={`${t(`records.attendance.${mark}`)} ${listed === mark ? '▴' : '▾'}`}
              tone={ATTENDANCE_LOOK[mark].tone}
            />
          </Pressable>
        ))}
      </View>
      {useChildrenMarked(rosters, listed).map((roster) => (
        <View key={roster.classId} className="flex-row flex-wrap items-center">
          <Caption>{roster.className}</Caption>
          {roster.students.map((student) => (
            <TextButton
              key={student.id}

              label={shownName(student)}
              onPress={() => openStudent(student.id, roster)}
            />
          ))}
        </View>
      ))}
      <Text capped variant="strong">
        {t('department.rate', { rate: rateText(counts), ...progress(counts) })}
      </Text>
      <TallyBar counts={counts} look="attendance" />
    </View>
  );
}
