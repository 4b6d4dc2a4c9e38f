import { sortBy } from 'es-toolkit';
import {
  nextCard,
  rankingIn,
  type BallotCard,
  type Group,
  type Vote,
} from '../../../domain';
import {
  Button,
  Header,
  IconButton,
  Pill,
  Row,
  Screen,
} from '../../components';
import { formatDistance } from '../../location';
import { Countdown } from '../../time';
import { Stage } from '../components/Stage';
import { RankList } from '../rank/RankList';
import { DeckFrame } from '../swipe/DeckFrame';
import { SwipeDeck } from '../swipe/SwipeDeck';
import { SwipeReview } from '../swipe/SwipeReview';
import { useMealWords } from '../useMealWords';
import type { MyBallot } from '../useMyBallot';
import { useOpenPlace } from '../useOpenPlace';
import { AloneDialog } from './AloneDialog';
import { BallotSmallPrint } from './BallotSmallPrint';
import { useBallot } from './useBallot';

interface Props {
  vote: Vote;
  group: Group;
  cards: BallotCard[];
  mine: MyBallot;
  onShowResults(): void;
}

export function BallotView({ vote, group, cards, mine, onShowResults }: Props) {
  const { draft, ...ballot } = useBallot(vote, mine);
  const openPlace = useOpenPlace(vote);
  const meal = useMealWords(vote);
  const isRanking = vote.mode === 'rank';
  const ranking = rankingIn(vote, draft);
  const topId = isRanking ? undefined : nextCard(vote, draft);
  const top = cards.find(card => card.placeId === topId);
  const isReviewing = !isRanking && !top;

  const widening = vote.widenedToKm !== null && (
    <Pill
      icon="expand"
      label={`Few matched, so we widened to ${formatDistance(vote.widenedToKm)}`}
    />
  );
  const smallPrint = (
    <BallotSmallPrint
      wayOut={
        mine.latest
          ? { label: 'Leave it as it was', onPress: ballot.keepEarlier }
          : { label: 'Sit this one out', onPress: ballot.sitOut }
      }
    />
  );
  const header = (
    <Header
      title={isRanking ? 'Your ranking' : group.name}
      subtitle={meal}
      right={
        <Row gap="none">
          <IconButton
            icon="stats-chart"
            label="Live results"
            tone="muted"
            onPress={onShowResults}
          />
          <Countdown deadline={vote.deadline} />
        </Row>
      }
    />
  );
  const footer = ballot.submit && (
    <>
      <Button
        label={isRanking ? 'Submit ranking' : 'Submit ballot'}
        onPress={ballot.submit}
      />
      {smallPrint}
    </>
  );
  const swiping = {
    cards,
    swipes: draft.swipes,
    onAnswer: ballot.answer,
    onUndo: ballot.undo,
    onOpen: openPlace,
  };

  return (
    <Stage name={top ? 'deck' : 'list'}>
      <Screen
        header={header}
        footer={footer}
        scroll={isReviewing}
        padded={isReviewing}
      >
        {isRanking && (
          <RankList
            cards={sortBy(cards, [card => ranking.indexOf(card.placeId)])}
            mealAt={vote.mealAt}
            onReorder={ballot.reorder}
            onOpen={openPlace}
          >
            {widening}
          </RankList>
        )}
        {top && (
          <DeckFrame>
            {widening}
            <SwipeDeck {...swiping} top={top} mealAt={vote.mealAt} />
            {smallPrint}
          </DeckFrame>
        )}
        {isReviewing && (
          <SwipeReview {...swiping} onStartOver={ballot.startOver} />
        )}
      </Screen>
      <AloneDialog groupId={group.id} {...ballot.aloneWarning} />
    </Stage>
  );
}
