import { formatAmount, type DinnerVisit } from '../../../domain';
import { dinnerSplitsFeed } from '../../api/bills';
import { Chip, ChipGroup } from '../../components';
import { useFeed } from '../../store';

type Props = {
  visit: DinnerVisit;
  onUse(amount: number, currency: string): void;
};

/** Offers my share of the dinner's bill as its cost, once the bill has been split. */
export function MyShareChip({ visit, onUse }: Props) {
  const { groupId, dinnerId, userId } = visit;
  const split = useFeed(dinnerSplitsFeed(groupId, dinnerId)).data?.[0];
  const amount = split?.shares.find(share => share.userId === userId)?.amount;
  return split && amount ? (
    <ChipGroup>
      <Chip
        role="button"
        icon="receipt-outline"
        label={`Use my share, ${formatAmount(amount, split.currency)}`}
        onPress={() => onUse(amount, split.currency)}
      />
    </ChipGroup>
  ) : null;
}
