import type { Briefing } from '@ministry-records/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BriefingList } from '@/components/briefings/briefing-list';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { useMembership } from '@/hooks/account';
import { useRefreshOnFocus } from '@/hooks/department-refresh';

const STATUSES = ['open', 'closed'] as const;

export default function BriefingBoxScreen(): ReactElement {
  const { t } = useTranslation();
  const { departmentId, departmentName } = useMembership();
  const [status, setStatus] = useState<Briefing['status']>('open');
  useRefreshOnFocus();
  return (
    <Screen isTab title={t('briefings.box.title')} subtitle={departmentName}>
      <View className="px-4 pt-3">
        <Segments
          options={STATUSES.map((value) => ({ value, label: t(`briefings.status.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <BriefingList key={`${departmentId} ${status}`} status={status} />
    </Screen>
  );
}
