import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { View as AnimatableView } from 'react-native-animatable';
import { useReducedMotion } from 'react-native-reanimated';
import { CodeBoxes } from '../../components';
import { durations, makeStyles, typeScale, useTheme } from '../../theme';

type Props = {
  code: string;
  invalid: boolean;
  autoFocus: boolean;
  onChangeText(text: string): void;
  onSubmitEditing(): void;
};

/** Six boxes under one unseen input, so that typing, deleting and pasting work as in any field. */
export function CodeField({ code, invalid, ...input }: Props) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isFocused, setFocused] = useState(false);
  return (
    <View>
      <AnimatableView
        aria-hidden
        animation={invalid && !isMotionReduced ? 'shake' : undefined}
        duration={durations.entrance}
      >
        <CodeBoxes code={code} focused={isFocused} invalid={invalid} />
      </AnimatableView>
      <TextInput
        {...input}
        aria-label="Invite code"
        aria-invalid={invalid}
        value={code}
        selection={{ start: code.length, end: code.length }}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        keyboardAppearance={scheme}
        returnKeyType="go"
        submitBehavior="submit"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // iOS gives no touches to a view that is wholly transparent.
  input: {
    opacity: 0.02,
    color: colors.clear,
    fontSize: typeScale.lead.fontSize,
  },
}));
