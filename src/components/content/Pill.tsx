import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing, useTheme, type ColorName } from '../../theme';
import { Gradient } from '../basics/Gradient';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';

const looks = {
  action: { fill: 'tint', words: 'action' },
  neutral: { fill: 'divider', words: 'muted' },
  success: { fill: 'successTint', words: 'success' },
  warning: { fill: 'warningTint', words: 'warning' },
  error: { fill: 'errorTint', words: 'error' },
  overPhoto: { fill: 'overPhoto', words: 'white' },
  overGradient: { fill: 'overGradient', words: 'white' },
  gradient: { fill: 'accent', words: 'white' },
} satisfies Record<string, { fill: ColorName; words: ColorName }>;

export type PillTone = keyof typeof looks;

type Props = Omit<ViewProps, 'children'> & {
  label: ReactNode;
  tone?: PillTone;
  icon?: IconName;
  /** A leading dot, for something live. */
  dot?: boolean;
  /** Recolours the icon or dot, such as `starOnPhoto` or `live`. */
  iconTone?: ColorName;
  large?: boolean;
};

/** A short status or fact on a round ground. */
export function Pill({
  label,
  tone = 'action',
  icon,
  dot,
  iconTone,
  large,
  style,
  ...rest
}: Props) {
  const { colors } = useTheme();
  const { fill, words } = looks[tone];
  return (
    <View style={[styles.hug, style]} {...rest}>
      <View
        style={[
          styles.pill,
          styles.round,
          large && styles.large,
          { backgroundColor: colors[fill] },
        ]}
      >
        {tone === 'gradient' && <Gradient style={styles.round} />}
        {dot && <Icon name="ellipse" size={8} tone={iconTone ?? words} />}
        {icon && (
          <Icon name={icon} size={large ? 16 : 13} tone={iconTone ?? words} />
        )}
        <Text variant={large ? 'label' : 'tag'} tone={words} bold tabular>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its words inside a parent that stretches.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
  round: { borderRadius: radii.round },
  large: { paddingHorizontal: spacing.lg, paddingVertical: 7 },
});
