import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../basics/Icon';
import { ListRow } from '../content/ListRow';
import { Touchable } from '../controls/Touchable';

type Props = {
  label: string;
  hint?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  checked: boolean;
  onChange: (checked: boolean) => void;
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
};

const checkedIcons = {
  checkbox: 'checkmark-circle',
  radio: 'radio-button-on',
} as const;

/** A row that is ticked or not; with `role="radio"`, one of a list. */
export function Checkbox({
  label,
  hint,
  leading,
  trailing,
  checked,
  onChange,
  role = 'checkbox',
  disabled,
}: Props) {
  return (
    <Touchable
      role={role}
      label={label}
      accessibilityHint={hint}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(role === 'radio' || !checked)}
      style={disabled && styles.disabled}
    >
      <ListRow
        title={label}
        subtitle={hint}
        leading={leading}
        trailing={
          <>
            {trailing}
            <Icon
              name={checked ? checkedIcons[role] : 'ellipse-outline'}
              size={26}
              tone={checked ? 'action' : 'outline'}
            />
          </>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } });
