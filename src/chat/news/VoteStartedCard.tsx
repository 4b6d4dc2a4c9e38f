import { Card, ListRow, Text } from '../../components';
import { CountdownText } from '../../time';
import { useMyOpenVotes } from '../../votes/overview';

type Props = { title: string; voteId: string; onPress(): void };

export function VoteStartedCard({ title, voteId, onPress }: Props) {
  // Home already listens to these, so a chat full of old votes reads none of them.
  const openVotes = useMyOpenVotes().data;
  const open = openVotes?.find(({ id }) => id === voteId);
  const progress = open ? 'Voting now' : 'See the vote';
  return (
    <Card padding="md">
      <ListRow
        dish="ballot"
        title={title}
        subtitle={
          open ? (
            <Text variant="label" tone="action">
              {progress} · <CountdownText deadline={open.deadline} />
            </Text>
          ) : (
            progress
          )
        }
        label={`${title}, ${progress}`}
        chevron
        onPress={onPress}
      />
    </Card>
  );
}
