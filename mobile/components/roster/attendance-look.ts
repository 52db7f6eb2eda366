import { attendanceRate, type Attendance, type Tally } from '@ministry-records/core';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/text';

export const ATTENDANCE_LOOK: Record<Attendance, { icon: IconName; tone: Tone; frame: string }> = {
  present: {
    icon: 'check',
    tone: 'present',
    frame: 'border border-solid border-present-soft bg-present-soft',
  },
  absent: {
    icon: 'x',
    tone: 'absent',
    frame: 'border border-solid border-absent-soft bg-absent-soft',
  },
  unrecorded: {
    icon: 'minus',
    tone: 'quiet',
    frame: 'border border-dashed border-outline bg-card',
  },
};

export function rateText(counts: Tally): string {
  const rate = attendanceRate(counts);
  return rate === null ? '–' : `${rate}%`;
}
