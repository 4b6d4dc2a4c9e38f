import { MINUTE, readInviteCode, Refusal } from '../../domain';
import { recordsOf } from '../core/database';
import type { Caller } from '../core/feature';
import { spendAllowance } from '../core/rateLimit';
import type { Server } from '../core/server';
import { groupsWithCode } from './freshInvite';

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

/** The group whose code is in this text. A wrong code counts against the caller. */
export async function findByCode(server: Server, text: string, caller: Caller) {
  const code = readInviteCode(text);
  if (!code) {
    throw new Refusal('inviteNotValid');
  }
  // A guess is counted first and given back if right, so that a burst cannot outrun the count.
  await countGuesses(server, caller, 1);
  const [group] = recordsOf(await groupsWithCode(server, code).get());
  if (!group) {
    throw new Refusal('inviteNotValid');
  }
  await countGuesses(server, caller, -1);
  return group;
}
