import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { scoreVote } from './scoring';

// Real elections with totals counted elsewhere. Their licence keeps them out of this repository.
const folder = process.env.TALLYFORK_BALLOTS;
const testIfGiven = folder ? test : test.skip;

testIfGiven(
  'the real elections in TALLYFORK_BALLOTS get their known totals',
  () => {
    const files = readdirSync(folder).filter(name => name.endsWith('.json'));
    expect(files).not.toEqual([]);

    for (const file of files) {
      const { mode, items, ballots, expected } = JSON.parse(
        readFileSync(join(folder, file), 'utf8'),
      );
      const choiceOf = ({ ranking, yes }) =>
        ranking
          ? { ranking }
          : {
              swipes: Object.fromEntries(
                items.map(id => [id, yes.includes(id)]),
              ),
            };
      const totals = expected.borda ?? expected.yesShare;

      expect(
        scoreVote({
          mode,
          places: items.map(placeId => ({ placeId, distanceKm: 1 })),
          ballots: ballots.flatMap(cast =>
            Array(cast.count).fill(choiceOf(cast)),
          ),
        }),
      ).toEqual(
        expected.order.map(placeId => ({
          placeId,
          score: expect.closeTo(totals[placeId], 5),
        })),
      );
    }
  },
);
