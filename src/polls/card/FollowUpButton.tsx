import { cuisinesNamedIn, followUpIdOf, type Poll } from '../../../domain';
import { planFeed } from '../../api/plans';
import { voteFeed } from '../../api/votes';
import { Button } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useFeed, useNow } from '../../store';
import { planNamedIn } from '../planNamedIn';

type Props = { poll: Poll; winner: string };

/** Starts what the poll leads to, or opens it once anyone has. */
export function FollowUpButton(props: Props) {
  switch (props.poll.followUp) {
    case 'placeVote':
      return <ToVote {...props} />;
    case 'plan':
      return <ToPlan {...props} />;
    case 'none':
      return null;
  }
}

function ToVote({ poll, winner }: Props) {
  const { navigate } = useAppNavigation();
  const key = { groupId: poll.groupId, voteId: followUpIdOf(poll.id) };
  const hasOpened = Boolean(useFeed(voteFeed(key)).data?.placeIds.length);

  function startVote() {
    const cuisines = cuisinesNamedIn(winner);
    navigate('NewVote', cuisines.length > 0 ? { ...key, cuisines } : key);
  }

  return hasOpened ? (
    <Button
      small
      variant="tinted"
      label="See the vote"
      onPress={() => navigate('Vote', key)}
    />
  ) : (
    <Button small label={`Pick a place for ${winner}`} onPress={startVote} />
  );
}

function ToPlan({ poll, winner }: Props) {
  const { navigate } = useAppNavigation();
  const now = useNow();
  const key = { groupId: poll.groupId, eventId: followUpIdOf(poll.id) };

  return useFeed(planFeed(key)).data ? (
    <Button
      small
      variant="tinted"
      label="See the plan"
      onPress={() => navigate('Plan', key)}
    />
  ) : (
    <Button
      small
      label={`Make a plan for ${winner}`}
      onPress={() =>
        navigate('PlanEditor', {
          ...key,
          ...planNamedIn(winner, poll.createdAt, now),
        })
      }
    />
  );
}
