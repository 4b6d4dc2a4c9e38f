import { Timestamp } from 'firebase-admin/firestore';
import {
  DAY,
  defaultFilters,
  type Filter,
  type Group,
  MINUTE,
  type VoteKey,
} from '../../domain';
import { Obstacle } from '../stack/command';
import { freshId, type TestPerson } from '../testing/people';
import type { Cast } from './cast';

export async function seedVotes({ server, center, people, groups }: Cast) {
  const { db, clock } = server;
  const { maya, jonas, priya, sam, alex } = people;

  async function start(
    group: Group,
    starter: TestPerson,
    filters?: Partial<Filter>,
  ) {
    const key = { groupId: group.id, voteId: freshId() };
    const { outcome } = await starter.call('startVote', {
      ...key,
      mode: 'swipe',
      // The seed runs at any hour.
      filters: {
        ...defaultFilters,
        openNow: false,
        fastFood: 'exclude',
        ...filters,
      },
      center,
      minutes: 120,
    });
    if (outcome !== 'started') {
      throw new Obstacle(
        'The seed found no restaurants: check TALLYFORK_CITY or GOOGLE_MAPS_API_KEY.',
      );
    }
    return key;
  }

  /** Each voter likes a different two thirds of the cards. */
  async function swipe(key: VoteKey, voters: TestPerson[], mood = 0) {
    const vote = await db.votes(key.groupId).doc(key.voteId).get();
    const placeIds = vote.data()?.placeIds ?? [];
    for (const [turn, { uid }] of voters.entries()) {
      await db.firestore.doc(db.ballots(key).doc(uid).path).set({
        voteId: key.voteId,
        userId: uid,
        swipes: Object.fromEntries(
          placeIds.map((id, card) => [
            id,
            ((card + 1) * (turn + 2) + mood) % 11 < 7,
          ]),
        ),
        castAt: clock.now(),
        submittedAt: Timestamp.fromMillis(clock.now()),
      });
    }
  }

  async function decide(daysAgo: number, ...vote: Parameters<typeof start>) {
    const [{ memberIds }, starter] = vote;
    clock.set(Date.now() - daysAgo * DAY);
    const key = await start(...vote);
    clock.advance(4 * MINUTE);
    await swipe(
      key,
      Object.values(people).filter(({ uid }) => memberIds.includes(uid)),
      daysAgo,
    );
    await starter.call('closeVote', key);
    clock.reset();
  }

  await decide(21, groups.crew, sam, { cuisines: ['mexican', 'pizza'] });
  await decide(16, groups.dateNight, maya, { cuisines: ['italian', 'french'] });
  await decide(14, groups.crew, priya, { cuisines: ['indian', 'thai'] });
  await decide(10, groups.family, sam, { cuisines: ['chinese', 'american'] });
  await decide(7, groups.crew, alex, { cuisines: ['japanese', 'vietnamese'] });
  await decide(3, groups.dateNight, jonas, { cuisines: ['korean', 'burgers'] });

  await swipe(await start(groups.crew, maya), [priya, sam, alex]);
}
