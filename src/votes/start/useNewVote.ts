import { useIsFocused } from '@react-navigation/native';
import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useState } from 'react';
import {
  areRivalVotes,
  hasOpened,
  MAX_OWN_PLACES,
  plannedDinnerId,
  roundCenter,
  type Filter,
  type Group,
  type VoteStart,
} from '../../../domain';
import { voteFeed } from '../../api/votes';
import { toast } from '../../components';
import { useSearchCenter } from '../../location';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useOwnPlaces } from '../../places';
import { useAction, useFeed } from '../../store';
import { useMyOpenVotes } from '../overview';
import { useStepBack } from '../useStepBack';
import type { HeadStart } from './routes';
import { useVoteChoices } from './useVoteChoices';

/** An answer of the server's that leaves the group without a vote. */
type Setback = Exclude<VoteStart, { voteId: string }>;

/** What to do differently at the next try. */
type Remedy = { filters?: Filter; ownPlaceIds?: string[] };

export function useNewVote(group: Group, headStart: HeadStart) {
  const navigation = useAppNavigation();
  const form = useVoteChoices(group, headStart);
  const where = useSearchCenter();
  const ownPlaces = useOwnPlaces(MAX_OWN_PLACES);
  const starting = useAction('startVote');
  // One id for every try, so that a try whose reply was lost starts no second vote.
  const [voteId] = useState(() => headStart.voteId ?? nanoid());
  const [setback, setSetback] = useState<Setback>();
  const groupId = group.id;
  const { date } = headStart;
  const occasion = {
    eventId: date?.eventId ?? null,
    dinnerId: date ? plannedDinnerId(date) : voteId,
  };

  // The vote is heard of sooner than the reply, which waits for its photos and may be lost.
  const openVotes = useMyOpenVotes(groupId).data ?? [];
  const earlier = useFeed(
    headStart.voteId ? voteFeed({ groupId, voteId }) : undefined,
  ).data;
  const isListed =
    openVotes.some(({ id }) => id === voteId) ||
    (earlier && hasOpened(earlier));
  const [repliedId, setRepliedId] = useState<string>();
  const openedId = isListed ? voteId : repliedId;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (openedId && isFocused) {
      navigation.replace('Vote', { groupId, voteId: openedId });
    }
  }, [groupId, isFocused, navigation, openedId]);

  const backToForm = () => setSetback(undefined);
  useStepBack(setback !== undefined && !openedId, backToForm);

  async function start({
    filters = form.choices.filters,
    ownPlaceIds = ownPlaces.ids,
  }: Remedy = {}) {
    backToForm();
    form.change({ filters });
    ownPlaces.set(ownPlaceIds);
    const center = where.center ?? (await where.requireCenter());
    if (!center || !navigation.isFocused()) {
      return;
    }
    const { reply } = await starting.run({
      ...form.choices,
      groupId,
      voteId,
      date,
      filters,
      ownPlaceIds,
      center: roundCenter(center),
    });
    if (!reply || !navigation.isFocused()) {
      return;
    }
    if (!('voteId' in reply)) {
      return setSetback(reply);
    }
    if (reply.outcome === 'alreadyOpen') {
      toast('Someone beat you to it. Here’s their vote.', { tone: 'info' });
    }
    setRepliedId(reply.voteId);
  }

  return {
    form,
    where,
    ownPlaces,
    setback,
    /** The vote that stands in this one's way. */
    rival: openVotes.find(open => areRivalVotes(occasion, open)),
    isBuilding: starting.isBusy || openedId !== undefined,
    problem: starting.problem,
    start,
    backToForm,
    reset() {
      form.reset();
      ownPlaces.set([]);
      starting.clearProblem();
    },
  };
}

export type NewVote = ReturnType<typeof useNewVote>;
