import { makeStyles, radii } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Gradient } from './Gradient';
import { Stack, type StackProps } from './Stack';

type Props = StackProps & { tone?: 'plain' | 'tint' | 'gradient' } & (
    | { onPress: () => void; label: string }
    | { onPress?: undefined; label?: undefined }
  );

/** A rounded surface that stacks its children; `padding="none"` suits photos, and `onPress` makes it one button. */
export function Card({
  tone = 'plain',
  padding = 'lg',
  onPress,
  label,
  style,
  children,
  ...rest
}: Props) {
  const styles = useStyles();
  const surface = (
    <Stack
      padding={padding}
      style={[
        styles.corners,
        styles[tone],
        padding === 'none' && styles.clip,
        style,
      ]}
      {...rest}
    >
      {tone === 'gradient' && <Gradient style={styles.corners} />}
      {children}
    </Stack>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={rest.grow && styles.grow}>
      {surface}
    </Touchable>
  ) : (
    surface
  );
}

const useStyles = makeStyles(({ colors, gradients, shadows }) => ({
  corners: { borderRadius: radii.card },
  clip: { overflow: 'hidden' },
  grow: { flex: 1 },
  plain: { backgroundColor: colors.card, boxShadow: shadows.card },
  tint: { backgroundColor: colors.tint },
  gradient: { backgroundColor: gradients.action[0] },
}));
