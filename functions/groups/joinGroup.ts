import {
  hasInviteExpired,
  isGroupFull,
  MINUTE,
  readInviteCode,
  Refusal,
} from '../../domain';
import { defineAction, type Caller } from '../core/feature';
import { spendAllowance } from '../core/rateLimit';
import type { Server } from '../core/server';
import { groupsWithCode } from './freshInvite';
import { addMember } from './membership';

const perPerson = {
  max: 10,
  per: 15 * MINUTE,
  message: 'Too many wrong codes. Try again in 15 minutes.',
};
// Accounts are free to make, so an address has a limit too, with room for a full table on one wifi.
const perAddress = { ...perPerson, max: 100 };

async function countGuesses(
  server: Server,
  { uid, ip }: Caller,
  count: number,
) {
  await spendAllowance(server, `inviteGuess/${uid}`, perPerson, count);
  await spendAllowance(server, `inviteGuess/${ip}`, perAddress, count);
}

export const joinGroup = defineAction('joinGroup', {
  async run(server, input, caller) {
    const code = readInviteCode(input.code);
    if (!code) {
      throw new Refusal('inviteNotValid');
    }
    // A guess is counted first and given back if right, so that a burst cannot outrun the count.
    await countGuesses(server, caller, 1);
    const [found] = (await groupsWithCode(server, code).get()).docs;
    if (!found) {
      throw new Refusal('inviteNotValid');
    }
    await countGuesses(server, caller, -1);

    await server.db.transaction(async tx => {
      const group = (await tx.get(found.ref)).data();
      if (group?.memberIds.includes(caller.uid)) {
        return;
      }
      if (group?.inviteCode !== code || hasInviteExpired(group, server.now())) {
        throw new Refusal('inviteNotValid');
      }
      if (isGroupFull(group)) {
        throw new Refusal('groupFull');
      }
      await addMember(server, tx, group, caller.uid);
    });
    return { groupId: found.id };
  },
});
