import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { touchSize } from '../../theme';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: named, at least 44 pt each way, and dimmed while pressed. */
export function Touchable({
  label,
  role = 'button',
  style,
  ...rest
}: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    maxWidth: '100%',
    minWidth: touchSize,
    minHeight: touchSize,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.7 },
});
