import { ActivityIndicator } from 'react-native';
import {
  makeStyles,
  radii,
  touchSize,
  useTheme,
  type ColorName,
} from '../../theme';
import { Gradient } from '../basics/Gradient';
import { Icon, type IconName } from '../basics/Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { useSinglePress, type PressHandler } from './useSinglePress';

const iconTones = {
  plain: 'ink',
  floating: 'onWhite',
  raised: 'ink',
  tinted: 'action',
  filled: 'onAction',
  gradient: 'white',
} as const;

type Props = Omit<TouchableProps, 'onPress' | 'children'> & {
  icon: IconName;
  onPress: PressHandler;
  /** `floating` is always white, for photos; `raised` follows the theme. */
  variant?: keyof typeof iconTones;
  tone?: ColorName;
  /** The circle's width. */
  size?: number;
  busy?: boolean;
};

/** A round action shown as an icon alone. */
export function IconButton({
  icon,
  onPress,
  variant = 'plain',
  tone = iconTones[variant],
  size = touchSize,
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { press } = useSinglePress(onPress);
  const side = Math.max(size, touchSize);
  return (
    <Touchable
      onPress={press}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.circle,
        styles[variant],
        { width: side, height: side },
        disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {variant === 'gradient' && <Gradient style={styles.circle} />}
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        <Icon
          name={icon}
          size={variant === 'plain' ? 24 : side / 2}
          tone={tone}
        />
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  circle: { borderRadius: radii.round, alignItems: 'center' },
  plain: {},
  floating: { backgroundColor: colors.white, boxShadow: shadows.floating },
  raised: { backgroundColor: colors.card, boxShadow: shadows.floating },
  tinted: {
    backgroundColor: colors.tint,
    borderWidth: 1,
    borderColor: colors.tintEdge,
  },
  filled: { backgroundColor: colors.action },
  gradient: { boxShadow: shadows.floating },
  disabled: { opacity: 0.4 },
}));
