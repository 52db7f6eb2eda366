import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BriefingList } from '@/components/briefings/briefing-list';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { BOX_FILTERS } from '@/hooks/briefings/briefings';
import { useRefreshOnFocus } from '@/hooks/records/department-refresh';

export default function BriefingBoxScreen(): ReactElement {
  const { t } = useTranslation();

  const { show } = useLocalSearchParams<{ show?: string }>();
  const filter = BOX_FILTERS.find((value) => value === show) ?? 'open';
  useRefreshOnFocus();
  return (
    <Screen isTab title={t('briefings.box.title')}>
      <View className="px-4 pt-3">
        <Segments
          options={BOX_FILTERS.map((value) => ({ value, label: t(`briefings.status.${value}`) }))}
          value={filter}
          onChange={(value) => router.setParams({ show: value })}
        />
      </View>
      <BriefingList key={filter} filter={filter} />
    </Screen>
  );
}
