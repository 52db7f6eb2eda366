import { progress, type Tally, type WeekKey } from '@ministry-records/core';
import { setStringAsync } from 'expo-clipboard';
import type { TFunction } from 'i18next';
import Copy from 'lucide-react-native/icons/copy';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rateText } from '@/components/roster/attendance-look';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { NothingHere } from '@/components/ui/nothing-here';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useTallies } from '@/hooks/records/records';
import { useCurrentWeek } from '@/hooks/records/week';
import { useMembership } from '@/hooks/session/account';
import { useWeekWords } from '@/hooks/ui/dates';
import { openRoster } from '@/lib/navigation';
import { personName } from '@/lib/person-name';
import { flashMessage } from '@/lib/toast';
import { sumTallies } from '@/services/records/read/leading-week';
import type { ShownRoster } from '@/services/records/read/rosters';
import { Totals } from './totals';

function countsText(t: TFunction, counts: Tally): string {
  const enrolled = progress(counts).total;
  return t('department.counts', { ...counts, enrolled, rate: rateText(counts) });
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

/** One Sunday's head count, in total and by class. */
export function WeekReport({
  weekKey,
  rosters,
}: {
  weekKey: WeekKey;
  rosters: ShownRoster[];
}): ReactElement {
  const { t } = useTranslation();
  const { sunday } = useWeekWords();
  const { departmentName } = useMembership();
  const isCurrent = useCurrentWeek() === weekKey;
  const tallies = useTallies(rosters);
  const classes = rosters.map((roster, at) => ({ roster, counts: tallies[at] ?? sumTallies([]) }));
  const total = sumTallies(tallies);

  async function copy(): Promise<void> {
    const message = [
      `${departmentName} · ${sunday(weekKey)}`,
      countsText(t, total),
      '',
      ...classes.map(({ roster, counts }) => `${roster.className}: ${countsText(t, counts)}`),
    ];
    if (await setStringAsync(message.join('\n'))) flashMessage('success', t('department.copied'));
    else flashMessage('error', t('department.notCopied'));
  }

  if (rosters.length === 0) {
    return isCurrent ? (
      <NothingHere
        icon={LayoutGrid}
        title={t('department.empty')}
        hint={t('department.emptyHint')}
      />
    ) : (
      <NothingHere icon={LayoutGrid} title={t('department.notBegun')} />
    );
  }
  return (
    <>
      {rosters.some(({ derivedFrom }) => derivedFrom) && (
        <Notice icon={WifiOff} text={t('department.onlyThisPhone')} />
      )}
      <Card className="gap-3 p-4">
        <Totals counts={total} />
        <Button variant="outline" icon={Copy} label={t('department.copy')} onPress={copy} />
      </Card>
      <Card>
        {classes.map((row) => (
          <ClassRow key={row.roster.classId} {...row} />
        ))}
      </Card>
    </>
  );
}
