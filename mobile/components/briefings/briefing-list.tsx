import type { Briefing } from '@ministry-records/core';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NothingHere } from '@/components/ui/nothing-here';
import { PagedList } from '@/components/ui/paged-list';
import { useMembership } from '@/hooks/account';
import { useBriefings } from '@/hooks/briefings';
import { BriefingRow } from './briefing-row';

export function BriefingList({ status }: { status: Briefing['status'] }): ReactElement {
  const { t } = useTranslation();
  const { role } = useMembership();
  return (
    <PagedList
      {...useBriefings({ status })}
      keyOf={({ id }) => id}
      renderItem={(briefing) => <BriefingRow briefing={briefing} />}
      empty={
        <NothingHere
          icon={MessagesSquare}
          title={t('briefings.box.empty')}
          hint={t(`briefings.box.${status === 'closed' ? status : role}Hint`)}
        />
      }
    />
  );
}
