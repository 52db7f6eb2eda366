import { progress, shownName, sumTallies, type Tally, type WeekKey } from '@ministry-records/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { rateText } from '@/components/roster/attendance-look';
import { Button, Card, ListRow, NothingHere, Notice, Text } from '@/components/ui';
import { useTallies } from '@/hooks/records/records';
import { useCurrentWeek } from '@/hooks/records/week';
import { useMembership } from '@/hooks/session/account';
import { useWords } from '@/hooks/ui/dates';
import { copyText } from '@/lib/clipboard';
import { openRoster } from '@/lib/navigation';
import { personName } from '@/lib/person-name';
import type { ShownRoster } from '@/services/records/read/rosters';
import { useConnection } from '@/stores/connection';
import { Totals, useChildrenMarked } from './totals';

function countsText(t: TFunction, counts: Tally): string {
  const { total: enrolled, recorded } = progress(counts);
  const rate =
    counts.unrecorded > 0 && recorded > 0
      ? t('department.rateOf', { rate: rateText(counts), recorded })
      : rateText(counts);
  return t('department.counts', { ...counts, enrolled, rate });
}

function ClassRow({ roster, counts }: { roster: ShownRoster; counts: Tally }): ReactElement {
  const { t } = useTranslation();
  const { classId, className, weekKey, teachers, canEdit } = roster;
  const names = teachers.map(({ displayName }) => personName(t, displayName));
  const staff = names.join(', ') || t('department.noTeacher');
  return (
    <ListRow
      title={className}
      detail={canEdit ? staff : `${staff} · ${t('department.readOnly')}`}
      onPress={() => openRoster(classId, weekKey)}
    >
      {/* A line may break only after a dot, so that no number is parted from its word. */}
      <Text variant="small">{countsText(t, counts).replace(/([^·]) /g, '$1\u00a0')}</Text>
    </ListRow>
  );
}

type WeekReportProps = { weekKey: WeekKey; rosters: ShownRoster[] };

/** One Sunday's head count, in total and by class. */
export function WeekReport({ weekKey, rosters }: WeekReportProps): ReactElement {
  const { t, sunday } = useWords();
  const { departmentName } = useMembership();
  const isCurrent = useCurrentWeek() === weekKey;
  const tallies = useTallies(rosters);
  const classes = rosters.map((roster, at) => ({ roster, counts: tallies[at] ?? sumTallies([]) }));
  const total = sumTallies(tallies);

  const absent = useChildrenMarked(rosters, 'absent');
  const online = useConnection((connection) => connection.online);
  const isPartial = !online || rosters.some(({ derivedFrom }) => derivedFrom);

  function copy(): void {
    const unfinished = classes
      .filter(({ counts }) => counts.unrecorded > 0)
      .map(({ roster }) => roster.className);
    const paragraphs = [
      [
        `${departmentName} · ${sunday(weekKey)}`,
        countsText(t, total),
        unfinished.length > 0 && t('department.unfinished', { names: unfinished.join(', ') }),
        isPartial && t('department.onlyThisPhone'),
      ],
      classes.map(({ roster, counts }) => `${roster.className}: ${countsText(t, counts)}`),
      absent.map(({ className, students }) =>
        t('department.absentIn', { className, names: students.map(shownName).join(', ') }),
      ),
    ];
    const text = paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
    void copyText(text.trim(), t('department.copied'));
  }

  if (rosters.length === 0) {
    const title = t(isCurrent ? 'department.empty' : 'department.notBegun');
    const hint = isCurrent ? t('department.emptyHint') : undefined;
    return <NothingHere icon="layoutGrid" title={title} hint={hint} />;
  }
  return (
    <>
      {isPartial && <Notice icon="wifiOff" text={t('department.onlyThisPhone')} />}
      <Card className="gap-3 p-4">
        <Totals counts={total} rosters={rosters} />
        <View className="flex-row flex-wrap gap-2">
          <Button variant="outline" className="grow" label={t('department.copy')} onPress={copy} />
          <Button
            variant="outline"
            className="grow"
            label={t('department.period.title')}
            href={`/period?week=${weekKey}`}
          />
        </View>
      </Card>
      <Card>
        {classes.map((row) => (
          <ClassRow key={row.roster.classId} {...row} />
        ))}
      </Card>
    </>
  );
}
