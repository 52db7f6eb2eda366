import type { Attendance } from '@ministry-records/core';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { Pressable as NativePressable, View as NativeView } from 'react-native';
import { ATTENDANCE_LOOK } from '@/components/roster/attendance-look';
import { Icon } from './icon';
import { Text as StyledText, type TextLook } from './text';

interface BoxProps {
  className?: string;
  style?: { width?: number; height?: number };
  children?: ReactNode;
}

export interface ViewProps extends BoxProps {
  testID?: string;
  'aria-hidden'?: boolean;
}

export interface PressableProps extends BoxProps {
  role: 'button' | 'link';
  onPress: () => void;
  disabled?: boolean;
  'aria-label'?: string;
  'aria-live'?: 'polite';
  'aria-expanded'?: boolean;
  accessibilityHint?: string;
}

export interface TextProps extends TextLook {
  numberOfLines?: 0 | 1 | 2;
  children?: ReactNode;
}

// The parts that a roster draws by the hundred. They are the usual ones here, with only the props
// that the web twin's bare elements take.
export const View = NativeView as ComponentType<ViewProps>;
export const Pressable: ComponentType<PressableProps> = NativePressable;
export const Text: ComponentType<TextProps> = StyledText;

export function MarkIcon({ attendance }: { attendance: Attendance }): ReactElement {
  const { icon, tone } = ATTENDANCE_LOOK[attendance];
  return <Icon as={icon} tone={tone} />;
}
