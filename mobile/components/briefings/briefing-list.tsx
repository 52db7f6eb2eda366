import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NothingHere } from '@/components/ui/nothing-here';
import { PagedList } from '@/components/ui/paged-list';
import { useBriefings, type BoxFilter } from '@/hooks/briefings/briefings';
import { useBriefingDrafts } from '@/hooks/briefings/message-drafts';
import { useMembership } from '@/hooks/session/account';
import { BriefingRow } from './briefing-row';
import { DraftRows } from './draft-rows';

export function BriefingList({ filter }: { filter: BoxFilter }): ReactElement {
  const { t } = useTranslation();
  const { role } = useMembership();
  const hasDrafts = useBriefingDrafts().length > 0;
  return (
    <PagedList
      {...useBriefings(filter === 'unread' ? { only: filter } : { status: filter })}
      header={hasDrafts && filter === 'open' ? <DraftRows /> : undefined}
      keyOf={({ id }) => id}
      renderItem={(briefing) => <BriefingRow briefing={briefing} />}
      empty={
        <NothingHere
          icon={MessagesSquare}
          title={t('briefings.box.empty')}
          hint={t(`briefings.box.${filter === 'open' ? role : filter}Hint`)}
        />
      }
    />
  );
}
