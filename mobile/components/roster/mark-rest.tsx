import type { Attendance, Roster, RosterStudent } from '@ministry-records/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/account';
import { markStudent, thisWeekOf } from '@/hooks/records';
import { feelTap } from '@/lib/haptics';
import { FixedHeight } from './fixed-height';

interface MarkRestProps {
  roster: Roster;
  anyUnrecorded: boolean;
}

export const MarkRest = memo(function MarkRest({
  roster,
  anyUnrecorded,
}: MarkRestProps): ReactElement {
  const { t } = useTranslation();
  const { records } = useAccount();
  const [markedIds, setMarkedIds] = useState<string[]>([]);

  function change(students: RosterStudent[], from: Attendance, to: Attendance): string[] {
    feelTap();
    const changed = students.filter(
      (student) => thisWeekOf(records, roster, student).attendance === from,
    );
    for (const student of changed) void markStudent(records, roster, student, to);
    return changed.map(({ id }) => id);
  }

  function undo(): void {
    change(
      roster.students.filter(({ id }) => markedIds.includes(id)),
      'present',
      'unrecorded',
    );
    setMarkedIds([]);
  }

  const button = (
    <Button
      variant="outline"
      label={t('records.roster.markRest')}
      disabled={!anyUnrecorded}
      onPress={() => setMarkedIds(change(roster.students, 'unrecorded', 'present'))}
    />
  );
  if (anyUnrecorded || markedIds.length === 0) return button;
  // Undo sits to one side, so that a double tap on the button does not take itself back.
  return (
    <FixedHeight largest={button}>
      <View className="flex-row items-center">
        <Text variant="small" aria-live="polite" className="flex-1">
          {t('records.roster.markedRest', { number: markedIds.length })}
        </Text>
        <Button variant="plain" label={t('records.roster.undo')} onPress={undo} />
      </View>
    </FixedHeight>
  );
});
