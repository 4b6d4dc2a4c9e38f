import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { makeStyles, radii } from '../../theme';
import type { IconName } from '../basics/Icon';
import { ListRow } from '../content/ListRow';
import { Touchable } from '../controls/Touchable';
import { useGlide } from '../motion/useGlide';

type Props = {
  label: string;
  hint?: string;
  icon?: IconName;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
};

const THUMB_TRAVEL = 20;

/** A setting that is on or off; the whole row is the switch. */
export function SwitchRow({
  label,
  hint,
  icon,
  leading,
  value,
  onChange,
  disabled,
}: Props) {
  const styles = useStyles();
  const translateX = useGlide(value ? THUMB_TRAVEL : 0);
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={disabled && styles.disabled}
    >
      <ListRow
        title={label}
        subtitle={hint}
        icon={icon}
        leading={leading}
        trailing={
          <View style={[styles.track, value && styles.on]}>
            <Animated.View
              style={[styles.thumb, { transform: [{ translateX }] }]}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.round,
    backgroundColor: colors.outline,
  },
  on: { backgroundColor: colors.brand },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.round,
    backgroundColor: colors.white,
    boxShadow: shadows.thumb,
  },
  disabled: { opacity: 0.45 },
}));
