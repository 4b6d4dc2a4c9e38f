import { range } from 'es-toolkit';
import { keyOf } from '../../api/feeds';
import { myGroupsFeed } from '../../api/groups';
import { myOpenVotesFeed, voteFeed } from '../../api/votes';
import { keptFeedsSchema } from './keptFeeds';

test('a long session’s votes push out the oldest of their kind, and never what Home shows', () => {
  const home = [myGroupsFeed('maya'), myOpenVotesFeed('maya')].map(keyOf);
  const votes = range(200).map(n =>
    keyOf(voteFeed({ groupId: 'crew', voteId: `v${n}` })),
  );
  const { copies } = keptFeedsSchema.parse({
    copies: Object.fromEntries(
      [...home, ...votes].map((key, at) => [key, { data: null, at }]),
    ),
  });

  expect(new Set(Object.keys(copies))).toEqual(
    new Set([...home, ...votes.slice(50)]),
  );
});
