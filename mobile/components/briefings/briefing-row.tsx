import { shownName, type Briefing } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useOtherDepartmentName } from '@/hooks/briefings/notifications';
import { useDateWords } from '@/hooks/ui/dates';
import { personName } from '@/lib/person-name';
import { Byline } from './byline';
import { openBriefing } from './open-briefing';

export function BriefingRow({ briefing }: { briefing: Briefing }): ReactElement {
  const { id, departmentId, studentName, nameTag, body, unread, priority } = briefing;
  const { t } = useTranslation();
  const department = useOtherDepartmentName(departmentId);
  const author = personName(t, briefing.authorName);
  const lastActive = useDateWords().ago(briefing.lastCommentAt ?? briefing.createdAt);
  return (
    <ListRow
      title={shownName({ name: studentName, nameTag })}
      unread={unread}
      onPress={() => openBriefing(id, departmentId)}
    >
      <Text numberOfLines={2}>{body.trim().split('\n', 1)[0]}</Text>
      <Byline parts={[department, author, lastActive]} isUrgent={priority === 'urgent'} />
    </ListRow>
  );
}
