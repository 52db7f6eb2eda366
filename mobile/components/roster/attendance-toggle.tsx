import type { ListedStudent } from '@/services/records/rosters';
import { NEXT_ATTENDANCE } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/account';
import { useMark, useRecords, type RosterHeading } from '@/hooks/records';
import { feelTap } from '@/lib/haptics';
import { ATTENDANCE_LOOK } from './attendance-look';

// In a browser, moving the focus from toggle to toggle would cost a sixth of each tap.
const TAKE_NO_FOCUS = Platform.select<object>({
  web: { onMouseDown: (event: Event) => event.preventDefault() },
});

interface AttendanceToggleProps {
  roster: RosterHeading & { canEdit: boolean };
  student: ListedStudent;
  /** The name that a screen reader says, which tells namesakes apart. */
  name: string;
}

export function AttendanceToggle({ roster, student, name }: AttendanceToggleProps): ReactElement {
  const { t } = useTranslation();
  const { records } = useAccount();
  const mark = useMark(roster, student);
  const attendance = useRecords(() => records.view(student.id, roster.weekKey).attendance);
  const { icon, tone, frame } = ATTENDANCE_LOOK[attendance];
  const state = t(`records.attendance.${attendance}`);

  function cycle(): void {
    feelTap();
    Keyboard.dismiss();
    // Read afresh: a quick second tap can come before the first has been drawn.
    const current = records.view(student.id, roster.weekKey).attendance;
    mark(NEXT_ATTENDANCE[current]);
  }

  return (
    <Pressable
      role="button"
      aria-label={t('records.toggleLabel', { name, state })}
      aria-live="polite"
      accessibilityHint={t('records.toggleHint', {
        state: t(`records.attendance.${NEXT_ATTENDANCE[attendance]}`),
      })}
      disabled={!roster.canEdit}
      onPress={cycle}
      {...TAKE_NO_FOCUS}
      className={`min-h-16 w-26 items-center justify-center rounded-card active:opacity-70 ${roster.canEdit ? frame : 'border border-solid border-transparent bg-card'}`}
    >
      <Icon as={icon} tone={tone} />
      <Text variant="label" tone={tone} numberOfLines={1} adjustsFontSizeToFit capped>
        {state}
      </Text>
    </Pressable>
  );
}
