import type { TextStyle } from 'react-native';

export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;
export type Space = keyof typeof spacing;

export const radii = {
  tag: 4,
  thumb: 8,
  control: 12,
  card: 16,
  sheet: 24,
  round: 999,
} as const;

/** The smallest side of anything that can be tapped. */
export const touchSize = 44;

export const durations = {
  change: 250,
  entrance: 500,
  doubleTap: 350,
} as const;

export const typeScale = {
  figure: {
    fontSize: 44,
    lineHeight: 52,
    fontWeight: '800',
    letterSpacing: -1,
  },
  display: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '800',
    letterSpacing: -0.6,
  },
  hero: {
    fontSize: 24,
    lineHeight: 30,
    fontWeight: '800',
    letterSpacing: -0.5,
  },
  section: {
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    letterSpacing: -0.3,
  },
  heading: {
    fontSize: 18,
    lineHeight: 24,
    fontWeight: '700',
    letterSpacing: -0.2,
  },
  title: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  lead: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  body: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typeScale;
