import type { PropsWithChildren } from 'react';
import { useAppSelector } from '../store';
import { ThemeProvider } from '../theme';

export function ChosenTheme({ children }: PropsWithChildren) {
  const appearance = useAppSelector(state => state.device.appearance);
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}
