import { progress, type Tally, type WeekKey } from '@ministry-records/core';
import { router } from 'expo-router';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { NothingHere } from '@/components/ui/nothing-here';
import { Notice } from '@/components/ui/notice';
import { hasStudents, type ClassFigures } from '@/hooks/records/home';
import { useToday } from '@/hooks/records/week';
import { useMembership } from '@/hooks/session/account';
import { useOwnClassChoices } from '@/hooks/session/profile';
import { useWords } from '@/hooks/ui/dates';
import { openRoster, weekParams } from '@/lib/navigation';

function openDepartment(week?: WeekKey): void {
  router.navigate({ pathname: '/department', params: weekParams(week) });
}

function workLeft(counts: Tally | undefined): 'record' | 'finish' | 'addMemos' {
  if (!counts || progress(counts).recorded === 0) return 'record';
  return counts.unrecorded > 0 ? 'finish' : 'addMemos';
}

function ClassLinks({
  main: { thisWeek, lastWeek, leadsWithLast },
}: {
  main: ClassFigures;
}): ReactElement[] {
  const { t, day } = useWords();
  const isWeekday = useToday().daysToSunday > 0;
  const current = {
    ...thisWeek,
    label: t('home.continue') + (isWeekday ? ` · ${day(thisWeek.weekKey)}` : ''),
  };
  const last = {
    ...lastWeek,
    label: t(`home.${workLeft(lastWeek.counts)}`, { date: day(lastWeek.weekKey) }),
  };
  const links = leadsWithLast ? [last, current] : isWeekday ? [current, last] : [current];
  return links
    .filter((link) => link.classId && hasStudents(link))
    .map(({ classId, weekKey, label }, index) => (
      <Button
        key={weekKey}
        {...(index === 0 ? { icon: PencilLine } : { variant: 'outline' })}
        label={label}
        onPress={() => classId && openRoster(classId, weekKey)}
      />
    ));
}

function DepartmentLinks({ main }: { main: ClassFigures }): ReactElement | null {
  const { t, day } = useWords();
  const { thisWeek, lastWeek, leadsWithLast } = main;
  const leading = leadsWithLast ? lastWeek : thisWeek;
  const { weekKey } = leading;
  if (!hasStudents(leading)) return null;
  return (
    <>
      <Button
        icon={LayoutGrid}
        label={t('home.seeAttendance', { date: day(weekKey) })}
        onPress={() => openDepartment(weekKey)}
      />
      {leadsWithLast && (
        <Button
          variant="outline"
          label={t('home.seeThisWeek', { date: day(thisWeek.weekKey) })}
          onPress={() => openDepartment(thisWeek.weekKey)}
        />
      )}
    </>
  );
}

function NoClass(): ReactElement {
  const { t } = useTranslation();
  const choices = useOwnClassChoices().data;
  const canChoose = choices?.canChange && choices.classes.length > 0;
  return (
    <Card>
      <NothingHere
        icon={Users}
        title={t('home.noClass')}
        hint={t(canChoose ? 'home.chooseClassHint' : 'home.noClassHint')}
      >
        {canChoose ? (
          <Button label={t('home.chooseClass')} href="/your-class" />
        ) : (
          <Button label={t('home.seeClasses')} onPress={() => openDepartment()} />
        )}
      </NothingHere>
    </Card>
  );
}

export function RecordingLinks({ main }: { main: ClassFigures }): ReactElement {
  const { t } = useTranslation();
  const isMinister = useMembership().role === 'minister';
  if (isMinister && !main.classId) return <DepartmentLinks main={main} />;
  return (
    <>
      <ClassLinks main={main} />
      {!main.classId && <NoClass />}
      {main.classId && !isMinister && !hasStudents(main.thisWeek) && (
        <Notice text={t('records.roster.empty')} />
      )}
    </>
  );
}
