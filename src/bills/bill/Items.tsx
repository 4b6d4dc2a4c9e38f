import { formatAmount } from '../../../domain';
import { Card, SectionHeader } from '../../components';
import { BeyondItems } from '../BeyondItems';
import { ItemRow } from '../ItemRow';
import type { Bill } from './useBill';

export function Items({ bill: { group, split } }: { bill: Bill }) {
  return (
    <>
      <SectionHeader title="Who had what" />
      <Card gap="sm">
        {split.items.map((item, index) => (
          <ItemRow
            key={index}
            group={group}
            item={item}
            index={index}
            figure={formatAmount(item.amount, split.currency)}
          />
        ))}
        <BeyondItems bill={split} />
      </Card>
    </>
  );
}
