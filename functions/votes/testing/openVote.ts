import assert from 'node:assert';
import { range } from 'es-toolkit';
import {
  freshId,
  type TestPerson,
  type TestServer,
} from '../../../dev/testing';
import {
  defaultFilters,
  type Choice,
  type News,
  type RequestOf,
  type VoteKey,
} from '../../../domain';
import { sendBallot } from '../../../src/api/ballots';
import { recordsOf } from '../../core/database';

type VoteRequest = RequestOf<'startVote'>;

export const crowdOf = (server: TestServer, size: number) =>
  server.people(...range(size).map(n => `Diner ${n + 1}`));

/** Ignores opening hours, so it finds places at any time of day. */
export const voteRequest = (
  groupId: string,
  changes?: Partial<VoteRequest>,
): VoteRequest => ({
  groupId,
  voteId: freshId(),
  mode: 'swipe',
  filters: { ...defaultFilters, openNow: false },
  center: { lat: 37.7599, lng: -122.4148 },
  minutes: 30,
  ...changes,
});

/** What the server holds about one vote. */
export function recordsOfVote({ db }: TestServer, key: VoteKey) {
  const { groupId, voteId } = key;
  return {
    vote: async () => (await db.votes(groupId).doc(voteId).get()).data(),
    deck: async () => (await db.decks(groupId).doc(voteId).get()).data(),
    dinner: async () => (await db.dinners(groupId).doc(voteId).get()).data(),
    group: async () => (await db.groups().doc(groupId).get()).data(),
    ballots: async () => recordsOf(await db.ballots(key).get()),
    async news(type: News['type']) {
      const messages = await db.messages(groupId).orderBy('createdAt').get();
      return recordsOf(messages).filter(({ news }) => news?.type === type);
    },
  };
}

export async function openVoteIn(
  server: TestServer,
  groupId: string,
  starter: TestPerson,
  changes?: Partial<VoteRequest>,
) {
  const request = voteRequest(groupId, changes);
  const key = { groupId, voteId: request.voteId };
  const stored = recordsOfVote(server, key);
  await starter.call('startVote', request);
  const vote = await stored.vote();
  assert(vote?.status === 'open', 'The vote did not open');
  const { placeIds } = vote;

  return {
    key,
    placeIds,
    stored,
    /** A swipe ballot that likes the cards at these positions. */
    yesTo: (...positions: number[]): Choice => ({
      swipes: Object.fromEntries(
        placeIds.map((id, position) => [id, positions.includes(position)]),
      ),
    }),
    /** From the person's own phone, through the rules. */
    cast: async (person: TestPerson, choice: Choice, castAt = Date.now()) =>
      sendBallot(await person.backend(), person.uid, {
        ...key,
        choice,
        castAt,
      }),
    fireTrigger: ({ uid }: TestPerson) =>
      server.fire('closeOnLastBallot', { ...key, userId: uid }),
  };
}

/** A new group of these people, with a vote that the first of them started. */
export async function openVote(
  server: TestServer,
  people: TestPerson[],
  changes?: Partial<VoteRequest>,
) {
  const [starter] = people;
  assert(starter, 'A vote needs a starter');
  return openVoteIn(server, (await server.group(people)).id, starter, changes);
}
