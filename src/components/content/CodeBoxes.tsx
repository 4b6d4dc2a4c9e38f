import { range } from 'es-toolkit';
import { View } from 'react-native';
import { makeStyles, radii } from '../../theme';
import { Text } from '../basics/Text';

type Props = {
  code: string;
  length?: number;
  /** Rings the box that the next character goes in. */
  focused?: boolean;
  invalid?: boolean;
};

/** An invite code, a character to a box, spelled out for screen readers. */
export function CodeBoxes({ code, length = 6, focused, invalid }: Props) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Code ${[...code].join(' ')}`}
      style={styles.row}
    >
      {range(length).map(index => (
        <View
          key={index}
          style={[
            styles.box,
            index < code.length && styles.filled,
            focused && index === code.length && styles.next,
            invalid && styles.invalid,
          ]}
        >
          <Text
            variant="hero"
            tone={invalid ? 'error' : 'action'}
            maxFontSizeMultiplier={1.3}
          >
            {code[index]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    justifyContent: 'center',
    gap: 6,
  },
  box: {
    flex: 1,
    maxWidth: 48,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  filled: { borderColor: colors.tintEdge, backgroundColor: colors.tint },
  next: { borderWidth: 2, borderColor: colors.action },
  invalid: { borderColor: colors.error, backgroundColor: colors.errorTint },
}));
