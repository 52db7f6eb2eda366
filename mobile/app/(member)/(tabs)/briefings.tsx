import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BriefingRow } from '@/components/briefings/briefing-row';
import { DraftRows } from '@/components/briefings/draft-rows';
import { NothingHere, PagedList, Screen, Segments } from '@/components/ui';
import { useBriefings } from '@/hooks/briefings/briefings';
import { useBriefingDrafts } from '@/hooks/briefings/message-drafts';
import { useMembership } from '@/hooks/session/account';

const FILTERS = ['open', 'closed', 'unread'] as const;

export default function BriefingBoxScreen(): ReactElement {
  const { t } = useTranslation();
  const { show } = useLocalSearchParams<{ show?: string }>();
  const filter = FILTERS.find((value) => value === show) ?? 'open';
  const { role } = useMembership();
  const hasDrafts = useBriefingDrafts().length > 0;
  const hint = t(`briefings.box.${filter === 'open' ? role : filter}Hint`);

  return (
    <Screen isTab title={t('briefings.box.title')}>
      <Segments
        options={FILTERS.map((value) => ({ value, label: t(`briefings.status.${value}`) }))}
        value={filter}
        onChange={(value) => router.setParams({ show: value })}
      />
      <PagedList
        key={filter}
        {...useBriefings(filter === 'unread' ? { only: filter } : { status: filter })}
        header={hasDrafts && filter === 'open' ? <DraftRows /> : undefined}
        renderItem={(briefing) => <BriefingRow briefing={briefing} />}
        empty={<NothingHere icon="messagesSquare" title={t('briefings.box.empty')} hint={hint} />}
      />
    </Screen>
  );
}
