import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../components';
import {
  makeStyles,
  spacing,
  touchSize,
  typeScale,
  useTheme,
} from '../../theme';

const MOST_LINES = 5;

/** Gives an empty last line its height. */
const ZERO_WIDTH_SPACE = '\u200B';

type Props = {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
};

/** A round field that grows with its text: an unseen copy of the words sets the height, and the input lies over it. */
export function MessageField({ value, error, onChangeText }: Props) {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text
        aria-hidden
        numberOfLines={MOST_LINES}
        variant="lead"
        style={styles.copy}
      >
        {value + ZERO_WIDTH_SPACE}
      </Text>
      <TextInput
        multiline
        aria-label="Message"
        aria-invalid={Boolean(error)}
        accessibilityHint={error}
        placeholder="Message"
        placeholderTextColor={colors.hint}
        cursorColor={colors.action}
        keyboardAppearance={scheme}
        value={value}
        onChangeText={onChangeText}
        style={[
          StyleSheet.absoluteFill,
          styles.input,
          Boolean(error) && styles.invalid,
        ]}
      />
    </View>
  );
}

const EDGE = 1;
const ABOVE_TEXT = (touchSize - typeScale.lead.lineHeight) / 2;

const useStyles = makeStyles(({ colors }) => ({
  field: { flex: 1 },
  copy: {
    opacity: 0,
    marginHorizontal: spacing.lg,
    marginVertical: ABOVE_TEXT,
  },
  input: {
    ...typeScale.lead,
    paddingHorizontal: spacing.lg - EDGE,
    paddingTop: ABOVE_TEXT - EDGE,
    paddingBottom: ABOVE_TEXT - EDGE,
    textAlignVertical: 'top',
    color: colors.ink,
    borderWidth: EDGE,
    borderColor: colors.outline,
    borderRadius: touchSize / 2,
    backgroundColor: colors.page,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  invalid: { borderColor: colors.error },
}));
