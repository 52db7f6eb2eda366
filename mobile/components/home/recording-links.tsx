import { progress, type Tally, type WeekKey } from '@ministry-records/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, NothingHere, Notice } from '@/components/ui';
import { hasStudents, type ClassFigures, type WeekFigures } from '@/hooks/records/home';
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

/** A class's rosters, or without one the department's figures. The first is the main button. */
function WeekLinks({
  main,
  isOfClass,
}: {
  main: ClassFigures;
  isOfClass: boolean;
}): ReactElement[] {
  const { t, day } = useWords();
  const { thisWeek, lastWeek, leadsWithLast } = main;
  const isWeekday = useToday().daysToSunday > 0;
  const weeks = leadsWithLast
    ? [lastWeek, thisWeek]
    : [thisWeek, ...(isWeekday && isOfClass ? [lastWeek] : [])];

  function labelOf(week: WeekFigures, isFirst: boolean): string {
    const date = day(week.weekKey);
    if (!isOfClass) return t(isFirst ? 'home.seeAttendance' : 'home.seeThisWeek', { date });
    if (week === lastWeek) return t(`home.${workLeft(week.counts)}`, { date });
    return t('home.continue') + (isWeekday ? ` · ${date}` : '');
  }

  return weeks
    .filter((week) => (week.classId || !isOfClass) && hasStudents(week))
    .map((week, index) => (
      <Button
        key={week.weekKey}
        {...(index === 0
          ? { icon: isOfClass ? 'pencilLine' : 'layoutGrid' }
          : { variant: 'outline' })}
        label={labelOf(week, index === 0)}
        onPress={() =>
          week.classId ? openRoster(week.classId, week.weekKey) : openDepartment(week.weekKey)
        }
      />
    ));
}

function NoClass(): ReactElement {
  const { t } = useTranslation();
  const choices = useOwnClassChoices().data;
  const canChoose = choices?.canChange && choices.classes.length > 0;
  return (
    <Card>
      <NothingHere
        icon="users"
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
  if (isMinister && !main.classId) return <WeekLinks main={main} isOfClass={false} />;
  return (
    <>
      <WeekLinks main={main} isOfClass />
      {!main.classId && <NoClass />}
      {main.classId && !isMinister && !hasStudents(main.thisWeek) && (
        <Notice text={t('records.roster.empty')} />
      )}
    </>
  );
}
