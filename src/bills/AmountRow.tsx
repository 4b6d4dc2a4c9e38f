import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack, Text, type TextProps } from '../components';
import { spacing, touchSize } from '../theme';

type Props = {
  title: string;
  subtitle?: string;
  figure?: string;
  tone?: TextProps['tone'];
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** How many characters of title and amount share a line on a small phone. */
const ONE_LINE = 17;

/** Words, with an amount at the far end. A long title keeps its line, and the amount moves down to the next. */
export function AmountRow({
  title,
  subtitle,
  figure = '',
  tone,
  leading,
  trailing,
}: Props) {
  const isCrowded =
    subtitle !== undefined && title.length + figure.length > ONE_LINE;
  const amount = figure ? (
    <Text variant="title" tone={tone} tabular style={styles.amount}>
      {figure}
    </Text>
  ) : null;
  return (
    <Row gap="md" style={styles.row}>
      {leading}
      <Stack grow gap="none">
        <View style={styles.line}>
          <Text variant="title" numberOfLines={2}>
            {title}
          </Text>
          {!isCrowded && amount}
        </View>
        <View style={styles.line}>
          {subtitle ? (
            <Text tone="muted" style={styles.subtitle}>
              {subtitle}
            </Text>
          ) : null}
          {isCrowded && amount}
        </View>
      </Stack>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: touchSize },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  subtitle: { flexGrow: 1, flexBasis: '35%' },
  amount: { flexShrink: 0, marginLeft: 'auto' },
});
