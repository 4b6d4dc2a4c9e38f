import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, spacing } from '../../theme';
import { Text } from '../basics/Text';
import { IconButton } from '../controls/IconButton';

const exits = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export type HeaderProps = {
  title?: string;
  subtitle?: string;
  leave?: keyof typeof exits | 'none';
  /** Replaces going back. */
  onLeave?: () => void;
  right?: ReactNode;
  /** `overPhoto` floats above a PhotoScreen, with a white round button. */
  variant?: 'plain' | 'onGradient' | 'overPhoto';
  /** Drawn beneath the title, such as TopTabs. */
  children?: ReactNode;
};

/** A screen's top bar: the way out, its title and a slot on the right. */
export function Header({
  title,
  subtitle,
  leave = 'back',
  onLeave,
  right,
  variant = 'plain',
  children,
}: HeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const plain = variant === 'plain';
  const floating = variant === 'overPhoto';
  return (
    <View style={[styles[variant], { paddingTop: top }]}>
      <View style={[styles.bar, floating && styles.roomy]}>
        {leave !== 'none' && (
          <IconButton
            {...exits[leave]}
            variant={floating ? 'floating' : 'plain'}
            tone={variant === 'onGradient' ? 'white' : undefined}
            onPress={onLeave ?? (() => navigation?.goBack())}
            style={!floating && styles.exit}
          />
        )}
        <View style={styles.titles}>
          {title ? (
            <Text
              variant={leave === 'none' ? 'hero' : 'heading'}
              tone={plain ? 'ink' : 'white'}
              heading
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text
              variant="caption"
              tone={plain ? 'muted' : 'white'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.5}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        {right}
      </View>
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  plain: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  onGradient: {},
  overPhoto: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  roomy: { minHeight: 68 },
  exit: { marginLeft: -spacing.md, marginRight: -spacing.xs },
  titles: { flex: 1, pointerEvents: 'box-none' },
}));
