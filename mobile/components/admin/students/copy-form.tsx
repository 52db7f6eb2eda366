import { writeStudentList, type Student } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassPageProps } from '@/components/admin/classes/class-page';
import { LoadingScreen, ScrollScreen, SubmitBar, Text } from '@/components/ui';
import { useClassStudents } from '@/hooks/admin/class-students';
import { useTicks } from '@/hooks/admin/ticks';
import { useCurrentWeek } from '@/hooks/records/week';
import { useLocale } from '@/hooks/session/language';
import { copyText } from '@/lib/clipboard';
import { leaveScreen } from '@/lib/navigation';
import { hasJustArrived } from './student-facts';
import { StudentTicks } from './student-ticks';

export function CopyForm({ linked }: ClassPageProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const thisWeek = useCurrentWeek();
  const { query, items: students } = useClassStudents(linked.id);
  const ticks = useTicks<Student>(
    ({ id }) => id,
    (one) => !one.archived && !hasJustArrived(one, thisWeek),
  );
  if (!students) return <LoadingScreen title={linked.name} query={query} />;
  const chosen = students.filter(ticks.isTicked);
  const count = chosen.length;

  async function copy(): Promise<void> {
    if (await copyText(writeStudentList(chosen, locale), t('admin.copy.done', { count })))
      leaveScreen();
  }

  return (
    <ScrollScreen
      title={t('admin.copy.title')}
      subtitle={linked.name}
      footer={
        <SubmitBar
          label={t('admin.copy.submit', { count })}
          disabled={count === 0}
          onPress={copy}
        />
      }
    >
      <Text tone="quiet">{t('admin.copy.hint')}</Text>
      <StudentTicks students={students} ticks={ticks} />
    </ScrollScreen>
  );
}
