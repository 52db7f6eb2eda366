import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const VARIANTS = {
  display: 'font-strong text-3xl',
  title: 'font-strong text-2xl',
  heading: 'font-strong text-lg',
  strong: 'font-strong text-base',
  body: 'font-regular text-base',
  label: 'font-strong text-sm',
  small: 'font-regular text-sm',
};

// Spelled out, because Tailwind finds classes by reading the source.
const TONES = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  action: 'text-action',
  'on-action': 'text-on-action',
  brand: 'text-brand',
  present: 'text-present',
  absent: 'text-absent',
  recall: 'text-recall',
  danger: 'text-danger',
  gold: 'text-gold',
  snow: 'text-snow',
  mist: 'text-mist',
};

export type Tone = keyof typeof TONES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  className = '',
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}
