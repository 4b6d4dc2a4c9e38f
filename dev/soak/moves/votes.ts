import {
  collections,
  voteModes,
  type Choice,
  type Vote,
} from '../../../domain';
import { myOpenVotesFeed } from '../../../src/api/votes';
import { castBallot } from '../../../src/votes/ballot/draftActions';
import type { Dice } from '../../google/towns/dice';
import { voteRequest } from '../../testing/fixtures/openVote';
import { writeTo } from '../ledger';
import type { Turn } from '../world';
import { myGroups, onEach } from './groups';

const openVotes = ({ phone }: Turn) => phone.sees(myOpenVotesFeed(phone.uid));

function choiceIn({ mode, placeIds }: Vote, dice: Dice): Choice {
  if (dice.chance(0.1)) {
    return { satOut: true };
  }
  const swipes = Object.fromEntries(placeIds.map(id => [id, dice.chance(0.5)]));
  return mode === 'swipe' ? { swipes } : { ranking: dice.shuffle(placeIds) };
}

export const startVote = onEach(
  myGroups,
  async ({ phone, dice, dates, ledger }, { id: groupId }) => {
    const request = voteRequest(groupId, {
      mode: dice.pick(voteModes),
      date: dice.chance(0.3) ? dates.get(groupId) : undefined,
    });
    const { reply } = await phone.call('startVote', request);
    if (reply?.outcome === 'started' || reply?.outcome === 'alreadyOpen') {
      ledger.note(
        reply.outcome === 'started' ? 'acknowledged' : 'refused',
        writeTo(collections.votes(groupId), request.voteId, {
          starterId: phone.uid,
        }),
      );
    }
  },
);

export const cast = onEach(
  openVotes,
  ({ phone, dice, ledger, ballotPaths }, vote) => {
    const choice = choiceIn(vote, dice);
    const key = { groupId: vote.groupId, voteId: vote.id };
    const write = writeTo(collections.ballots(key), phone.uid, choice);
    phone.post(
      dispatch => dispatch(castBallot(vote, choice)),
      () => write,
    );
    ballotPaths.add(write.path);
    if (vote.eventId) {
      // "Not going" sits a planned vote out.
      ledger.excuse({ ...write, content: { satOut: true } });
    }
  },
);

export const endVote = onEach(
  turn => openVotes(turn)?.filter(vote => vote.starterId === turn.phone.uid),
  async ({ phone, dice }, { groupId, id: voteId, dinnerId }) => {
    const first = dice.pick(['closeVote', 'settleVote'] as const);
    await phone.call(first, { groupId, voteId });
    if (dice.chance(0.3)) {
      await phone.call('settleVote', { groupId, voteId });
    }
    if (dice.chance(0.5)) {
      await phone.call('announceOnMyWay', { groupId, dinnerId });
    }
  },
);
