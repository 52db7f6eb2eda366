import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WeekPager } from '@/components/roster/week-pager';
import { Screen } from '@/components/ui/screen';
import { useLinkedWeek } from '@/hooks/week';

export default function WeekMemosScreen(): ReactElement {
  const { t } = useTranslation();
  const weekKey = useLinkedWeek(useLocalSearchParams<{ week?: string }>().week);
  return (
    <Screen title={t('records.memos.title')}>
      <WeekPager weekKey={weekKey} onChange={(week) => router.setParams({ week })}>
        {null}
      </WeekPager>
    </Screen>
  );
}
