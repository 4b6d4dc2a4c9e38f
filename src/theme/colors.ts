/** Shades that sit on photos, gradients or fixed fills, so both schemes share them. */
const fixed = {
  brand: '#E65C00',
  brandSoft: '#F2A674',
  accent: '#DD2476',
  white: '#FFFFFF',
  black: '#000000',
  onWhite: '#333333',
  starOnPhoto: '#FFC120',
  live: '#5BE37D',
  yes: '#38803B',
  no: '#E50000',
  overPhoto: 'rgba(0, 0, 0, 0.66)',
  overGradient: 'rgba(0, 0, 0, 0.2)',
  glass: 'rgba(255, 255, 255, 0.2)',
  clear: 'transparent',
};

export const lightColors = {
  ...fixed,
  page: '#F8F8F8',
  card: '#FFFFFF',
  tint: '#FFF5EF',
  tintEdge: '#FBDCC8',
  action: '#C14D00',
  onAction: '#FFFFFF',
  ink: '#333333',
  muted: '#666666',
  hint: '#717171',
  success: '#38803B',
  successTint: '#F0F9F0',
  error: '#E50000',
  errorTint: '#FFF5F5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  star: '#D47E00',
  outline: '#8A8A8A',
  divider: '#EEEEEE',
  track: '#E6E6E6',
  inverse: '#121212',
  onInverse: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...fixed,
  page: '#121212',
  card: '#1E1E1E',
  tint: '#33200F',
  tintEdge: '#553315',
  action: '#FF9F5B',
  onAction: '#121212',
  ink: '#F2F2F2',
  muted: '#B8B8B8',
  hint: '#A0A0A0',
  success: '#6FCF74',
  successTint: '#17291A',
  error: '#FF8A80',
  errorTint: '#381A18',
  warning: '#F5C35B',
  warningTint: '#352A0E',
  star: '#FFC120',
  outline: '#858585',
  divider: '#333333',
  track: '#3A3A3A',
  inverse: '#FFFFFF',
  onInverse: '#121212',
};

/** Each carries white initials. */
export const avatarColors = [
  '#C14D00',
  '#3364B8',
  '#8A3FB0',
  '#2E7D5B',
  '#B5215F',
  '#0F7485',
  '#5B50C8',
  '#86622A',
] as const;

export const confettiColors = [
  fixed.brand,
  fixed.accent,
  fixed.starOnPhoto,
  fixed.white,
  '#4FC3BC',
] as const;
