import { tipOn, type Split } from '../../../domain';
import { Card, Divider } from '../../components';
import { ReceiptLine } from '../ReceiptLine';

export function Receipt({ split }: { split: Split }) {
  const { total, tipPct, currency, items, shares } = split;
  const tip = tipOn(total, tipPct);
  return (
    <Card gap="sm">
      <ReceiptLine label="Bill" amount={total} currency={currency} />
      <ReceiptLine
        label={tipPct > 0 ? `Tip, ${tipPct}%` : 'No tip'}
        amount={tip}
        currency={currency}
      />
      <Divider dashed />
      <ReceiptLine
        isSum
        label={
          items.length > 0
            ? 'Split by item'
            : `Split equally by ${shares.length}`
        }
        amount={total + tip}
        currency={currency}
      />
    </Card>
  );
}
