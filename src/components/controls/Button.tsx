import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radii, spacing, useTheme, type ColorName } from '../../theme';
import { Gradient } from '../basics/Gradient';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';
import { useSinglePress, type PressHandler } from './useSinglePress';

type Look = { fill: ColorName; words: ColorName; edge?: ColorName };

const looks = {
  primary: { fill: 'action', words: 'onAction' },
  gradient: { fill: 'accent', words: 'white' },
  tinted: { fill: 'tint', words: 'action', edge: 'tintEdge' },
  outline: { fill: 'card', words: 'ink', edge: 'track' },
  danger: { fill: 'error', words: 'onAction' },
  link: { fill: 'clear', words: 'action' },
  apple: { fill: 'inverse', words: 'onInverse' },
  white: { fill: 'white', words: 'onWhite' },
} satisfies Record<string, Look>;

type ButtonVariant = keyof typeof looks;

export type ButtonProps = {
  label: string;
  /** Said in place of the label where that is vague out of context; start it with the label. */
  spokenLabel?: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  /** Recolours the words of a link or an outline button. */
  tone?: ColorName;
  icon?: IconName;
  /** 44 pt high, for use inside rows and cards. */
  small?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

/** A labelled action, busy and deaf to taps until the promise that `onPress` returns has settled. */
export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'primary',
  tone,
  icon,
  small,
  grow,
  busy,
  disabled,
  style,
  testID,
}: ButtonProps) {
  const { colors } = useTheme();
  const { press, pending } = useSinglePress(onPress);
  const look: Look = looks[variant];
  const words = tone ?? look.words;
  const working = busy || pending;
  const compact = small || variant === 'link';
  return (
    <Touchable
      label={spokenLabel}
      onPress={press}
      disabled={disabled || working}
      aria-busy={working}
      testID={testID}
      style={[
        styles.corners,
        compact ? styles.small : styles.regular,
        variant === 'link' && styles.link,
        { backgroundColor: colors[look.fill] },
        look.edge && [styles.edged, { borderColor: colors[look.edge] }],
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'gradient' && <Gradient style={styles.corners} />}
      <View style={[styles.content, working && styles.unseen]}>
        {icon && <Icon name={icon} size={18} tone={words} />}
        <Text variant={compact ? 'label' : 'title'} tone={words} align="center">
          {label}
        </Text>
      </View>
      {working && (
        <ActivityIndicator
          aria-hidden
          color={colors[words]}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  corners: { borderRadius: radii.control },
  regular: {
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
  small: { paddingHorizontal: spacing.lg },
  link: { paddingHorizontal: spacing.none },
  edged: { borderWidth: 1 },
  grow: { flex: 1, paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.45 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  unseen: { opacity: 0 },
});
