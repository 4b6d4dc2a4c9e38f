import { darkColors, lightColors, type Colors } from './colors';
import { gradients } from './gradients';

export type Scheme = 'light' | 'dark';

export type Theme = {
  scheme: Scheme;
  colors: Colors;
  gradients: typeof gradients;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; floating: string; bar: string; thumb: string };
};

export const themes: Record<Scheme, Theme> = {
  light: {
    scheme: 'light',
    colors: lightColors,
    gradients,
    shadows: {
      card: '0 2px 8px rgba(0, 0, 0, 0.07)',
      floating: '0 6px 18px rgba(0, 0, 0, 0.16)',
      bar: '0 -2px 8px rgba(0, 0, 0, 0.06)',
      thumb: '0 1px 4px rgba(0, 0, 0, 0.3)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: darkColors,
    gradients,
    shadows: {
      card: '0 2px 8px rgba(0, 0, 0, 0.3)',
      floating: '0 6px 18px rgba(0, 0, 0, 0.5)',
      bar: '0 -2px 8px rgba(0, 0, 0, 0.3)',
      thumb: '0 1px 4px rgba(0, 0, 0, 0.5)',
    },
  },
};
