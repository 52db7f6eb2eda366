import { shownName, type Briefing } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { ListRow, Text, type IconName } from '@/components/ui';
import { useOtherDepartmentName } from '@/hooks/briefings/briefings';
import { useWords } from '@/hooks/ui/dates';
import { openBriefing } from '@/lib/navigation';
import { personName } from '@/lib/person-name';
import { Byline } from './byline';

interface BriefingRowProps {
  briefing: Briefing;
  /** In place of the child's name, and of the briefing's own text. */
  title?: string;
  text?: string | null;
  icon?: IconName;
}

export function BriefingRow({ briefing, title, text, icon }: BriefingRowProps): ReactElement {
  const { id, departmentId, studentName, nameTag, className, body, unread, priority } = briefing;
  const { t, ago } = useWords();
  const department = useOtherDepartmentName(departmentId);
  const author = text ? undefined : personName(t, briefing.authorName);
  const lastActive = ago(briefing.lastCommentAt ?? briefing.createdAt);
  return (
    <ListRow
      icon={icon}
      title={title ?? shownName({ name: studentName, nameTag })}
      unread={unread}
      onPress={() => openBriefing(id)}
    >
      {/* The first line alone is often only a greeting. */}
      <Text numberOfLines={2}>{(text ?? body).trim().replace(/\s+/g, ' ')}</Text>
      <Byline
        parts={[department, className, author, lastActive]}
        isUrgent={priority === 'urgent'}
      />
    </ListRow>
  );
}
