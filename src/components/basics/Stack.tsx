import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, type Space } from '../../theme';

const alignments = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
} as const;
const distributions = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  between: 'space-between',
  around: 'space-around',
} as const;

export type StackProps = ViewProps & {
  gap?: Space;
  padding?: Space;
  align?: keyof typeof alignments;
  justify?: keyof typeof distributions;
  /** Takes the room left in its parent. */
  grow?: boolean;
};

/** Children from top to bottom, 12 apart unless told. */
export function Stack({
  gap = 'md',
  padding,
  align,
  justify,
  grow,
  style,
  ...rest
}: StackProps) {
  return (
    <View
      style={[
        { gap: spacing[gap] },
        padding && { padding: spacing[padding] },
        align && { alignItems: alignments[align] },
        justify && { justifyContent: distributions[justify] },
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ grow: { flex: 1 } });
