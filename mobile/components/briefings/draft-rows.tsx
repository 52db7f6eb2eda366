import { router } from 'expo-router';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useBriefingDrafts } from '@/hooks/records/outbox';
import { useMembership } from '@/hooks/session/account';
import { Byline } from './byline';
import { openBriefing } from './open-briefing';

/** Briefings and comments that wait on this phone for a tap on Send. */
export function DraftRows(): ReactElement {
  const { t } = useTranslation();
  const { departmentId } = useMembership();
  const drafts = useBriefingDrafts();
  return (
    <Section title={t('briefings.drafts.title')}>
      {drafts.map(({ subjectId, kind, studentName, body, priority, unconfirmedId }) => (
        <ListRow
          key={subjectId}
          icon={PencilLine}
          title={studentName}
          detail={body.trim()}
          onPress={() =>
            kind === 'comment'
              ? openBriefing(subjectId, departmentId)
              : router.navigate({ pathname: '/briefing/new', params: { studentId: subjectId } })
          }
        >
          <Byline
            parts={[
              t(kind === 'comment' ? 'briefings.thread.comment' : 'briefings.thread.title'),
              t(unconfirmedId ? 'briefings.drafts.unconfirmed' : 'briefings.drafts.unsent'),
            ]}
            isUrgent={priority === 'urgent'}
          />
        </ListRow>
      ))}
    </Section>
  );
}
