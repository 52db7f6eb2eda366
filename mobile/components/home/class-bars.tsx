import type { WeekKey } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassProgressRow } from '@/components/roster/class-rows';
import { Section } from '@/components/ui/card';
import { LoadState } from '@/components/ui/load-state';
import { useOverview } from '@/hooks/rosters';

export function ClassBars({ weekKey }: { weekKey: WeekKey }): ReactElement | null {
  const { t } = useTranslation();
  const overview = useOverview(weekKey);
  if (!overview.data) return <LoadState query={overview} />;
  if (overview.data.length === 0) return null;
  return (
    <Section title={t('home.classes')}>
      {overview.data.map((summary) => (
        <ClassProgressRow key={summary.id} summary={summary} weekKey={weekKey} />
      ))}
    </Section>
  );
}
