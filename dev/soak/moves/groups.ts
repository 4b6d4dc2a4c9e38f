import { union, without } from 'es-toolkit';
import { collections, type Group } from '../../../domain';
import { myGroupsFeed } from '../../../src/api/groups';
import { queueMessage } from '../../../src/chat/composer/queueMessage';
import { favouriteChanged } from '../../../src/favourites/changes';
import { freshId } from '../../testing';
import { writeTo } from '../ledger';
import type { Move, Turn } from '../world';

/** A move that can be made on each of the things that `find` gives. */
export const onEach =
  <Item>(
    find: (turn: Turn) => Item[] | undefined,
    play: (turn: Turn, item: Item) => unknown,
  ): Move =>
  turn =>
    (find(turn) ?? []).map(item => () => play(turn, item));

export const myGroups = ({ phone }: Turn): Group[] =>
  phone.sees(myGroupsFeed(phone.uid)) ?? [];

export const join = onEach(
  ({ groups, phone }) =>
    groups.filter(({ memberIds }) => !memberIds.includes(phone.uid)),
  async ({ phone }, group) => {
    const { reply } = await phone.call('joinGroup', { code: group.inviteCode });
    if (reply) {
      group.memberIds = union(group.memberIds, [phone.uid]);
    }
  },
);

export const leave = onEach(
  ({ groups, phone: { uid } }) =>
    groups.filter(
      ({ memberIds, ownerId }) => memberIds.includes(uid) && ownerId !== uid,
    ),
  async ({ phone, ledger, ballotPaths }, group) => {
    const { problem } = await phone.call('leaveGroup', { groupId: group.id });
    if (!problem) {
      group.memberIds = without(group.memberIds, phone.uid);
      [...ballotPaths]
        .filter(path => path.includes(group.id) && path.endsWith(phone.uid))
        .forEach(path => ledger.excuse({ path, content: null }));
    }
  },
);

export const say = onEach(myGroups, ({ phone }, { id: groupId }) => {
  const body = `Message ${freshId()}`;
  phone.post(
    dispatch => dispatch(queueMessage(groupId, body)),
    id =>
      writeTo(collections.messages(groupId), id, { body, senderId: phone.uid }),
  );
});

export const favour = onEach(
  () => ['cafe', 'diner', 'tavern'],
  ({ phone, dice }, placeId) => {
    const addedAt = dice.chance(0.6) ? Date.now() : null;
    const content = addedAt ? { addedAt } : null;
    phone.post(
      dispatch => dispatch(favouriteChanged({ placeId, addedAt })),
      () => writeTo(collections.favourites(phone.uid), placeId, content),
    );
  },
);
