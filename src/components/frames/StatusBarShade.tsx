import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../basics/Gradient';
import { useGlide } from '../motion/useGlide';

/** Keeps the white status bar readable once a hero has scrolled out from under it. */
export function StatusBarShade({ visible }: { visible: boolean }) {
  const { top } = useSafeAreaInsets();
  const opacity = useGlide(visible ? 1 : 0);
  return (
    <Animated.View style={[styles.shade, { height: top, opacity }]}>
      <Gradient />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  shade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
