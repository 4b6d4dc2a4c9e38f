import { View } from 'react-native';
import { makeStyles, radii, spacing } from '../../theme';
import { Dish } from '../art/Dish';
import type { DishName } from '../art/dishes';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  spokenLabel?: string;
  onPress: () => void;
  /** Given, the chip is a checkbox unless `role` says radio; left out, it is a button. */
  selected?: boolean;
  role?: 'checkbox' | 'radio' | 'button';
  dish?: DishName;
  icon?: IconName;
  disabled?: boolean;
};

/** A round choice, with a dish or an icon if wanted. */
export function Chip({
  label,
  spokenLabel = label,
  onPress,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  dish,
  icon,
  disabled,
}: Props) {
  const styles = useStyles();
  const tone = selected ? 'action' : 'ink';
  return (
    <Touchable
      label={spokenLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      disabled={disabled}
      onPress={onPress}
    >
      <View
        style={[
          styles.chip,
          selected && styles.selected,
          disabled && styles.disabled,
        ]}
      >
        {dish && <Dish name={dish} size={20} />}
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.tint },
  disabled: { opacity: 0.45 },
}));
