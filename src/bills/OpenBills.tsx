import type { Group, Split } from '../../domain';
import { myOpenSplitsFeed } from '../api/bills';
import {
  Button,
  Card,
  IconCircle,
  SectionHeader,
  Touchable,
} from '../components';
import { useMyGroups } from '../groups/useMyGroups';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useFeed, useNow, useUserId } from '../store';
import { dayWords } from '../time';
import { AmountRow } from './AmountRow';
import { stakeWords } from './billWords';

/** What I owe and am owed in all my groups; nothing once it is all settled. */
export function OpenBills() {
  const {
    data: splits = [],
    hasMore,
    loadMore,
  } = useFeed(myOpenSplitsFeed(useUserId()));
  const groups = useMyGroups().data;
  const bills = splits.flatMap(split => {
    const group = groups?.find(({ id }) => id === split.groupId);
    return group ? [{ group, split }] : [];
  });
  if (bills.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Bills to settle" />
      <Card padding="md" gap="sm">
        {bills.map(bill => (
          <OpenBill key={bill.split.id} {...bill} />
        ))}
        {hasMore && (
          <Button variant="link" label="Show older bills" onPress={loadMore} />
        )}
      </Card>
    </>
  );
}

function OpenBill({ group, split }: { group: Group; split: Split }) {
  const navigation = useAppNavigation();
  const { kind, headline, figure } = stakeWords(split, group, useUserId());
  const occasion = `${split.title || group.name} · ${dayWords(split.createdAt, useNow())}`;
  return (
    <Touchable
      label={`${headline} ${figure}. ${occasion}`}
      onPress={() =>
        navigation.navigate('Bill', { groupId: group.id, splitId: split.id })
      }
    >
      <AmountRow
        leading={<IconCircle icon="receipt" />}
        title={headline}
        subtitle={occasion}
        figure={figure}
        tone={kind === 'owes' ? 'action' : 'success'}
      />
    </Touchable>
  );
}
