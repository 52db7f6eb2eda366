import type { ListedStudent, ShownRoster } from '@/services/records/rosters';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AttendanceToggle } from '@/components/roster/attendance-toggle';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useDateWords } from '@/hooks/dates';
import { useRecords } from '@/hooks/records';
import { useCurrentWeek } from '@/hooks/week';
import { LastWeekMemo } from './last-week-memo';
import { MemoField } from './memo-field';
import { ReplacedMemoCard } from './replaced-memo-card';

interface WeekTabProps {
  roster: ShownRoster;
  student: ListedStudent;
  /** The keyboard is up on a small screen: show only last week's memo and the field. */
  isCramped: boolean;
  onFocusChange: (focused: boolean) => void;
}

export function WeekTab(props: WeekTabProps): ReactElement {
  const { roster, student, isCramped } = props;
  const { t } = useTranslation();
  const date = useDateWords().day(roster.weekKey);
  const { memo, replacedMemos } = useRecords((records) => records.view(student.id, roster.weekKey));
  const isCurrent = roster.weekKey === useCurrentWeek();
  const label = isCurrent ? t('records.student.memo') : t('records.student.memoOf', { date });
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={isCramped ? 'flex-1 gap-0 p-0' : 'grow gap-3 p-4'}
    >
      {!isCramped && (
        <Card className="gap-1 py-3 pl-4 pr-3">
          <View className="flex-row items-center gap-2">
            <Text variant="heading" className="flex-1">
              {t('records.week.sunday', { date })}
            </Text>
            <AttendanceToggle roster={roster} student={student} name={student.name} />
          </View>
          {student.guardianNote ? (
            <Text variant="small" tone="quiet">
              {t('records.student.guardianNote', { note: student.guardianNote })}
            </Text>
          ) : null}
        </Card>
      )}
      <Card
        className={`grow wide:flex-row ${isCramped ? 'shrink gap-2 px-3 py-2' : 'shrink-0 gap-3 p-4'}`}
      >
        <LastWeekMemo
          roster={roster}
          student={student}
          className={isCramped ? 'max-h-[38%]' : 'max-h-44'}
        />
        {roster.canEdit ? (
          <MemoField {...props} label={label} />
        ) : (
          <View className="gap-1.5 wide:flex-1">
            <Text variant="strong">{label}</Text>
            <Text selectable tone={memo ? 'ink' : 'quiet'}>
              {memo || t('records.student.noMemo')}
            </Text>
            <Notice icon={Lock} text={t('records.roster.readOnly')} />
          </View>
        )}
      </Card>
      {!isCramped && (
        <>
          {replacedMemos.map((replaced) => (
            <ReplacedMemoCard key={replaced.id} replaced={replaced} canEdit={roster.canEdit} />
          ))}
          <Button
            variant="outline"
            icon={Send}
            label={t('records.student.sendBriefing')}
            onPress={() =>
              router.navigate({
                pathname: '/briefing/new',
                params: { studentId: student.id, classId: roster.classId, week: roster.weekKey },
              })
            }
          />
        </>
      )}
    </ScrollView>
  );
}
