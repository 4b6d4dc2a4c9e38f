import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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

/** Words with an amount beside them. Where both do not fit, the amount drops beneath rather than squeeze the words. */
export function AmountRow({
  title,
  subtitle,
  figure,
  tone,
  leading,
  trailing,
}: Props) {
  return (
    <Row gap="md" style={styles.row}>
      {leading}
      <Stack grow gap="none">
        <Row wrap gap="none" justify="between" style={styles.line}>
          <Text variant="title" numberOfLines={2}>
            {title}
          </Text>
          {figure ? (
            <Text variant="title" tone={tone} tabular>
              {figure}
            </Text>
          ) : null}
        </Row>
        {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
      </Stack>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: touchSize },
  line: { columnGap: spacing.sm },
});
