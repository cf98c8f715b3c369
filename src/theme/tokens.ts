const DAY_COLORS = {
  page: '#F5F7FB',
  card: '#FFFFFF',
  field: '#EDF1F7',
  hairline: '#DCE3EF',
  /** Around round controls, which at night must stand out from a dark map. */
  rim: '#DCE3EF',
  outline: '#8592A8',
  scrim: 'rgba(14, 21, 36, 0.5)',
  text: '#172033',
  quiet: '#566175',
  accent: '#2F59D6',
  accentFill: '#2F59D6',
  accentRing: '#3F6FF3',
  accentSoft: '#8FA9F8',
  accentTint: '#E9EFFF',
  rising: '#087A55',
  risingTint: '#DDF5EB',
  falling: '#C2322C',
  fallingTint: '#FCEAEA',
  dangerFill: '#C2322C',
  warning: '#8A560F',
  warningTint: '#FBEFD9',
  /** Text and icons on the accent, danger and navy fills. */
  onFill: '#FFFFFF',
  navy: '#172033',
  navyControl: '#2E3B57',
  navyQuiet: '#C7D6FE',
  navyGood: '#4ADEA5',
  navyWarning: '#FFC46B',
  trail: '#0FA968',
  route: '#D92D20',
};

export type ColorName = keyof typeof DAY_COLORS;

const NIGHT_COLORS: Record<ColorName, string> = {
  ...DAY_COLORS,
  page: '#0E1524',
  card: '#172033',
  field: '#232F47',
  hairline: '#2E3B57',
  rim: '#4B5B80',
  outline: '#66769A',
  scrim: 'rgba(0, 0, 0, 0.6)',
  text: '#FFFFFF',
  quiet: '#A9B8DA',
  accent: '#8FA9F8',
  accentSoft: '#4A67B8',
  accentTint: '#232F47',
  rising: '#4ADEA5',
  risingTint: '#14392F',
  falling: '#FF9089',
  fallingTint: '#44232A',
  warning: '#FFC46B',
  warningTint: '#3D2F17',
  navy: '#232F47',
  navyControl: '#172033',
  trail: '#2FD98F',
  route: '#FF5F52',
};

export const METRICS = {
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 },
  radius: { control: 8, card: 12, sheet: 16, hero: 24, round: 999 },
  size: { badge: 36, target: 48, button: 52, row: 56, mainControl: 88 },
  fontSize: { title: 22, heading: 18, body: 16, label: 14, caption: 12 },
  fontFamily: { regular: 'Inter_400Regular', medium: 'Inter_500Medium' },
  motionMs: 180,
} as const;

export type Scheme = 'day' | 'night';

export type Theme = typeof METRICS & { scheme: Scheme; colors: Record<ColorName, string> };

export const THEMES: Record<Scheme, Theme> = {
  day: { ...METRICS, scheme: 'day', colors: DAY_COLORS },
  night: { ...METRICS, scheme: 'night', colors: NIGHT_COLORS },
};
