import { NEXT_ATTENDANCE, shownName, type Locale } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useCycleMark } from '@/hooks/cycle-mark';
import { feelTap } from '@/lib/haptics';
import type { ListedStudent, ShownRoster } from '@/services/records/rosters';
import { ATTENDANCE_LOOK } from './attendance-look';
import { cappedSize } from './capped-size';
import { Pop } from './motion';

// In a browser, moving the focus from toggle to toggle would cost a sixth of each tap.
const TAKE_NO_FOCUS = Platform.select<object>({
  web: { onMouseDown: (event: Event) => event.preventDefault() },
});

/** Room for the longest of the three words. */
const WIDTHS: Record<Locale, number> = { en: 90, ko: 72 };

interface AttendanceToggleProps {
  roster: ShownRoster;
  student: ListedStudent;
}

export function AttendanceToggle({ roster, student }: AttendanceToggleProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [attendance, cycle] = useCycleMark(roster, student);
  const { icon, tone, frame } = ATTENDANCE_LOOK[attendance];
  const state = t(`records.attendance.${attendance}`);

  return (
    <Pop value={attendance}>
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
        {...TAKE_NO_FOCUS}
        style={{ width: cappedSize(WIDTHS[i18n.language as Locale]) }}
        className={`min-h-16 items-center justify-center rounded-card active:opacity-70 ${roster.canEdit ? frame : 'border border-solid border-transparent bg-card'}`}
      >
        <Icon as={icon} tone={tone} />
        <Text capped variant="label" tone={tone} numberOfLines={1}>
          {state}
        </Text>
      </Pressable>
    </Pop>
  );
}
