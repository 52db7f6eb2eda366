import { addWeeks } from '@ministry-records/core';
import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useCarriedMemo, useRecord, useRecords } from '@/hooks/records/records';
import { useWeekWords } from '@/hooks/ui/dates';
import { personName } from '@/lib/person-name';
import type { ShownRoster } from '@/services/records/read/rosters';
import { ReplacedMemoCard } from './replaced-memo-card';

interface EarlierMemoProps {
  roster: ShownRoster;
  studentId: string;
  isCramped: boolean;
}

/** What stands above the field: how last week went, the latest memo, and any displaced texts. */
export const EarlierMemo = memo(function EarlierMemo({
  roster,
  studentId,
  isCramped,
}: EarlierMemoProps): ReactElement {
  const { t, dated } = useWeekWords();
  const { weekKey } = roster;
  const lastWeek = useRecord(studentId, addWeeks(weekKey, -1));
  const carried = useCarriedMemo(studentId, weekKey);
  const replacedNow = useRecords((records) => records.view(studentId, weekKey).replacedMemos);
  const isFromLastWeek = carried?.weekKey === lastWeek.weekKey;
  const isKnown =
    (roster.derivedFrom ?? lastWeek.weekKey) === lastWeek.weekKey ||
    lastWeek.attendance !== 'unrecorded';
  const when = dated(lastWeek.weekKey, weekKey);
  const mark = t(`records.attendance.${lastWeek.attendance}`);
  const collisions = [
    { weekKey, replacedMemos: replacedNow },
    lastWeek,
    ...(carried && !isFromLastWeek ? [carried] : []),
  ].flatMap((record) => record.replacedMemos.map((replaced) => ({ ...record, replaced })));

  return (
    <View className={`gap-2 wide:max-h-[720px] wide:flex-1 ${isCramped ? 'max-h-[38%]' : ''}`}>
      {!isFromLastWeek && !(isCramped && carried) && (
        <Text capped testID="no-memo-last-week" variant="small" tone="quiet">
          {isKnown
            ? t('student.noLastMemo', { when, mark })
            : t('student.lastWeekUnknown', { when })}
        </Text>
      )}
      {carried && (
        <View
          testID="last-week"
          className={`shrink overflow-hidden rounded-input bg-recall-soft wide:max-h-[720px] ${collisions.length > 0 ? 'max-h-24' : 'max-h-44'}`}
        >
          <ScrollView
            nestedScrollEnabled
            tabIndex={0}
            keyboardShouldPersistTaps="always"
            contentContainerClassName="gap-0.5 px-3 py-2.5"
          >
            <View className="flex-row flex-wrap justify-between gap-x-2">
              <Text capped variant="label" tone="recall" className="max-w-full">
                {isFromLastWeek ? `${when} · ${mark}` : dated(carried.weekKey, weekKey)}
              </Text>
              <Text capped variant="small" tone="recall" className="max-w-full">
                {personName(t, carried.memoAuthorName)}
              </Text>
            </View>
            <Text selectable>{carried.memo.trim()}</Text>
          </ScrollView>
        </View>
      )}
      {!isCramped &&
        collisions.map((collision) => (
          <ReplacedMemoCard
            key={collision.replaced.id}
            replaced={collision.replaced}
            weekKey={collision.weekKey}
            canEdit={roster.canEdit}
          />
        ))}
    </View>
  );
});
