import type { Attendance } from '@ministry-records/core';
import type { ComponentType, ReactElement } from 'react';
import { Pressable as NativePressable, View as NativeView } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text as StyledText } from '@/components/ui/text';
import { ATTENDANCE_LOOK } from './attendance-look';
import type { PressableProps, TextProps, ViewProps } from './plain-props';

// The parts that a roster draws by the hundred. They are the usual ones here, with only the props
// that the web twin's bare elements take.
export const View = NativeView as ComponentType<ViewProps>;
export const Pressable: ComponentType<PressableProps> = NativePressable;
export const Text: ComponentType<TextProps> = StyledText;

export function MarkIcon({ attendance }: { attendance: Attendance }): ReactElement {
  const { icon, tone } = ATTENDANCE_LOOK[attendance];
  return <Icon as={icon} tone={tone} />;
}
