import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { makeStyles, radii, spacing, typeScale, useTheme } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Row } from '../basics/Row';
import { Stack } from '../basics/Stack';
import { Text } from '../basics/Text';
import { FieldError } from './FieldError';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  /** Keeps the label for screen readers alone, as in a search box. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  /** Counts characters against this limit, or against `maxLength` when true. */
  counter?: boolean | number;
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
  grow?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
};

/** A labelled input with its hint, counter and error beneath it. */
export function TextField({
  label,
  hideLabel,
  error,
  hint,
  counter,
  icon,
  prefix,
  trailing,
  grow,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const limit = (counter === true ? input.maxLength : counter) || undefined;
  const length = input.value?.length ?? 0;
  return (
    <Stack gap="xs" grow={grow} style={style}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.box,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} tone="hint" />}
        {prefix ? (
          <Text variant="lead" tone="muted" style={styles.prefix}>
            {prefix}
          </Text>
        ) : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.hint}
          cursorColor={colors.action}
          keyboardAppearance={scheme}
          onFocus={event => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {trailing}
      </View>
      {Boolean(error || hint || limit) && (
        <Row align="start">
          <Stack grow>
            {error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="caption" tone="muted">
                {hint}
              </Text>
            )}
          </Stack>
          {limit !== undefined && (
            <Text
              variant="caption"
              tone={length > limit ? 'error' : 'muted'}
              tabular
            >
              {length}/{limit}
            </Text>
          )}
        </Row>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.action,
    boxShadow: `0 0 0 3px ${colors.tintEdge}`,
  },
  invalid: { borderColor: colors.error },
  prefix: { flexShrink: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
    fontSize: typeScale.lead.fontSize,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
