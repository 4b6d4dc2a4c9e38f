import { formatAmount } from '../../../domain';
import {
  Card,
  Divider,
  FirstFew,
  SectionHeader,
  Stack,
} from '../../components';
import { BeyondItems } from '../BeyondItems';
import { itemTitle } from '../billWords';
import { ItemRow } from '../ItemRow';
import type { Bill } from './useBill';

export function Items({ bill: { group, split } }: { bill: Bill }) {
  return (
    <>
      <SectionHeader title="Who had what" />
      <Card gap="sm">
        <FirstFew items={split.items} count={10}>
          {items =>
            items.map(({ name, amount, userIds }, index) => (
              <Stack key={index} accessible gap="sm">
                {index > 0 && <Divider />}
                <ItemRow
                  group={group}
                  title={itemTitle(name, index)}
                  figure={formatAmount(amount, split.currency)}
                  userIds={userIds}
                  headcount={split.shares.length}
                />
              </Stack>
            ))
          }
        </FirstFew>
        <BeyondItems bill={split} />
      </Card>
    </>
  );
}
