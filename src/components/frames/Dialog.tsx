import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { makeStyles, radii, spacing } from '../../theme';
import type { DishName } from '../art/dishes';
import type { IconName } from '../basics/Icon';
import { Stack } from '../basics/Stack';
import { Text } from '../basics/Text';
import { IconCircle } from '../content/IconCircle';
import { Notice } from '../content/Notice';
import { Button } from '../controls/Button';
import { useSinglePress, type PressHandler } from '../controls/useSinglePress';
import { Overlay } from './Overlay';

type Props = {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  dish?: DishName;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: PressHandler;
  onClose: () => void;
  onHidden?: () => void;
  destructive?: boolean;
  busy?: boolean;
  confirmDisabled?: boolean;
  error?: string | null;
  children?: ReactNode;
};

/** A question with two answers; it cannot be dismissed while its action runs, and shows a failure inside. */
export function Dialog({
  visible,
  title,
  message,
  icon,
  dish,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
  onHidden,
  destructive,
  busy,
  confirmDisabled,
  error,
  children,
}: Props) {
  const styles = useStyles();
  const confirm = useSinglePress(onConfirm);
  const working = busy || confirm.pending;
  return (
    <Overlay
      visible={visible}
      label={title}
      placement="center"
      onClose={() => working || onClose()}
      onHidden={onHidden}
    >
      <ScrollView
        tabIndex={-1}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.dialog}
        contentContainerStyle={styles.content}
      >
        <Stack gap="sm" align="center">
          {(icon || dish) && (
            <IconCircle
              icon={icon}
              dish={dish}
              size={64}
              tone={destructive ? 'error' : 'action'}
            />
          )}
          <Text variant="section" align="center" heading>
            {title}
          </Text>
          {message ? (
            <Text tone="muted" align="center">
              {message}
            </Text>
          ) : null}
        </Stack>
        {children}
        {error ? <Notice tone="error" message={error} /> : null}
        <Stack gap="sm">
          <Button
            label={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            busy={working}
            disabled={confirmDisabled}
            onPress={confirm.press}
          />
          <Button
            label={cancelLabel}
            variant="outline"
            disabled={working}
            onPress={onClose}
          />
        </Stack>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    outlineStyle: 'solid',
    outlineWidth: 0,
    marginBottom: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
}));
