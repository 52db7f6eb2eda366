import { hasText, type DepartmentClass } from '@ministry-records/core';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { LoadState } from '@/components/ui/load-state';
import { useClasses } from '@/hooks/admin/department';

export function ClassSections(): ReactElement {
  const { t } = useTranslation();
  const { items: classes, query } = useClasses();
  if (!classes) return <LoadState query={query} />;

  const row = ({ id, name, archived, studentCount }: DepartmentClass): ReactElement => (
    <ListRow
      key={id}
      title={hasText(name) ? name : t('admin.students.noName')}
      detail={archived ? undefined : t('admin.classes.students', { count: studentCount })}
      href={`/admin/class/${id}`}
    />
  );
  const archivedRows = classes.filter(({ archived }) => archived).map(row);
  return (
    <>
      <Section title={t('admin.students.title')}>
        <ListRow
          icon={UserPlus}
          title={t('paste.open')}
          detail={t('paste.summary')}
          href="/admin/add-students"
        />
        <ListRow icon={Search} title={t('admin.find.title')} href="/find-student" />
      </Section>
      <Section title={t('admin.classes.title')}>
        <ListRow icon={Plus} title={t('admin.classes.add')} href="/admin/new-class" />
        {classes.filter(({ archived }) => !archived).map(row)}
      </Section>
      {archivedRows.length > 0 && (
        <Section title={t('admin.classes.archivedTitle')}>{archivedRows}</Section>
      )}
    </>
  );
}
