/** Every colour in the app, as [light, dark]. Tailwind makes a class of each, such as bg-card. */
const LIGHT_AND_DARK = {
  ground: ['#F3F4F6', '#0B0D12'],
  card: ['#FFFFFF', '#191C24'],
  well: ['#E5E7EB', '#2B303C'],
  line: ['#E5E7EB', '#2B303C'],
  outline: ['#868E9C', '#6F7889'],
  ink: ['#111827', '#F3F4F6'],
  quiet: ['#4B5563', '#AEB5C2'],
  action: ['#0052CC', '#8AB8FF'],
  'action-soft': ['#E6F0FF', '#17294A'],
  'on-action': ['#FFFFFF', '#0B0D12'],
  brand: ['#4338CA', '#B0B5FF'],
  'brand-soft': ['#EEF0FF', '#25264F'],
  'dawn-start': ['#4338CA', '#1E1B4B'],
  'dawn-middle': ['#6366F1', '#312E81'],
  'dawn-end': ['#8B5CF6', '#4C1D95'],
  'night-start': ['#0F0F0F', '#15171D'],
  'night-end': ['#252525', '#272A33'],
  gold: ['#C9A962', '#C9A962'],
  snow: ['#FFFFFF', '#FFFFFF'],
  mist: ['#D1D5DB', '#D1D5DB'],
  glass: ['#FFFFFF1F', '#FFFFFF1F'],
  present: ['#006431', '#7EE2A8'],
  'present-soft': ['#E6F7ED', '#11301F'],
  absent: ['#994500', '#FFBE82'],
  'absent-soft': ['#FFF3E6', '#3A2410'],
  recall: ['#6B5423', '#E3CB93'],
  'recall-soft': ['#FBF6E9', '#2C2617'],
  danger: ['#B91C1C', '#FFA3A3'],
  'danger-soft': ['#FEF2F2', '#3D1719'],
  banner: ['#374151', '#374151'],
  scrim: ['#00000099', '#000000B3'],
} as const;

export type ColorToken = keyof typeof LIGHT_AND_DARK;
export type Colors = Record<ColorToken, string>;

const column = (index: 0 | 1): Colors =>
  Object.fromEntries(
    Object.entries(LIGHT_AND_DARK).map(([name, pair]) => [name, pair[index]]),
  ) as Colors;

export const COLOR_TOKENS = { light: column(0), dark: column(1) };

export const FONTS = { regular: 'Pretendard-Regular', strong: 'Pretendard-SemiBold' };

/** From this width, last week's memo stands beside the field. */
export const WIDE_SCREEN = 700;

/** Milliseconds: `quick` under a finger, `calm` for a bar or a page. */
export const MOTION = { quick: 140, calm: 240 };
