import { NEXT_ATTENDANCE, shownName, type Locale } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { cappedSize, Pop } from '@/components/ui';
import { MarkIcon, Pressable, Text } from '@/components/ui/plain';
import { useCycleMark } from '@/hooks/records/cycle-mark';
import type { Words } from '@/hooks/ui/dates';
import { feelTap } from '@/lib/haptics';
import type { ShownRoster, StudentOnRoster } from '@/services/records/read/rosters';
import { ATTENDANCE_LOOK } from './attendance-look';

/** Room for the longest of the three words. */
const WIDTHS: Record<Locale, number> = { en: 98, ko: 72 };

interface AttendanceToggleProps {
  roster: ShownRoster;
  student: StudentOnRoster;
  words: Words;
}

export function AttendanceToggle({ roster, student, words }: AttendanceToggleProps): ReactElement {
  const { t, locale } = words;
  const { attendance, stored, cycle } = useCycleMark(roster, student);
  const { tone, frame } = ATTENDANCE_LOOK[attendance];
  const state = t(`records.attendance.${attendance}`);

  return (
    <Pop value={stored}>
      <Pressable
        role="button"
        aria-label={t('records.toggleLabel', { name: shownName(student), state })}
        aria-live="polite"
        accessibilityHint={t('records.toggleHint', {
          state: t(`records.attendance.${NEXT_ATTENDANCE[attendance]}`),
        })}
        disabled={!roster.canEdit}
        onPress={() => {
          feelTap();
          Keyboard.dismiss();
          cycle();
        }}
        style={{ width: cappedSize(WIDTHS[locale]) }}
        className={`h-16 items-center justify-center rounded-card active:opacity-70 web:[contain:strict] ${roster.canEdit ? frame : 'border border-solid border-transparent bg-card'}`}
      >
        <MarkIcon attendance={attendance} />
        <Text capped variant="label" tone={tone} numberOfLines={1}>
          {state}
        </Text>
      </Pressable>
    </Pop>
  );
}
