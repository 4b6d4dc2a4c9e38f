import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { Gradient } from '../basics/Gradient';

/** Darkens the foot of a photo under its children, so that white words read on any picture. */
export function Scrim({ children }: { children: ReactNode }) {
  const { black } = useTheme().colors;

  return (
    <View style={styles.foot}>
      <View style={styles.fade}>
        <Gradient
          colors={[black, black]}
          opacities={[0, 0.55]}
          direction="down"
        />
      </View>
      <Gradient
        colors={[black, black]}
        opacities={[0.55, 0.85]}
        direction="down"
        style={styles.words}
      >
        {children}
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  fade: { height: 88 },
  words: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
