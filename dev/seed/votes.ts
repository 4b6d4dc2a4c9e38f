import { partition } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import {
  defaultFilters,
  MINUTE,
  type Filter,
  type Group,
  type VoteKey,
  type VoteMode,
} from '../../domain';
import { Obstacle } from '../stack/command';
import { freshId, type TestPerson } from '../testing/people';
import type { Cast } from './cast';
import { backAt, daysAgo, weeksAgo } from './past';

interface Evening {
  group: Group;
  starter: TestPerson;
  at: number;
  cuisines?: Filter['cuisines'];
  mode?: VoteMode;
  /** Each voter with the cards they like, by position on the ballot. */
  likes: [TestPerson, number[]][];
}

export async function seedVotes({ server, center, people, groups }: Cast) {
  const { db } = server;
  const { maya, jonas, priya, sam, alex } = people;

  async function start({
    group,
    starter,
    cuisines = [],
    mode = 'swipe',
  }: Evening) {
    const key = { groupId: group.id, voteId: freshId() };
    const { outcome } = await starter.call('startVote', {
      ...key,
      mode,
      // The seed runs at any hour.
      filters: {
        ...defaultFilters,
        openNow: false,
        fastFood: 'exclude',
        cuisines,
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

  async function castBallots(key: VoteKey, { likes, mode, at }: Evening) {
    const vote = await db.votes(key.groupId).doc(key.voteId).get();
    const placeIds = vote.data()?.placeIds ?? [];
    for (const [{ uid }, liked] of likes) {
      const isLiked = (id: string) => liked.includes(placeIds.indexOf(id));
      await db.firestore.doc(db.ballots(key).doc(uid).path).set({
        voteId: key.voteId,
        userId: uid,
        ...(mode === 'rank'
          ? { ranking: partition(placeIds, isLiked).flat() }
          : {
              swipes: Object.fromEntries(placeIds.map(id => [id, isLiked(id)])),
            }),
        castAt: at + MINUTE,
        submittedAt: Timestamp.fromMillis(at + MINUTE),
      });
    }
  }

  async function open(evening: Evening) {
    const key = await backAt(server, evening.at, () => start(evening));
    await castBallots(key, evening);
    return key;
  }

  async function decide(ending: 'closeVote' | 'settleVote', evening: Evening) {
    const key = await open(evening);
    await backAt(server, evening.at + 4 * MINUTE, () =>
      evening.starter.call(ending, key),
    );
  }

  await decide('closeVote', {
    group: groups.crew,
    starter: sam,
    at: weeksAgo(2, 'Thursday', 18),
    cuisines: ['mexican', 'pizza'],
    likes: [
      [maya, [0, 1]],
      [jonas, [1, 2]],
      [priya, [3]],
      [sam, [0, 1, 4]],
      [alex, [2, 5]],
    ],
  });
  await decide('closeVote', {
    group: groups.crew,
    starter: priya,
    at: weeksAgo(1, 'Thursday', 18),
    cuisines: ['indian', 'thai'],
    mode: 'rank',
    likes: [
      [maya, [1, 2]],
      [jonas, [2, 4]],
      [priya, [0, 2]],
      [sam, [3]],
      [alex, [2, 5]],
    ],
  });
  await decide('closeVote', {
    group: groups.crew,
    starter: alex,
    at: weeksAgo(0, 'Thursday', 18),
    cuisines: ['japanese', 'vietnamese'],
    likes: [
      [maya, [0, 1]],
      [jonas, [1, 3]],
      [priya, [1, 2]],
      [sam, [1]],
      [alex, [0, 1, 2]],
    ],
  });
  await decide('closeVote', {
    group: groups.family,
    starter: sam,
    at: weeksAgo(1, 'Sunday', 12),
    cuisines: ['chinese', 'american'],
    likes: [
      [sam, [0, 2]],
      [maya, [0, 1]],
      [alex, [3]],
    ],
  });
  await decide('settleVote', {
    group: groups.dateNight,
    starter: maya,
    at: daysAgo(16, 19),
    cuisines: ['italian', 'french'],
    likes: [
      [maya, [0]],
      [jonas, [1]],
    ],
  });
  await decide('closeVote', {
    group: groups.dateNight,
    starter: jonas,
    at: daysAgo(3, 19),
    cuisines: ['korean', 'burgers'],
    likes: [
      [maya, [0, 2]],
      [jonas, [0, 1]],
    ],
  });

  await open({
    group: groups.crew,
    starter: maya,
    at: Date.now() - 5 * MINUTE,
    likes: [
      [priya, [1, 2, 4, 6]],
      [sam, [0, 3, 4]],
      [alex, [0, 1, 4, 5, 8]],
    ],
  });
}
