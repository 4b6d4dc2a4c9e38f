import { pull, union, without } from 'es-toolkit';
import { collections } from '../../../domain';
import { saveName } from '../../../src/api/accounts';
import { freshId } from '../../testing';
import { writeTo } from '../ledger';
import { newcomer, type Circle, type Turn } from '../world';
import { atAnyTime, onEach } from './move';

const joined = ({ groups, phone }: Turn) =>
  groups.filter(({ memberIds }) => memberIds.includes(phone.uid));

const owned = (turn: Turn) =>
  joined(turn).filter(({ ownerId }) => ownerId === turn.phone.uid);

const others = (turn: Turn) =>
  without(turn.groups, ...joined(turn)).filter(
    ({ memberIds }) => memberIds.length > 0,
  );

const onMembersOf = (
  find: (turn: Turn) => Circle[],
  change: (turn: Turn, group: Circle) => Promise<void>,
) =>
  onEach(find, (turn, group) =>
    turn.oneAtATime([group.id], () => change(turn, group)),
  );

/** With no successor named, the longest-standing member takes over. */
function noteLeaving(
  { ledger, ballotPaths }: Turn,
  group: Circle,
  uid: string,
  successorId?: string,
) {
  group.memberIds = without(group.memberIds, uid);
  const [eldest] = group.memberIds;
  if (!eldest) {
    ledger.mayGo(path => path.includes(group.id) && !path.includes('/visits/'));
  } else if (group.ownerId === uid) {
    group.ownerId = successorId ?? eldest;
  }
  const ballots = [...ballotPaths].filter(
    path => path.includes(group.id) && path.endsWith(uid),
  );
  ledger.mayGo(path => ballots.includes(path));
}

export const createGroup = atAnyTime(({ phone, groups }) => {
  const id = freshId();
  return phone
    .call('createGroup', { groupId: id, type: 'custom' })
    .then(() =>
      groups.push({ id, ownerId: phone.uid, memberIds: [phone.uid] }),
    );
});

export const join = onMembersOf(others, async ({ phone, server }, group) => {
  const invite = (await server.db.groups().doc(group.id).get()).data();
  const code = invite?.inviteCode ?? '';
  if ((await phone.call('joinGroup', { code })).reply) {
    group.memberIds = union(group.memberIds, [phone.uid]);
  }
});

export const leave = onMembersOf(joined, async (turn, group) => {
  const { phone, dice } = turn;
  const [successorId] = dice.shuffle(without(group.memberIds, phone.uid));
  const request = { groupId: group.id, successorId };
  if (!(await phone.call('leaveGroup', request)).problem) {
    noteLeaving(turn, group, phone.uid, successorId);
  }
});

export const removeMember = onMembersOf(owned, async (turn, group) => {
  const memberId = turn.dice.pick(group.memberIds);
  const request = { groupId: group.id, memberId };
  if (!(await turn.phone.call('removeMember', request)).problem) {
    noteLeaving(turn, group, memberId);
  }
});

export const deleteGroup = onMembersOf(owned, async (turn, group) => {
  if (!(await turn.phone.call('deleteGroup', { groupId: group.id })).problem) {
    group.memberIds.forEach(uid => noteLeaving(turn, group, uid));
  }
});

export const renameGroup = onEach(owned, ({ phone }, { id: groupId }) =>
  phone.call('renameGroup', { groupId, name: freshId() }),
);

/** A name holds its owner's id, by which the audit finds any copy that outlives the account. */
export const rename = atAnyTime(({ phone }) => {
  const displayName = `${phone.uid} ${freshId().slice(0, 8)}`;
  return phone.request(
    backend => saveName(backend, phone.uid, displayName),
    writeTo(collections.users(), phone.uid, { displayName }),
  );
});

/** Someone new takes their place among the twenty. */
export const deleteAccount = atAnyTime(turn => {
  const { phone, phones, server, ledger } = turn;
  const groups = joined(turn);
  return turn.oneAtATime(
    groups.map(({ id }) => id),
    async () => {
      // A second try finds them signed out by the first.
      const { problem } = await phone.call('deleteAccount', {});
      if (!problem || problem.reason === 'signedOut') {
        await phone.switchOff();
        groups.forEach(group => noteLeaving(turn, group, phone.uid));
        ledger.mayGo(
          path => path.includes(phone.uid) && !/ballots|payments/.test(path),
        );
        turn.deletedUserIds.push(phone.uid);
        pull(phones, [phone]).push((await newcomer(server, ledger)).phone);
      }
    },
  );
});
