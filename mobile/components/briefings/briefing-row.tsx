import type { Briefing } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useDateWords } from '@/hooks/dates';
import { Byline } from './byline';
import { openBriefing } from './open-briefing';

export function BriefingRow({ briefing }: { briefing: Briefing }): ReactElement {
  const { id, studentName, body, unread, priority, authorName } = briefing;
  const lastActive = useDateWords().ago(briefing.lastCommentAt ?? briefing.createdAt);
  return (
    <ListRow title={studentName} unread={unread} onPress={() => openBriefing(id)}>
      <Text numberOfLines={2}>{body.trim().split('\n', 1)[0]}</Text>
      <Byline text={`${authorName} · ${lastActive}`} isUrgent={priority === 'urgent'} />
    </ListRow>
  );
}
