import { xor } from 'es-toolkit';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, radii, spacing } from '../../theme';
import { Text } from '../basics/Text';
import { Touchable } from './Touchable';

type Option<T> = { value: T; label: string; spokenLabel?: string };

type Props<T> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<T>[];
  style?: StyleProp<ViewStyle>;
} & (
  | { multiple?: false; value: T | undefined; onChange: (value: T) => void }
  | { multiple: true; value: readonly T[]; onChange: (value: T[]) => void }
);

/** A few choices side by side: one of them, or any number with `multiple`. */
export function Segmented<const T>(props: Props<T>) {
  const styles = useStyles();
  const isChosen = (value: T) =>
    props.multiple ? props.value.includes(value) : props.value === value;
  const choose = (value: T) =>
    props.multiple
      ? props.onChange(xor(props.value, [value]))
      : props.onChange(value);
  return (
    <View
      role={props.multiple ? 'group' : 'radiogroup'}
      aria-label={props.label}
      style={[styles.track, props.style]}
    >
      {props.options.map(({ value, label, spokenLabel = label }) => (
        <Touchable
          key={label}
          label={spokenLabel}
          role={props.multiple ? 'checkbox' : 'radio'}
          aria-checked={isChosen(value)}
          onPress={() => choose(value)}
          style={styles.segment}
        >
          <View style={[styles.face, isChosen(value) && styles.chosen]}>
            <Text
              variant="label"
              align="center"
              tone={isChosen(value) ? 'onAction' : 'muted'}
              maxFontSizeMultiplier={1.5}
            >
              {label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 1.5,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  segment: { flex: 1, paddingVertical: 3, paddingHorizontal: 1.5 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xxs,
    borderRadius: radii.control - 3,
  },
  chosen: { backgroundColor: colors.action },
}));
