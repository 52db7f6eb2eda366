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
import { useOwnClassChoices } from '@/hooks/admin/members';
import type { ClassFigures } from '@/hooks/records/home';
import { useToday } from '@/hooks/records/week';
import { useMembership } from '@/hooks/session/account';
import { useDateWords } from '@/hooks/ui/dates';
import { openRoster, weekParams } from '@/lib/navigation';

function openDepartment(week?: WeekKey): void {
  router.navigate({ pathname: '/department', params: weekParams(week) });
}

const hasStudents = (counts: Tally | undefined): boolean => !counts || progress(counts).total > 0;

function workLeft(counts: Tally | undefined): 'record' | 'finish' | 'addMemos' {
  if (!counts || progress(counts).recorded === 0) return 'record';
  return counts.unrecorded > 0 ? 'finish' : 'addMemos';
}

function ClassLinks({ main, classId }: { main: ClassFigures; classId: string }): ReactElement {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const { thisWeek, lastWeek, leadsWithLast } = main;
  const isWeekday = useToday().daysToSunday > 0;
  const toThisWeek = (): void => openRoster(classId, thisWeek.weekKey);
  const toLastWeek = {
    label: t(`home.${workLeft(lastWeek.counts)}`, { date: day(lastWeek.weekKey) }),
    onPress: () => openRoster(classId, lastWeek.weekKey),
  };
  return leadsWithLast ? (
    <>
      <Button icon={PencilLine} {...toLastWeek} />
      <Button
        variant="outline"
        label={`${t('home.continue')} · ${day(thisWeek.weekKey)}`}
        onPress={toThisWeek}
      />
    </>
  ) : (
    <>
      <Button icon={PencilLine} label={t('home.continue')} onPress={toThisWeek} />
      {isWeekday && hasStudents(lastWeek.counts) && <Button variant="outline" {...toLastWeek} />}
    </>
  );
}

function DepartmentLinks({ main }: { main: ClassFigures }): ReactElement | null {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const { thisWeek, lastWeek, leadsWithLast } = main;
  const { weekKey, counts } = leadsWithLast ? lastWeek : thisWeek;
  if (!hasStudents(counts)) return null;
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
          <Button label={t('home.chooseClass')} onPress={() => router.navigate('/your-class')} />
        ) : (
          <Button label={t('home.seeClasses')} onPress={() => openDepartment()} />
        )}
      </NothingHere>
    </Card>
  );
}

export function RecordingLinks({ main }: { main: ClassFigures }): ReactElement {
  const { role } = useMembership();
  if (main.classId) return <ClassLinks main={main} classId={main.classId} />;
  return role === 'minister' ? <DepartmentLinks main={main} /> : <NoClass />;
}
