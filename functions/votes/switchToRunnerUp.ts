import { canSwitch, isSuperseded, Refusal, runnerUpOf } from '../../domain';
import { defineAction } from '../core/feature';
import { setWinner } from './setWinner';
import { readVoteAsDecider } from './voteState';

export const switchToRunnerUp = defineAction('switchToRunnerUp', {
  run: (server, { fromPlaceId, ...key }, { uid }) =>
    server.db.transaction(async tx => {
      const state = await readVoteAsDecider(server, tx, key, uid);
      const { vote } = state;
      if (vote.passedOver.includes(fromPlaceId)) {
        return;
      }
      if (vote.winnerPlaceId !== fromPlaceId) {
        throw new Refusal(vote.winnerPlaceId ? 'winnerChanged' : 'noPlaceYet');
      }
      const placeId = runnerUpOf(vote);
      if (!placeId) {
        throw new Refusal('noRunnerUp');
      }
      if (!canSwitch(state, uid)) {
        throw new Refusal(
          isSuperseded(state) ? 'voteSuperseded' : 'dinnerOver',
        );
      }

      setWinner(server, tx, state, {
        placeId,
        how: 'runnerUp',
        by: uid,
        changes: { passedOver: [...vote.passedOver, fromPlaceId] },
      });
    }),
});
