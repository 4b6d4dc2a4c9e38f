import assert from 'node:assert';
import { isEqual, noop, xor, xorWith } from 'es-toolkit';
import type { Group } from '../../domain';
import { recordsOf } from '../../functions/core/database';
import { CHAT_PAGE_SIZE, messagesFeed } from '../../src/api/chat';
import { myGroupsFeed } from '../../src/api/groups';
import { myOpenVotesFeed } from '../../src/api/votes';
import { eventually } from '../testing';
import { broken } from './broken';
import type { World } from './world';

type Records = { id: string }[];

const idsOf = (records: Records) => records.map(({ id }) => id);

const areSame = (shown: Records = [], due: Records) =>
  xor(idsOf(shown), idsOf(due)).length === 0;

/** The two SDKs round a stamp differently. */
const unstamped = (group: Group) => ({ ...group, updatedAt: 0 });

/** Each phone comes to show what the server holds, and nothing of a group that it left. */
export async function auditPhones({ server: { db }, phones, groups }: World) {
  const stored = recordsOf(await db.groups().get());
  const votes = recordsOf(await db.all('votes').get());
  const messages = recordsOf(await db.all('messages').get()).sort(
    (a, b) => b.createdAt - a.createdAt,
  );

  const faults = () =>
    phones.flatMap(({ uid, sees }) => {
      const mine = groups.filter(({ memberIds }) => memberIds.includes(uid));
      const isMine = ({ groupId }: { groupId: string }) =>
        idsOf(mine).includes(groupId);
      const chatOf = (id: string) =>
        messages
          .filter(message => message.groupId === id && isMine(message))
          .slice(0, CHAT_PAGE_SIZE);
      return broken(`The phone of ${uid}`, {
        'shows its groups': areSame(sees(myGroupsFeed(uid)), mine),
        'shows them as they now are':
          xorWith(
            (sees(myGroupsFeed(uid)) ?? []).map(unstamped),
            stored.filter(({ id }) => isMine({ groupId: id })).map(unstamped),
            isEqual,
          ).length === 0,
        'shows their open votes': areSame(
          sees(myOpenVotesFeed(uid)),
          votes.filter(vote => vote.status === 'open' && isMine(vote)),
        ),
        'holds their chats and no other': groups.every(({ id }) =>
          areSame(sees(messagesFeed(id)), chatOf(id)),
        ),
      });
    });

  await eventually(() => assert.equal(faults().length, 0)).catch(noop);
  return faults();
}
