import { StyleSheet } from 'react-native';
import { GradientHeader, Stack, Text } from '../../components';
import { useNow, useUserId } from '../../store';
import { spacing } from '../../theme';
import { dayWords } from '../../time';
import { stakeWords } from '../billWords';
import { useBillTitle } from '../useBillTitle';
import { DeleteSplitButton } from './DeleteSplitButton';
import type { Bill } from './useBill';

/** What fits across a small phone at the largest size. */
const LONGEST_BIG_FIGURE = 10;

export function BillHero({ bill }: { bill: Bill }) {
  const { group, split } = bill;
  const title = useBillTitle(split) ?? 'The bill';
  const { headline, figure } = stakeWords(split, group, useUserId());
  const day = dayWords(split.createdAt, useNow());
  return (
    <GradientHeader
      overlap
      title={title}
      subtitle={`${group.name} · ${day}`}
      right={<DeleteSplitButton bill={bill} />}
    >
      <Stack
        accessible
        role="heading"
        aria-label={`${headline} ${figure}`}
        gap="none"
        align="center"
        style={styles.stake}
      >
        <Text variant="lead" tone="white" align="center">
          {headline}
        </Text>
        <Text
          variant={figure.length > LONGEST_BIG_FIGURE ? 'display' : 'figure'}
          tone="white"
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {figure}
        </Text>
      </Stack>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({ stake: { paddingTop: spacing.sm } });
