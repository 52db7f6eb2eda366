import { addWeeks, laterOf, LIMITS, writeAttendanceTable } from '@ministry-records/core';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SundayField } from '@/components/admin/sunday-field';
import { LoadState, Notice, ScrollScreen, SubmitBar } from '@/components/ui';
import { useCurrentWeek, useLinkedWeek } from '@/hooks/records/week';
import { useMembership } from '@/hooks/session/account';
import { useRead, useThisDepartment } from '@/hooks/session/requests';
import { copyText } from '@/lib/clipboard';

const WEEKS_IN_A_QUARTER = 13;

/** The counts of the Sundays between two that she picks, as a table for a spreadsheet. */
export default function PeriodScreen(): ReactElement {
  const { t } = useTranslation();
  const { departmentName: department } = useMembership();
  const thisWeek = useCurrentWeek();
  const [to, setTo] = useState(useLinkedWeek(useLocalSearchParams<{ week?: string }>().week));
  const [chosenFrom, setFrom] = useState(addWeeks(to, 1 - WEEKS_IN_A_QUARTER));
  const earliest = addWeeks(to, 1 - LIMITS.weeksPerPeriod);
  const from = laterOf(chosenFrom, earliest);
  // Read beforehand, since a browser lets only the tap itself write to the clipboard.
  const query = useRead('getAttendance', { ...useThisDepartment(), query: { from, to } });
  const weeks = query.data?.weeks ?? [];

  function copy(): void {
    const words = {
      ...t('records.attendance', { returnObjects: true }),
      sunday: t('department.period.sunday'),
      department,
    };
    void copyText(writeAttendanceTable(weeks, words), t('department.period.copied'));
  }

  return (
    <ScrollScreen
      title={t('department.period.title')}
      subtitle={department}
      footer={
        <SubmitBar
          label={t('department.period.copy')}
          disabled={weeks.length === 0}
          onPress={copy}
        />
      }
    >
      <SundayField week={from} onChange={setFrom} earliest={earliest} latest={to} />
      <SundayField
        label={t('department.period.to')}
        week={to}
        onChange={setTo}
        earliest={from}
        latest={thisWeek}
      />
      {query.data ? (
        <Notice text={t('department.period.found', { number: weeks.length })} />
      ) : (
        <LoadState query={query} />
      )}
    </ScrollScreen>
  );
}
