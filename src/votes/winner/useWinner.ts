import {
  canSettle,
  canSwitch,
  deciderOf,
  directionsUrl,
  isDinnerOver,
  isSuperseded,
  isTimeToPay,
  isTooEarlyToSetOff,
  personIn,
  runnerUpOf,
  settleOfferEndsAt,
  type Group,
  type Place,
  type Vote,
} from '../../../domain';
import { dinnerFeed } from '../../api/dinners';
import { ballotsFeed } from '../../api/votes';
import { toast } from '../../components';
import { useServices } from '../../context/ServicesContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useOpenLink } from '../../sharing/useOpenLink';
import { useFeed, useIsLive, useNow, useUserId } from '../../store';
import { supportersOf } from '../results/supportersOf';
import { secondTry } from '../start/secondTry';
import { useVotePlace } from '../useVotePlace';
import { voteKeyOf } from '../voteKeyOf';

export function useWinner(vote: Vote, group: Group, winnerId: string) {
  const { links } = useServices();
  const navigation = useAppNavigation();
  const openLink = useOpenLink();
  const userId = useUserId();
  const dinner = useFeed(dinnerFeed(vote)).data;
  const isLive = useIsLive(dinnerFeed(vote));
  const ballots = useFeed(ballotsFeed(voteKeyOf(vote))).data ?? [];
  const state = { vote, group, dinner, now: useNow() };
  const meal = dinner ?? vote;
  const isOver = isDinnerOver(meal, state.now);
  const isOn = !isTooEarlyToSetOff(meal, state.now) && !isSuperseded(state);

  return {
    place: useVotePlace(vote, winnerId),
    dinner,
    isOver,
    /** False for a dinner that is still far off, was skipped or has had another vote. */
    isOn,
    isPaying: isOn && !isOver && isTimeToPay(meal, state.now),
    /** The phone's own copy of the dinner may be older than this vote, so it takes the server's word. */
    hasPlanChanged: isLive && isSuperseded(state),
    supporters: supportersOf(winnerId, ballots).map(id => personIn(group, id)),
    settleBy: canSettle(state, deciderOf(state))
      ? settleOfferEndsAt(vote)
      : undefined,
    runnerUpId:
      !isOver && canSwitch(state, userId) ? runnerUpOf(vote) : undefined,
    voteAgain: () => navigation.replace('NewVote', secondTry(vote, state.now)),
    getDirections: (place: Place) => openLink(directionsUrl(place)),
    share: (place: Place) =>
      links
        .share(
          [
            `${group.name} picked ${place.name}`,
            place.address,
            directionsUrl(place),
          ].join('\n'),
        )
        .catch(() => toast('That couldn’t be shared.', { tone: 'error' })),
  };
}

export type Winner = ReturnType<typeof useWinner>;
