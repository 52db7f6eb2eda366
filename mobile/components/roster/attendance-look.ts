import { attendanceRate, type Attendance, type Tally } from '@ministry-records/core';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { Tone } from '@/components/ui/text';

export const ATTENDANCE_LOOK: Record<Attendance, { icon: LucideIcon; tone: Tone; frame: string }> =
  {
    present: {
      icon: Check,
      tone: 'present',
      frame: 'border border-solid border-present-soft bg-present-soft',
    },
    absent: {
      icon: X,
      tone: 'absent',
      frame: 'border border-solid border-absent-soft bg-absent-soft',
    },
    unrecorded: {
      icon: Minus,
      tone: 'quiet',
      frame: 'border border-dashed border-outline bg-card',
    },
  };

export function rateText(counts: Tally): string {
  const rate = attendanceRate(counts);
  return rate === null ? '–' : `${rate}%`;
}
