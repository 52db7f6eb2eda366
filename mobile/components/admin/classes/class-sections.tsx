import { hasText, type DepartmentClass } from '@ministry-records/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { LoadState } from '@/components/ui/load-state';
import { useClasses } from '@/hooks/admin/classes';

export function ClassSections(): ReactElement {
  const { t } = useTranslation();
  const classes = useClasses();
  if (!classes.data) return <LoadState query={classes} />;

  const row = ({ id, name, archived, studentCount }: DepartmentClass): ReactElement => (
    <ListRow
      key={id}
      title={hasText(name) ? name : t('admin.students.noName')}
      detail={archived ? undefined : t('admin.classes.students', { count: studentCount })}
      onPress={() => router.navigate(`/admin/class/${id}`)}
    />
  );
  const archivedRows = classes.data.filter(({ archived }) => archived).map(row);
  return (
    <>
      <Section title={t('admin.students.title')}>
        <ListRow
          icon={UserPlus}
          title={t('paste.open')}
          detail={t('paste.summary')}
          onPress={() => router.navigate('/admin/add-students')}
        />
        <ListRow
          icon={Search}
          title={t('admin.find.title')}
          onPress={() => router.navigate('/find-student')}
        />
      </Section>
      <Section title={t('admin.classes.title')}>
        <ListRow
          icon={Plus}
          title={t('admin.classes.add')}
          onPress={() => router.navigate('/admin/new-class')}
        />
        {classes.data.filter(({ archived }) => !archived).map(row)}
      </Section>
      {archivedRows.length > 0 && (
        <Section title={t('admin.classes.archivedTitle')}>{archivedRows}</Section>
      )}
    </>
  );
}
