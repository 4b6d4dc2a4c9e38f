import {
  canSettle,
  canSwitch,
  directionsUrl,
  isDinnerOver,
  isSuperseded,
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
import { useOpenLink } from '../../sharing/useOpenLink';
import { useFeed, useNow, useUserId } from '../../store';
import { supportersOf } from '../results/supportersOf';
import { useVotePlace } from '../useVotePlace';
import { voteKeyOf } from '../voteKeyOf';

export function useWinner(vote: Vote, group: Group, winnerId: string) {
  const { links } = useServices();
  const openLink = useOpenLink();
  const userId = useUserId();
  const dinner = useFeed(dinnerFeed(vote)).data;
  const ballots = useFeed(ballotsFeed(voteKeyOf(vote))).data ?? [];
  const state = { vote, group, dinner, now: useNow() };
  const isOver = isDinnerOver(dinner ?? vote, state.now);

  return {
    place: useVotePlace(vote, winnerId),
    dinner,
    isOver,
    /** False for a planned dinner that is still far off, was skipped or has had another vote. */
    isOn:
      !isTooEarlyToSetOff(dinner ?? vote, state.now) && !isSuperseded(state),
    supporters: supportersOf(winnerId, ballots).map(id => personIn(group, id)),
    settleBy: canSettle(state, userId) ? settleOfferEndsAt(vote) : undefined,
    runnerUpId:
      !isOver && canSwitch(state, userId) ? runnerUpOf(vote) : undefined,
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
