import type { ReactNode } from 'react';

export const SLIDE_START = { distance: 32, opacity: 0.4 };

export const POP_START_SCALE = 0.92;

export interface SlideProps {
  /** A later page slides in from the right, and an earlier one from the left. */
  page: string;
  children: ReactNode;
}

export interface PopProps {
  /** The children spring up when this changes. */
  value: string;
  children: ReactNode;
}
