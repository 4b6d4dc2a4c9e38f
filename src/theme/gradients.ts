export type GradientStops = readonly [from: string, to: string];

export const gradients = {
  /** Decoration only: too light for text. */
  brand: ['#E65C00', '#DD2476'],
  /** Carries white text all along. */
  action: ['#C14D00', '#DD2476'],
} as const satisfies Record<string, GradientStops>;

/** The grounds that cuisine artwork stands on. */
export const backdrops = {
  teal: ['#58C7C0', '#17657D'],
  amber: ['#FFE08F', '#F79F2E'],
  rose: ['#FFA3B6', '#D42F6E'],
  violet: ['#C7A8F7', '#6E45C4'],
  sky: ['#A3CBFF', '#4263D0'],
  leaf: ['#B9E898', '#35985A'],
} as const satisfies Record<string, GradientStops>;

export type BackdropName = keyof typeof backdrops;
