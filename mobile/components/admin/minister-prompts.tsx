import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Section } from '@/components/ui';
import { useClasses, useDepartment } from '@/hooks/admin/department';
import { NewJoins } from './members/new-joins';

export function AdminRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow icon="wrench" title={t('admin.title')} detail={t('admin.summary')} href="/admin" />
  );
}

export function PasteRow(): ReactElement {
  const { t } = useTranslation();
  const words = { title: t('paste.open'), detail: t('paste.summary') };
  return <ListRow icon="clipboardList" {...words} href="/admin/add-students" />;
}

function SetupSteps(): ReactElement | null {
  const { t } = useTranslation();
  const needsPin = useDepartment().data?.pinUpdatedAt === null;
  const classes = useClasses().items?.filter(({ archived }) => !archived);
  const needsStudents = classes?.every(({ studentCount }) => studentCount === 0);
  const firstClass = classes?.[0];
  if (!needsStudents && !needsPin) return null;
  return (
    <Section title={t('admin.setup.title')}>
      {needsStudents && <PasteRow />}
      {classes?.length === 0 && (
        <ListRow
          icon="plus"
          title={t('admin.setup.addClass')}
          detail={t('admin.setup.addClassHint')}
          href="/admin/new-class"
        />
      )}
      {needsStudents && firstClass && (
        <ListRow
          icon="userPlus"
          title={t('admin.setup.addStudents', { name: firstClass.name })}
          href={`/admin/class/${firstClass.id}/add-students`}
        />
      )}
      {needsPin && (
        <ListRow
          icon="keyRound"
          title={t('admin.setup.issuePin')}
          detail={t('admin.setup.issuePinHint')}
          href="/admin/pin"
        />
      )}
    </Section>
  );
}

/** On a minister's Home: what is waiting to be done, and the way into Admin. */
export function MinisterPrompts(): ReactElement {
  const { t } = useTranslation();
  const { pendingCount: count = 0, openBriefingCount = 0 } = useDepartment().data ?? {};
  return (
    <>
      <Card>
        {count > 0 && (
          <ListRow
            icon="userCheck"
            title={t('members.list.waiting', { count })}
            unread
            href="/admin/members"
          />
        )}
        {openBriefingCount > 0 && (
          <ListRow
            icon="messagesSquare"
            title={t('briefings.box.openCount', { count: openBriefingCount })}
            href="/briefings?show=open"
          />
        )}
        <AdminRow />
      </Card>
      <NewJoins />
      <SetupSteps />
    </>
  );
}
