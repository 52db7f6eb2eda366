import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';
import { COLOR_TOKENS, FONTS, WIDE_SCREEN, type Colors } from './constants/theme';

const variables = (colors: Colors): Record<string, string> =>
  Object.fromEntries(Object.entries(colors).map(([name, value]) => [`--${name}`, value]));

// In pixels, so that larger text in a browser leaves the gaps alone, as it does on a phone.
const spacing = Object.fromEntries(
  Array.from({ length: 129 }, (_, halfSteps) => [halfSteps / 2, `${halfSteps * 2}px`]),
);

export default {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- it ships no module typings
  presets: [require('nativewind/preset')],

  theme: {
    spacing,
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(COLOR_TOKENS.light).map((name) => [name, `var(--${name})`]),
      ),
    },
    screens: { wide: `${WIDE_SCREEN}px` },
    borderRadius: { input: '12px', card: '16px', sheet: '28px', full: '9999px' },
    extend: {
      fontFamily: {
        regular: [FONTS.regular, 'system-ui', 'sans-serif'],
        strong: [FONTS.strong, 'system-ui', 'sans-serif'],
      },
      maxWidth: { column: '760px', form: '440px' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(COLOR_TOKENS.light),
        // React Native's defaults, for components/ui/plain.web.tsx.
        '.plain-view': {
          display: 'flex',
          flexDirection: 'column',
          flexShrink: '0',
          minWidth: '0',
          textAlign: 'left',
        },
        '.plain-row': { contain: 'content' },
        // In a large class, a row out of sight is neither laid out nor painted.
        '.plain-row:nth-child(n + 16)': {
          contentVisibility: 'auto',
          containIntrinsicSize: 'auto 92px',
        },
        '.plain-text': { overflowWrap: 'break-word' },
        '@media (prefers-color-scheme: dark)': { ':root': variables(COLOR_TOKENS.dark) },
      }),
    ),
  ],
} satisfies Config;
