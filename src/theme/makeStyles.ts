import { memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { useTheme } from './ThemeProvider';
import type { Theme } from './themes';

/** Makes a hook that gives one style sheet per scheme, built on first use. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  describe: (
    theme: Theme,
  ) => T & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => T {
  const sheetFor = memoize((theme: Theme) =>
    StyleSheet.create<T>(describe(theme)),
  );
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
