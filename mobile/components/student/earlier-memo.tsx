import { addWeeks } from '@ministry-records/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Caption, Text, TextButton } from '@/components/ui';
import { toastDiskFailure, useRecord, useRecords } from '@/hooks/records/records';
import { useAccount } from '@/hooks/session/account';
import { useWords } from '@/hooks/ui/dates';
import { writerNames } from '@/lib/person-name';
import type { ShownRoster } from '@/services/records/read/rosters';
import { MemoSession } from '@/services/records/write/memo-session';
import type { RecordTarget } from '@/services/records/write/record-write';
import { OtherTexts } from './other-texts';

/** As many whole lines as the keyboard leaves room for. Hiding the keyboard shows the rest. */
function FirstLines({ text, lines }: { text: string; lines: number }): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(0);
  const [whole, setWhole] = useState(0);
  return (
    <View className="overflow-hidden">
      <Text
        capped
        numberOfLines={lines}
        onLayout={({ nativeEvent }) => setShown(nativeEvent.layout.height)}
      >
        {text}
      </Text>
      <View aria-hidden pointerEvents="none" className="absolute inset-x-0 opacity-0 web:invisible">
        <Text capped onLayout={({ nativeEvent }) => setWhole(nativeEvent.layout.height)}>
          {text}
        </Text>
      </View>
      {whole > shown + 1 && (
        <TextButton
          capped

          label={t('common.showMore')}
          onPress={Keyboard.dismiss}
          className="-my-2 self-end"
        />
      )}
    </View>
  );
}

interface EarlierMemoProps {
  roster: ShownRoster;
  target: RecordTarget;
  /** Set while the keyboard leaves room for only so many lines. */
  lines: number | undefined;
}

/** What stands above the field: how last week went, the latest memo, and the texts beside those. */
export const EarlierMemo = memo(function EarlierMemo(props: EarlierMemoProps): ReactElement {
  const { roster, target, lines } = props;
  const { t, dated } = useWords();
  const { editor } = useAccount();
  const { studentId, weekKey } = target;
  const lastWeek = useRecord(studentId, addWeeks(weekKey, -1));
  const carried = useRecords((records) => records.carriedMemo(studentId, weekKey));
  const isFromLastWeek = carried?.weekKey === lastWeek.weekKey;
  const isKnown =
    (roster.derivedFrom ?? lastWeek.weekKey) === lastWeek.weekKey ||
    lastWeek.attendance !== 'unrecorded';
  const when = dated(lastWeek.weekKey, weekKey);
  const mark = t(`records.attendance.${lastWeek.attendance}`);
  const withOtherTexts = [...new Set([lastWeek, carried ?? lastWeek])]
    .filter(({ replacedMemos }) => !lines && replacedMemos.length > 0)
    .map((record) => ({ ...target, weekKey: record.weekKey }));

  return (
    <View className="gap-2 wide:flex-1">
      {!isFromLastWeek && !(lines && carried) && (
        <Caption capped testID="no-memo-last-week">
          {isKnown
            ? t('student.noLastMemo', { when, mark })
            : t('student.lastWeekUnknown', { when })}
        </Caption>
      )}
      {carried && (
        <View testID="last-week" className="gap-0.5 rounded-input bg-recall-soft px-3 py-2">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text capped variant="label" tone="recall" className="max-w-full">
              {isFromLastWeek ? `${when} · ${mark}` : dated(carried.weekKey, weekKey)}
            </Text>
            {!lines && (
              <Caption capped tone="recall" className="max-w-full">
                {writerNames(t, carried)}
              </Caption>
            )}
          </View>
          {lines ? (
            <FirstLines text={carried.memo.trim()} lines={lines} />
          ) : (
            <Text selectable>{carried.memo.trim()}</Text>
          )}
        </View>
      )}
      {withOtherTexts.map((earlier) => (
        <OtherTexts
          key={earlier.weekKey}
          target={earlier}
          date={dated(earlier.weekKey, weekKey)}
          onAdd={
            roster.canEdit ? new MemoSession(editor, earlier, toastDiskFailure).append : undefined
          }
        />
      ))}
    </View>
  );
});
