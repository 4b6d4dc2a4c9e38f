import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, radii, spacing } from '../../theme';
import { Gradient } from '../basics/Gradient';
import { Header, type HeaderProps } from './Header';
import { LightStatusBar } from './LightStatusBar';

type Props = Omit<HeaderProps, 'variant'> & {
  /** Lets the screen's first card ride up over the lower edge; for a Screen's `hero`. */
  overlap?: boolean;
};

const OVERLAP = 56;

/** The orange-to-pink top of a screen, around white text; a `title` adds the top bar. */
export function GradientHeader({ overlap, children, ...bar }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Gradient style={[styles.hero, overlap && styles.overlapped]}>
      <LightStatusBar />
      {bar.title === undefined ? (
        <View style={{ height: top + spacing.lg }} />
      ) : (
        <Header variant="onGradient" {...bar} />
      )}
      <View style={styles.content}>{children}</View>
    </Gradient>
  );
}

const useStyles = makeStyles(({ gradients }) => ({
  hero: {
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: gradients.action[0],
  },
  overlapped: { paddingBottom: OVERLAP, marginBottom: -OVERLAP },
  content: { paddingHorizontal: spacing.lg },
}));
