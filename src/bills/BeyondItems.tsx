import { sumBy } from 'es-toolkit';
import type { Split } from '../../domain';
import { Divider, Stack, Text } from '../components';
import { ReceiptLine } from './ReceiptLine';

/** Accounts for the gap between the items and the bill's total. */
export function BeyondItems({
  bill: { total, items, currency },
}: {
  bill: Pick<Split, 'total' | 'items' | 'currency'>;
}) {
  const rest = total - sumBy(items, item => item.amount);
  if (rest === 0) {
    return null;
  }
  return (
    <>
      <Divider dashed />
      <Stack gap="xxs">
        <ReceiptLine
          label={rest > 0 ? 'Tax and the rest' : 'Discount'}
          amount={rest}
          currency={currency}
        />
        <Text variant="caption" tone="muted">
          Shared in proportion to what each person had.
        </Text>
      </Stack>
    </>
  );
}
