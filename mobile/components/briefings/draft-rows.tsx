import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Section } from '@/components/ui';
import { useBriefingDrafts } from '@/hooks/briefings/message-drafts';
import { openBriefing } from '@/lib/navigation';
import { chooseDepartment } from '@/stores/preferences';
import { Byline } from './byline';

/** Briefings and comments that wait on this phone for a tap on Send. */
export function DraftRows(): ReactElement | null {
  const { t } = useTranslation();

  const drafts = useBriefingDrafts();
  if (drafts.length === 0) return null;
  return (
    <Section title={t('briefings.drafts.title')}>
      {drafts.map(({ subjectId, kind, studentName, body, priority, departmentId }) => (
        <ListRow
          key={subjectId}
          icon="pencilLine"
          tone="danger"
          title={studentName}
          detail={body.trim()}
          onPress={() => {
            if (kind === 'comment') return openBriefing(subjectId);
            chooseDepartment(departmentId);
            router.navigate({ pathname: '/briefing/new', params: { studentId: subjectId } });
          }}
        >
          <Byline
            parts={[
              t(kind === 'comment' ? 'briefings.thread.comment' : 'briefings.thread.title'),
              t('briefings.drafts.unsent'),
            ]}
            isUrgent={priority === 'urgent'}
          />
        </ListRow>
      ))}
    </Section>
  );
}
