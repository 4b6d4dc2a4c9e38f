import { isString } from 'es-toolkit';
import { isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing, touchSize } from '../../theme';
import type { DishName } from '../art/dishes';
import { Icon, type IconName } from '../basics/Icon';
import { Stack } from '../basics/Stack';
import { Text } from '../basics/Text';
import { Touchable } from '../controls/Touchable';
import { IconCircle } from './IconCircle';

type Props = {
  title: string;
  /** A small line above the title. */
  overline?: string;
  subtitle?: ReactNode;
  /** Short for a leading IconCircle. */
  icon?: IconName;
  /** The same with a dish, and larger. */
  dish?: DishName;
  leading?: ReactNode;
  /** Part of the row, so nothing tappable when the row has `onPress`. */
  trailing?: ReactNode;
  /** A control of its own, beside the row. */
  accessory?: ReactNode;
  chevron?: boolean;
  destructive?: boolean;
  onPress?: () => void;
  /** Replaces the row's lines as its spoken name. */
  label?: string;
  style?: StyleProp<ViewStyle>;
};

/** A picture, a title over a second line, and something at the end; its Card gives it padding. */
export function ListRow({
  title,
  overline,
  subtitle,
  icon,
  dish,
  leading,
  trailing,
  accessory,
  chevron,
  destructive,
  onPress,
  label,
  style,
}: Props) {
  const content = (
    <>
      {icon && (
        <IconCircle icon={icon} tone={destructive ? 'error' : 'action'} />
      )}
      {dish && <IconCircle dish={dish} size={48} />}
      {leading}
      <Stack gap="none" grow style={styles.lines}>
        {overline ? <Text tone="muted">{overline}</Text> : null}
        <Text
          variant="title"
          tone={destructive ? 'error' : 'ink'}
          numberOfLines={3}
        >
          {title}
        </Text>
        {isValidElement(subtitle)
          ? subtitle
          : Boolean(subtitle) && <Text tone="muted">{subtitle}</Text>}
      </Stack>
      {isString(trailing) ? (
        <Text tone="muted" align="right" style={styles.value}>
          {trailing}
        </Text>
      ) : (
        trailing
      )}
      {chevron && <Icon name="chevron-forward" size={18} tone="hint" />}
    </>
  );
  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <Touchable
          label={
            label ?? [overline, title, subtitle].filter(isString).join(', ')
          }
          onPress={() => onPress()}
          style={styles.main}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lines: { minWidth: '25%' },
  value: { maxWidth: '35%' },
  main: {
    flex: 1,
    minHeight: touchSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
