import { Card, IconCircle, ListRow } from '../../components';
import { Countdown } from '../../time';
import { useMyOpenVotes } from '../../votes/overview';

type Props = { title: string; voteId: string; onPress(): void };

export function VoteStartedCard({ title, voteId, onPress }: Props) {
  // Home already listens to these, so a chat full of old votes reads none of them.
  const openVotes = useMyOpenVotes().data;
  const open = openVotes?.find(({ id }) => id === voteId);
  return (
    <Card padding="md">
      <ListRow
        leading={<IconCircle dish="ballot" size={44} />}
        title={title}
        subtitle={openVotes && (open ? 'Voting now' : 'See how it went')}
        trailing={open && <Countdown deadline={open.deadline} />}
        chevron={!open}
        onPress={onPress}
      />
    </Card>
  );
}
