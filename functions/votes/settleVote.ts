import { defineAction } from '../core/feature';
import { concludeVote } from './concludeVote';

export const settleVote = defineAction('settleVote', {
  run: (server, key, { uid }) =>
    concludeVote(server, key, { uid, to: 'settle' }),
});
