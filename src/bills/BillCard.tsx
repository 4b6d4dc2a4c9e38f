import type { Group, Split } from '../../domain';
import { splitFeed } from '../api/bills';
import {
  Card,
  ListRow,
  Loaded,
  Pill,
  ProgressBar,
  Row,
  SkeletonRows,
  Stack,
  Text,
} from '../components';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useFeed, useUserId } from '../store';
import { paidCount, progressWords, stakeWords } from './billWords';
import { useBillTitle } from './useBillTitle';

/** A split in the chat, kept live. */
export function BillCard({
  group,
  splitId,
}: {
  group: Group;
  splitId: string;
}) {
  const split = useFeed(splitFeed({ groupId: group.id, splitId }));
  return (
    <Loaded
      compact
      source={split}
      skeleton={<SkeletonRows count={1} />}
      empty={
        <Row justify="center">
          <Pill
            tone="neutral"
            icon="receipt-outline"
            label="This split was deleted"
          />
        </Row>
      }
    >
      {loaded => <Summary group={group} split={loaded} />}
    </Loaded>
  );
}

function Summary({ group, split }: { group: Group; split: Split }) {
  const navigation = useAppNavigation();
  const title = useBillTitle(split) ?? 'The bill';
  const { kind, headline, figure } = stakeWords(split, group, useUserId());
  const progress = progressWords(split);
  const isDone = kind === 'hasPaid' || kind === 'settled';
  return (
    <Card
      label={`Bill split, ${title}. ${headline} ${figure}. ${progress}`}
      onPress={() =>
        navigation.navigate('Bill', { groupId: group.id, splitId: split.id })
      }
      gap="sm"
    >
      <ListRow icon="receipt" overline="Bill split" title={title} chevron />
      <Row justify="between" align="baseline" wrap>
        <Text variant="title">{headline}</Text>
        <Text variant="section" tone={isDone ? 'success' : 'action'} tabular>
          {figure}
        </Text>
      </Row>
      <Stack gap="xs">
        <ProgressBar
          leading
          height={6}
          value={paidCount(split) / split.shares.length}
        />
        <Text variant="caption" tone="muted">
          {progress}
        </Text>
      </Stack>
    </Card>
  );
}
