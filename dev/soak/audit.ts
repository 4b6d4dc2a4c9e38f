import { countBy, isEqual, sumBy, xor } from 'es-toolkit';
import { hasOpened } from '../../domain';
import { recordsOf } from '../../functions/core/database';
import type { Server } from '../../functions/core/server';
import { auditPlaces } from './auditPlaces';
import { auditPlans } from './auditPlans';
import { auditVotes } from './auditVotes';
import { broken } from './broken';
import type { Circle, World } from './world';

type GroupAudit = (server: Server, group: Circle) => Promise<string[]>;

const auditMembers: GroupAudit = async ({ db }, { id, ownerId, memberIds }) => {
  const users = recordsOf(await db.users().get());
  const stored = (await db.groups().doc(id).get()).data();
  const votes = recordsOf(await db.votes(id).get());
  const hasThem = (ids: string[] = []) =>
    isEqual(ids.toSorted(), memberIds.toSorted());
  return broken(`Group ${id}`, {
    'has those who joined and did not leave': hasThem(stored?.memberIds),
    'has a name for each of them': hasThem(Object.keys(stored?.members ?? {})),
    'calls them what they call themselves': users
      .filter(user => memberIds.includes(user.id))
      .every(
        user => stored?.members[user.id]?.displayName === user.displayName,
      ),
    'is owned by whoever it was last handed to':
      !stored || stored.ownerId === ownerId,
    'lets just them vote': votes.every(
      vote => vote.status !== 'open' || hasThem(vote.memberIds),
    ),
  });
};

const auditSplits: GroupAudit = async ({ db }, { id: groupId, memberIds }) => {
  const splits = recordsOf(await db.splits(groupId).get());
  const faults = splits.map(async split => {
    const { id: splitId, total, tipPct, shares, creatorId } = split;
    const marks = recordsOf(await db.payments({ groupId, splitId }).get());
    const owing = split.debtorIds.filter(
      id => !marks.some(({ userId, paid }) => paid && userId === id),
    );
    const involved = owing.length > 0 ? [creatorId, ...owing] : [];
    return broken(`Split ${splitId}`, {
      'adds up':
        sumBy(shares, ({ amount }) => amount) ===
        total + Math.round((total * tipPct) / 100),
      'has whole shares': shares.every(
        ({ amount }) => Number.isInteger(amount) && amount >= 0,
      ),
      'shows each paid mark': shares.every(
        ({ userId, paid }) => paid !== owing.includes(userId),
      ),
      'is settled when nobody owes': split.isSettled === (owing.length === 0),
      'is open for the members in it':
        xor(
          split.openFor,
          involved.filter(id => memberIds.includes(id)),
        ).length === 0,
    });
  });
  return (await Promise.all(faults)).flat();
};

const auditPolls: GroupAudit = async ({ db, now }, { id: groupId }) => {
  const polls = recordsOf(await db.polls(groupId).get());
  const members = (await db.groups().doc(groupId).get()).data()?.members ?? {};
  const faults = polls.map(async ({ id: pollId, ...poll }) => {
    const answers = recordsOf(await db.answers({ groupId, pollId }).get());
    const wasAway = (userId: string) =>
      (members[userId]?.joinedAt ?? Infinity) > poll.createdAt;
    return broken(
      `Poll ${pollId}`,
      poll.status === 'open'
        ? { 'has time left': poll.deadline > now() }
        : {
            'counts each member’s answer': answers.every(
              ({ userId, option }) =>
                userId in poll.votes
                  ? poll.votes[userId] === option
                  : wasAway(userId),
            ),
          },
    );
  });
  return (await Promise.all(faults)).flat();
};

const auditChat: GroupAudit = async ({ db }, { id }) => {
  const [messages, votes, polls, splits, plans] = await Promise.all([
    db.messages(id).get().then(recordsOf),
    db.votes(id).get().then(recordsOf),
    db.polls(id).get().then(recordsOf),
    db.splits(id).get().then(recordsOf),
    db.events(id).get().then(recordsOf),
  ]);
  const news = messages.flatMap(message => message.news ?? []);
  const told = (type: string, about: { id: string }) =>
    news.filter(
      item => item.type === type && Object.values(item).includes(about.id),
    ).length;
  const said = countBy(
    messages.filter(({ kind }) => kind === 'text' || kind === 'onMyWay'),
    message => JSON.stringify([message.senderId, message.body, message.news]),
  );
  return broken(`The chat of ${id}`, {
    'has nothing twice': Object.values(said).every(times => times === 1),
    'tells of each poll once': polls.every(poll => told('poll', poll) === 1),
    'tells of each bill once': splits.every(bill => told('bill', bill) === 1),
    'tells of each plan once': plans.every(plan => told('plan', plan) === 1),
    'tells of each vote once': votes.every(
      vote => told('voteStarted', vote) === Number(hasOpened(vote)),
    ),
    'tells of each close, draw and switch': votes.every(vote => {
      const moments = [vote.result?.closedAt, vote.draw?.drawnAt];
      return (
        told('winner', vote) ===
        new Set(moments.filter(Boolean)).size + vote.passedOver.length
      );
    }),
  });
};

const ofEachGroup = [
  auditMembers,
  auditSplits,
  auditPolls,
  auditPlans,
  auditChat,
];

/** All that is wrong in the database, once the phones and the triggers have finished. */
export async function audit({ server, ledger, groups }: World) {
  const faults = await Promise.all([
    ledger.faults(server),
    auditVotes(server),
    auditPlaces(server),
    ...groups
      .filter(({ memberIds }) => memberIds.length > 0)
      .flatMap(group => ofEachGroup.map(check => check(server, group))),
  ]);
  return faults.flat();
}
