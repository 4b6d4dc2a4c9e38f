import type { BallotCard, Vote, VoteKey } from '../../../domain';
import { ballotsFeed, deckFeed, voteFeed } from '../../api/votes';
import { Card, Row, Text } from '../../components';
import { useGroup } from '../../groups/useGroup';
import { formatDistance } from '../../location';
import { FactLine, OpenStatus } from '../../places';
import { useFeed } from '../../store';
import { Countdown, useHasPassed } from '../../time';
import { supportersOf } from '../results/supportersOf';
import { useMealWords } from '../useMealWords';
import { CardNotes } from './CardNotes';
import { PeopleLine } from './PeopleLine';

function AtTheMeal({ vote, card }: { vote: Vote; card: BallotCard }) {
  const meal = useMealWords(vote);
  const hasBegun = useHasPassed(vote.mealAt);
  return meal && !hasBegun ? (
    <FactLine icon="calendar" tone="action">
      {meal}: <OpenStatus place={card} at={vote.mealAt} inline />
    </FactLine>
  ) : null;
}

/** What a vote knows of a place, for that place's page. Nothing in it casts a vote. */
export function OnTheBallot({
  voteKey,
  placeId,
}: {
  voteKey: VoteKey;
  placeId: string;
}) {
  const vote = useFeed(voteFeed(voteKey)).data;
  const group = useGroup(voteKey.groupId).data;
  const ballots = useFeed(ballotsFeed(voteKey)).data ?? [];
  const deck = useFeed(deckFeed(voteKey)).data;
  const card = deck?.cards.find(each => each.placeId === placeId);
  const supporterIds = supportersOf(placeId, ballots);

  if (!vote || !group || (!card && supporterIds.length === 0)) {
    return null;
  }
  return (
    <Card gap="sm">
      <Row>
        <Text variant="title" heading grow>
          {vote.winnerPlaceId === placeId ? 'The winner' : 'On the ballot'} in{' '}
          {group.name}
        </Text>
        {vote.status === 'open' && <Countdown deadline={vote.deadline} />}
      </Row>
      {card && (
        <>
          <AtTheMeal vote={vote} card={card} />
          <CardNotes card={card} />
          <FactLine icon="walk" tone="action">
            {formatDistance(card.distanceKm)} from the starting point
          </FactLine>
        </>
      )}
      <PeopleLine
        group={group}
        userIds={supporterIds}
        did={vote.mode === 'swipe' ? 'said yes' : 'put it first'}
      />
    </Card>
  );
}
