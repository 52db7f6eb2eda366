import type { ReactElement } from 'react';
import {
  PixelRatio,
  Platform,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

const VARIANTS = {
  display: 'font-strong text-3xl',
  title: 'font-strong text-2xl',
  heading: 'font-strong text-lg',
  strong: 'font-strong text-base',
  body: 'font-regular text-base',
  label: 'font-strong text-sm',
  small: 'font-regular text-sm',
};

const LARGEST_CAPPED_SCALE = 1.25;

// Browsers have no maxFontSizeMultiplier.
const CAPPED_ON_WEB: Record<keyof typeof VARIANTS, string> = {
  display: 'web:!text-[min(1.875rem,37px)] web:!leading-[1.2]',
  title: 'web:!text-[min(1.5rem,30px)] web:!leading-[1.33]',
  heading: 'web:!text-[min(1.125rem,22px)] web:!leading-[1.5]',
  strong: 'web:!text-[min(1rem,20px)] web:!leading-[1.5]',
  body: 'web:!text-[min(1rem,20px)] web:!leading-[1.5]',
  label: 'web:!text-[min(0.875rem,17px)] web:!leading-[1.43]',
  small: 'web:!text-[min(0.875rem,17px)] web:!leading-[1.43]',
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

export interface TextLook {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** For bars and controls that do not scroll: at 200% they would leave no room for the content. */
  capped?: boolean;
  className?: string;
}

export function textClasses(look: TextLook): string {
  const { variant = 'body', tone = 'ink', capped, className = '' } = look;
  return `${VARIANTS[variant]} ${TONES[tone]} ${capped ? CAPPED_ON_WEB[variant] : ''} ${className}`;
}

export function Text({
  variant,
  tone,
  capped,
  className,
  ...props
}: TextLook & NativeTextProps): ReactElement {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={capped ? LARGEST_CAPPED_SCALE : undefined}
      className={textClasses({ variant, tone, capped, className })}
      {...props}
    />
  );
}

/** A length that grows with the system's text size, as far as capped text does. On the web it is CSS. */
export function cappedSize(points: number): number {
  return Platform.OS === 'web'
    ? (`min(${points / 16}rem, ${points * LARGEST_CAPPED_SCALE}px)` as unknown as number)
    : points * Math.min(PixelRatio.getFontScale(), LARGEST_CAPPED_SCALE);
}

/** Small, quiet words beside the main ones. */
export function Caption(props: TextLook & NativeTextProps): ReactElement {
  return <Text variant="small" tone="quiet" {...props} />;
}
