import { createContext, useContext } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';
import {
  typeScale,
  useTheme,
  type ColorName,
  type TextVariant,
} from '../../theme';

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  tone?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Announces the text as a heading. */
  heading?: boolean;
  bold?: boolean;
  /** Digits of equal width, for clocks and money. */
  tabular?: boolean;
  /** Takes the room left in its row. */
  grow?: boolean;
};

const InsideText = createContext(false);

/** Words in the type scale; nested, it keeps its parent's size and tone unless given its own. */
export function Text({
  variant,
  tone,
  align,
  heading,
  bold,
  tabular,
  grow,
  style,
  ...rest
}: TextProps) {
  const { colors } = useTheme();
  const nested = useContext(InsideText);
  return (
    <InsideText value>
      <NativeText
        role={heading ? 'heading' : undefined}
        style={[
          grow ? styles.grow : styles.shrink,
          (variant || !nested) && variants[variant ?? 'body'],
          (tone || !nested) && { color: colors[tone ?? 'ink'] },
          align && { textAlign: align },
          bold && styles.bold,
          tabular && styles.tabular,
          style,
        ]}
        {...rest}
      />
    </InsideText>
  );
}

const variants = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  shrink: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  grow: { flex: 1, minWidth: 0 },
  bold: { fontWeight: '700' },
  tabular: { fontVariant: ['tabular-nums'] },
});
