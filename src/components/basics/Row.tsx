import { StyleSheet } from 'react-native';
import { Stack, type StackProps } from './Stack';

type Props = StackProps & { wrap?: boolean };

/** Children side by side, centred on one line and 8 apart unless told. */
export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...rest
}: Props) {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
