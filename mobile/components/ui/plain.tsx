import type { Attendance } from '@ministry-records/core';
import type { ComponentType, ReactElement } from 'react';
import { Pressable as NativePressable, View as NativeView } from 'react-native';
import { ATTENDANCE_LOOK } from '@/components/roster/attendance-look';
import { Icon } from './icon';
import type { PressableProps, TextProps, ViewProps } from './plain-props';
import { Text as StyledText } from './text';

// The parts that a roster draws by the hundred. They are the usual ones here, with only the props
// that the web twin's bare elements take.
export const View = NativeView as ComponentType<ViewProps>;
export const Pressable: ComponentType<PressableProps> = NativePressable;
export const Text: ComponentType<TextProps> = StyledText;

export function MarkIcon({ attendance }: { attendance: Attendance }): ReactElement {
  const { icon, tone } = ATTENDANCE_LOOK[attendance];
  return <Icon as={icon} tone={tone} />;
}
