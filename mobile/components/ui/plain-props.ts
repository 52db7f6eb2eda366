import type { ReactNode } from 'react';
import type { TextLook } from './text';

interface BoxProps {
  className?: string;
  style?: { width?: number; height?: number };
  children?: ReactNode;
}

export interface ViewProps extends BoxProps {
  testID?: string;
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
