import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { NothingHere } from '@/components/ui/nothing-here';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { useDateWords } from '@/hooks/dates';
import type { StudentInWeek } from '@/hooks/students';
import { useCurrentWeek } from '@/hooks/week';
import { StudentPager } from './student-pager';
import { TimelineTab } from './timeline-tab';
import { WeekTab } from './week-tab';

/** The height that the tabs, the toggle, both memos and the pager need together. */
const ROOMY_HEIGHT = 640;

export function StudentPage({ student, roster, rosterStudent }: StudentInWeek): ReactElement {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const { fontScale } = useWindowDimensions();
  const [tab, setTab] = useState<'week' | 'cumulative'>(rosterStudent ? 'week' : 'cumulative');
  const [isTyping, setTyping] = useState(false);
  const [isShort, setShort] = useState(false);
  const isCramped = isTyping && isShort;
  const isCurrent = roster.weekKey === useCurrentWeek();
  const born = student.birthYear && t('records.student.born', { year: student.birthYear });

  return (
    <Screen
      title={student.name}
      subtitle={[born, roster.className].filter(Boolean).join(' · ')}
      action={
        isTyping && (
          <Button variant="plain" label={t('records.student.done')} onPress={Keyboard.dismiss} />
        )
      }
    >
      <View
        className="flex-1"
        onLayout={({ nativeEvent }) =>
          setShort(nativeEvent.layout.height < ROOMY_HEIGHT * fontScale)
        }
      >
        {!isCramped && (
          <View className="px-4 pt-3">
            <Segments
              value={tab}
              onChange={setTab}
              options={[
                {
                  value: 'week',
                  label: isCurrent ? t('records.student.thisWeekTab') : day(roster.weekKey),
                },
                { value: 'cumulative', label: t('records.student.cumulativeTab') },
              ]}
            />
          </View>
        )}
        <View key={`${student.id} ${roster.weekKey}`} className="flex-1">
          {tab === 'cumulative' ? (
            <TimelineTab studentId={student.id} />
          ) : rosterStudent ? (
            <WeekTab
              roster={roster}
              student={rosterStudent}
              isCramped={isCramped}
              onFocusChange={setTyping}
            />
          ) : (
            <NothingHere icon={CalendarOff} title={t('errors.not_on_roster')} />
          )}
        </View>
        {rosterStudent && !isCramped && <StudentPager roster={roster} studentId={student.id} />}
      </View>
    </Screen>
  );
}
