import { leadingOptions, Refusal } from '../../domain';
import { defineAction } from '../core/feature';
import { readPollAs } from './readPollAs';

export const breakPollTie = defineAction('breakPollTie', {
  run: (server, { option, ...key }, { uid }) =>
    server.db.transaction(async tx => {
      const { ref, poll, isKeeper } = await readPollAs(server, key, uid, tx);
      if (!isKeeper) {
        throw new Refusal('pollKeeperOnly');
      }
      if (poll.winner !== null && poll.winner !== option) {
        throw new Refusal('pollDecided');
      }
      if (!leadingOptions(poll).includes(option)) {
        throw new Refusal('pollNotTied');
      }
      tx.update(ref, { winner: option });
    }),
});
