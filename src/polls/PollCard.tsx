import { personIn, type Group, type Poll } from '../../domain';
import { pollFeed } from '../api/polls';
import { Card, Icon, Loaded, Row, Skeleton, Stack, Text } from '../components';
import { useFeed, useUserId } from '../store';
import { radii, touchSize } from '../theme';
import { ClosedPoll } from './card/ClosedPoll';
import { OpenPoll } from './card/OpenPoll';

const skeleton = (
  <>
    <Skeleton width="30%" />
    <Skeleton width="70%" height={20} />
    <Skeleton height={touchSize} radius={radii.control} />
    <Skeleton height={touchSize} radius={radii.control} />
  </>
);

export function PollCard({ group, pollId }: { group: Group; pollId: string }) {
  const source = useFeed(pollFeed({ groupId: group.id, pollId }));
  return (
    <Card gap="sm">
      <Loaded
        source={source}
        compact
        skeleton={skeleton}
        empty={<Text tone="muted">This poll is no longer here.</Text>}
      >
        {poll => <Contents group={group} poll={poll} />}
      </Loaded>
    </Card>
  );
}

function Contents({ group, poll }: { group: Group; poll: Poll }) {
  const isMine = useUserId() === poll.creatorId;
  const isOpen = poll.status === 'open';
  return (
    <>
      <Stack gap="xs">
        <Row gap="xs">
          <Icon
            name="stats-chart"
            size={14}
            tone={isOpen ? 'action' : 'muted'}
          />
          <Text variant="caption" tone="muted">
            {isMine ? 'Your' : `${personIn(group, poll.creatorId).name}’s`} poll
            {!isOpen && ' · closed'}
          </Text>
        </Row>
        <Text variant="title" heading>
          {poll.question}
        </Text>
      </Stack>
      {isOpen ? (
        <OpenPoll group={group} poll={poll} />
      ) : (
        <ClosedPoll group={group} poll={poll} />
      )}
    </>
  );
}
