import type { Attendance } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { ATTENDANCE_LOOK } from '@/components/roster/attendance-look';
import type { PressableProps, TextProps, ViewProps } from './plain';
import { quickTap } from './quick-tap';
import { textClasses } from './text';

// react-native-web spends a dozen hooks on each view, and a row has a dozen views.
// The classes `plain-view` and `plain-text` are in tailwind.config.ts.

export function View({ className = '', style, testID, children }: ViewProps): ReactElement {
  return (
    <div className={`plain-view ${className}`} style={style} data-testid={testID}>
      {children}
    </div>
  );
}

export function Pressable(props: PressableProps): ReactElement {
  const { onPress, accessibilityHint, className, ...button } = props;
  return (
    <button
      {...button}
      type="button"
      aria-description={accessibilityHint}
      className={`plain-view ${className}`}
      {...quickTap(onPress)}
    />
  );
}

const CLAMPS = ['', 'truncate', 'line-clamp-2'];

export function Text({ numberOfLines = 0, children, ...look }: TextProps): ReactElement {
  return (
    <span dir="auto" className={`plain-text ${CLAMPS[numberOfLines]} ${textClasses(look)}`}>
      {children}
    </span>
  );
}

const STROKES: Record<Attendance, string> = {
  present: 'M4 12l5 5L20 6',
  absent: 'M6 6l12 12M18 6L6 18',
  unrecorded: 'M5 12h14',
};

export function MarkIcon({ attendance }: { attendance: Attendance }): ReactElement {
  const className = textClasses({ tone: ATTENDANCE_LOOK[attendance].tone });
  return (
    <svg aria-hidden width={22} height={22} viewBox="0 0 24 24" className={className}>
      <path
        d={STROKES[attendance]}
        fill="none"
        stroke="currentColor"
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
