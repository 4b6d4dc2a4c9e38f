import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DishName } from '../art/dishes';
import type { IconName } from '../basics/Icon';
import { Stack } from '../basics/Stack';
import { Text } from '../basics/Text';
import { IconCircle } from '../content/IconCircle';
import { Button, type ButtonProps } from '../controls/Button';

type Props = {
  icon?: IconName;
  dish?: DishName;
  title: string;
  hint?: string;
  action?: ButtonProps;
  /** Smaller, for one section of a screen. */
  compact?: boolean;
  children?: ReactNode;
};

/** Says why there is nothing here and what to do next, in the middle of the room it has. */
export function EmptyState({
  icon,
  dish,
  title,
  hint,
  action,
  compact,
  children,
}: Props) {
  return (
    <Stack
      align="center"
      justify="center"
      gap={compact ? 'md' : 'lg'}
      padding={compact ? 'md' : 'xxl'}
      style={!compact && styles.roomy}
    >
      {(icon || dish) && (
        <IconCircle icon={icon} dish={dish} size={compact ? 64 : 112} />
      )}
      <Stack gap="xs" style={styles.words}>
        <Text variant={compact ? 'title' : 'section'} align="center" heading>
          {title}
        </Text>
        {hint ? (
          <Text tone="muted" align="center">
            {hint}
          </Text>
        ) : null}
      </Stack>
      {action && <Button small={compact} {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  roomy: { flexGrow: 1 },
  words: { width: '100%', maxWidth: 300 },
});
