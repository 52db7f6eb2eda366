import { addWeeks, byShownName, shownName } from '@ministry-records/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallButton, hasPhoneNumber } from '@/components/student/guardian-note';
import { ListRow, Section } from '@/components/ui';
import { useAwayStudents } from '@/hooks/records/records';
import { useCurrentWeek } from '@/hooks/records/week';
import { useWords } from '@/hooks/ui/dates';
import { openStudent } from '@/lib/navigation';
import type { ShownRoster } from '@/services/records/read/rosters';

const SHOWN_AT_FIRST = 5;

/** Her children who are away, or for a minister the department's. Today's marks count. */
export function NotSeenLately({ rosters = [] }: { rosters?: ShownRoster[] }): ReactElement | null {
  const { t } = useTranslation();
  const words = useWords();

  const [showsAll, setShowsAll] = useState(false);

  const away = [...useAwayStudents(rosters, addWeeks(useCurrentWeek(), 1))].sort((a, b) =>
    byShownName(a.student, b.student),
  );
  if (away.length === 0) return null;
  const shown = showsAll ? away : away.slice(0, SHOWN_AT_FIRST);
  return (
    <Section title={t('home.notSeen')}>
      {shown.map(({ roster, student, lastPresentWeek }) => {
        const name = shownName(student);
        const seen = words.away({ lastPresentWeek });
        return (
          <View key={student.id} testID="not-seen">
            <ListRow
              title={name}
              detail={rosters.length > 1 ? `${roster.className} · ${seen}` : seen}
              trailing={
                hasPhoneNumber(student.guardianNote) ? <View className="w-12" /> : undefined
              }
              onPress={() => openStudent(student.id, roster)}
            />
            {/* A button may not hold another, so this one lies over the room left for it. */}
            <View
              pointerEvents="box-none"
              className="absolute bottom-0 right-3 top-0 justify-center"
            >
              <CallButton name={name} note={student.guardianNote} />
            </View>
          </View>
        );
      })}
      {shown.length < away.length && (
        <ListRow title={t('common.showMore')} onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
}
