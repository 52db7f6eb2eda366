import { addWeeks, progress, type WeekKey } from '@ministry-records/core';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { NothingHere } from '@/components/ui/nothing-here';
import { ListRow } from '@/components/ui/list-row';
import { useMembership } from '@/hooks/account';
import { useDateWords } from '@/hooks/dates';
import { useTally } from '@/hooks/records';
import { useRoster } from '@/hooks/rosters';
import { useChurchDate } from '@/hooks/week';
import { openRoster } from '@/lib/navigation';

function openOverview(week: WeekKey): void {
  router.navigate({ pathname: '/department', params: { week } });
}

/** From Monday on, the Sunday that a teacher has in mind is already last week. */
function LastSunday({
  weekKey,
  classId,
}: {
  weekKey: WeekKey;
  classId: string | null;
}): ReactElement {
  const { t } = useTranslation();
  const { day } = useDateWords();
  const counts = useTally(useRoster(classId ?? undefined, weekKey).data);
  return (
    <Card>
      <ListRow
        icon={History}
        title={t('home.lastSunday', { date: day(weekKey) })}
        detail={counts && t('home.lastSundayDetail', progress(counts))}
        onPress={() => (classId ? openRoster(classId, weekKey) : openOverview(weekKey))}
      />
    </Card>
  );
}

export function RecordingLinks({ weekKey }: { weekKey: WeekKey }): ReactElement {
  const { t } = useTranslation();
  const { classId, role } = useMembership();
  const isSunday = useChurchDate() === weekKey;
  if (!classId && role === 'teacher') {
    return (
      <Card>
        <NothingHere icon={Users} title={t('home.noClass')} hint={t('home.noClassHint')}>
          <Button label={t('home.seeClasses')} onPress={() => openOverview(weekKey)} />
        </NothingHere>
      </Card>
    );
  }
  return (
    <>
      {classId && (
        <Button
          icon={PencilLine}
          label={t('home.continue')}
          onPress={() => openRoster(classId, weekKey)}
        />
      )}
      {!isSunday && <LastSunday weekKey={addWeeks(weekKey, -1)} classId={classId} />}
    </>
  );
}
