import assert from 'node:assert';
import { sum, sumBy } from 'es-toolkit';
import {
  eventually,
  type TestPerson,
  type TestServer,
} from '../../../dev/testing';
import { meterFeed } from '../../../dev/testing/meterFeed';
import { meterTriggers } from '../../../dev/testing/meterTriggers';
import type { VoteKey } from '../../../domain';
import { dinnerFeed } from '../../../src/api/dinners';
import { myGroupsFeed } from '../../../src/api/groups';
import {
  ballotsFeed,
  deckFeed,
  myOpenVotesFeed,
  pastVotesFeed,
  voteFeed,
} from '../../../src/api/votes';
import { crowdOf, openVote } from './openVote';

/** The listeners of a phone on the vote's screen, with the Votes tab and Home beneath it. The vote's bench counts them on real phones. */
async function openScreens({ uid, backend }: TestPerson, key: VoteKey) {
  const phone = await backend();
  const feeds = {
    groups: meterFeed(phone, myGroupsFeed(uid)),
    openVotes: meterFeed(phone, myOpenVotesFeed(uid)),
    pastVotes: meterFeed(phone, pastVotesFeed(key.groupId)),
    vote: meterFeed(phone, voteFeed(key)),
    deck: meterFeed(phone, deckFeed(key)),
    ballots: meterFeed(phone, ballotsFeed(key)),
  };
  const meters = Object.values(feeds);
  await eventually(() => assert(meters.every(({ data }) => data)));
  meters.forEach(meter => (meter.reads = 0));

  return async function readsUntilWinner() {
    const dinner = meterFeed(
      phone,
      dinnerFeed({ groupId: key.groupId, dinnerId: key.voteId }),
    );
    await eventually(() => {
      assert(dinner.data && feeds.groups.data?.[0]?.recentWinners.length);
      assert.equal(feeds.openVotes.data?.length, 0);
      assert.equal(feeds.pastVotes.data?.length, 1);
      assert.equal(
        feeds.ballots.data?.length,
        feeds.vote.data?.result?.ballotCount,
      );
    });
    const all = [...meters, dinner];
    all.forEach(meter => meter.stop());
    return sumBy(all, meter => meter.reads);
  };
}

/** Firestore use from the first ballot until every phone shows the winner, when people vote in turn. */
export async function costOfVote(server: TestServer, size: number) {
  const people = await crowdOf(server, size);
  const { key, cast, yesTo } = await openVote(server, people);
  const phones = await Promise.all(
    people.map(person => openScreens(person, key)),
  );

  const triggers = await meterTriggers(server);
  for (const [index, person] of people.entries()) {
    await cast(person, yesTo(0, index));
    await triggers.run();
  }
  const byFunctions = triggers.usage.others;
  const deliveries = await Promise.all(
    phones.map(readsUntilWinner => readsUntilWinner()),
  );

  return {
    listenerReads: sum(deliveries),
    functionReads: byFunctions.reads,
    writes: people.length + byFunctions.writes,
  };
}
