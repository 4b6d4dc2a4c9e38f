import { sumBy, zipObject } from 'es-toolkit';
import fc from 'fast-check';
import { scoreVote } from './scoring';
import { countVote, settleCandidates, tieAtTop } from './ties';

const place = (placeId, rating = 4, distanceKm = 1) => ({
  placeId,
  rating,
  distanceKm,
});
const [a, b, c, d] = ['a', 'b', 'c', 'd'].map(id => place(id));
const yesTo = (...liked) => ({
  swipes: Object.fromEntries(
    ['a', 'b', 'c', 'd'].map(id => [id, liked.includes(id)]),
  ),
});
const swipeVote = (places, ...ballots) => ({ mode: 'swipe', places, ballots });
const orderOf = tally => scoreVote(tally).map(({ placeId }) => placeId);
const candidatesOf = tally =>
  settleCandidates(
    { placeIds: tally.places.map(({ placeId }) => placeId) },
    countVote(tally),
  );

describe('scores', () => {
  test('a swipe score is the share of ballots that said yes', () => {
    const ballots = [yesTo('b'), yesTo('b', 'c'), yesTo('b'), yesTo()];
    expect(scoreVote(swipeVote([a, b, c], ...ballots))).toEqual([
      { placeId: 'b', score: 0.75 },
      { placeId: 'c', score: 0.25 },
      { placeId: 'a', score: 0 },
    ]);
  });

  test('first of ten earns 9 points and last earns none', () => {
    const ranking = [...'jihgfedcba'];
    const places = ranking.map(id => place(id));
    const standings = scoreVote({
      mode: 'rank',
      places,
      ballots: [{ ranking }],
    });
    expect(standings.at(0)).toEqual({ placeId: 'j', score: 9 });
    expect(standings.at(-1)).toEqual({ placeId: 'a', score: 0 });
  });

  test.each(['swipe', 'rank'])('with no %s ballots every score is 0', mode => {
    expect(scoreVote({ mode, places: [b, a], ballots: [] })).toEqual([
      { placeId: 'a', score: 0 },
      { placeId: 'b', score: 0 },
    ]);
  });

  test('a ranking earns nothing by repeating a place or naming a stranger', () => {
    const ballots = [{ ranking: ['x', 'b', 'b', 'a'] }];
    expect(scoreVote({ mode: 'rank', places: [a, b, c], ballots })).toEqual([
      { placeId: 'b', score: 2 },
      { placeId: 'a', score: 1 },
      { placeId: 'c', score: 0 },
    ]);
  });
});

describe('ties', () => {
  test.each([
    ['rating', place('b', 4.6, 9), place('a', 4.5, 1)],
    ['rating', place('b', 1, 9), { placeId: 'a', distanceKm: 1 }],
    ['distance', place('b', 4.5, 0.4), place('a', 4.5, 0.5)],
    ['order', a, b],
  ])('a tie is broken by %s', (tieBreak, winner, loser) => {
    const tally = swipeVote([loser, c, winner], yesTo('a', 'b'));
    expect(tieAtTop(countVote(tally))).toEqual({
      placeIds: [winner.placeId, loser.placeId],
      tieBreak,
    });
  });

  test('ids are compared the same way in every language', () => {
    const places = ['a', '_', 'Z'].map(id => place(id));
    expect(orderOf(swipeVote(places))).toEqual(['Z', '_', 'a']);
  });

  test('a tie for second place is no tie', () => {
    expect(tieAtTop(countVote(swipeVote([a, b, c], yesTo('c'))))).toBeNull();
  });

  test('when nobody voted there is no tie to show, but the tie-break names a winner', () => {
    const count = countVote(swipeVote([a, place('b', 5)], { satOut: true }));
    expect(tieAtTop(count)).toBeNull();
    expect(count).toMatchObject({ ballotCount: 0, tieBreak: 'rating' });
    expect(count.standings[0].placeId).toBe('b');
  });
});

describe('Settle It draws among', () => {
  const places = [d, c, b, place('a', 5)];

  test.each([
    ['the top scorers, whatever their ratings', [yesTo('a', 'd')], ['a', 'd']],
    ['the clear leader alone', [yesTo('c')], ['c']],
    ['the first three cards when nobody voted', [], ['d', 'c', 'b']],
    ['the first three when all sat out', [{ satOut: true }], ['d', 'c', 'b']],
    ['every place when nobody said yes', [yesTo()], ['a', 'b', 'c', 'd']],
  ])('%s', (_, ballots, candidates) => {
    expect(candidatesOf(swipeVote(places, ...ballots))).toEqual(candidates);
  });
});

describe('in any vote', () => {
  const shuffled = items =>
    fc.shuffledSubarray(items, { minLength: items.length });
  const anyPlace = fc.record({
    placeId: fc.stringMatching(/^[\w-]{1,4}$/),
    rating: fc.constantFrom(undefined, 3.9, 4.5),
    distanceKm: fc.constantFrom(0.3, 1.2),
  });
  const anyBallot = (mode, ids) =>
    mode === 'rank'
      ? shuffled(ids).map(ranking => ({ ranking }))
      : fc
          .tuple(...ids.map(() => fc.boolean()))
          .map(answers => ({ swipes: zipObject(ids, answers) }));
  const anyTally = fc
    .record({
      mode: fc.constantFrom('swipe', 'rank'),
      places: fc.uniqueArray(anyPlace, {
        selector: ({ placeId }) => placeId,
        minLength: 1,
        maxLength: 10,
      }),
    })
    .chain(({ mode, places }) =>
      fc
        .array(
          anyBallot(
            mode,
            places.map(({ placeId }) => placeId),
          ),
        )
        .map(ballots => ({ mode, places, ballots })),
    );
  const always = (input, check) =>
    fc.assert(fc.property(input, check), { seed: 11, numRuns: 300 });

  test('the order of cards and ballots changes nothing', () => {
    const withShuffle = anyTally.chain(tally =>
      fc.tuple(
        fc.constant(tally),
        shuffled(tally.places),
        shuffled(tally.ballots),
      ),
    );
    always(withShuffle, ([tally, places, ballots]) => {
      expect(scoreVote({ ...tally, places, ballots })).toEqual(
        scoreVote(tally),
      );
    });
  });

  test('every place stands once, and none below a lower score', () => {
    always(anyTally, tally => {
      const scores = scoreVote(tally).map(({ score }) => score);
      expect(scores).toEqual(scores.toSorted((x, y) => y - x));
      expect(orderOf(tally).sort()).toEqual(
        tally.places.map(({ placeId }) => placeId).sort(),
      );
    });
  });

  test('every yes and every point is counted exactly once', () => {
    always(anyTally, tally => {
      const { mode, places, ballots } = tally;
      const given = sumBy(ballots, ({ swipes }) =>
        mode === 'rank'
          ? (places.length * (places.length - 1)) / 2
          : Object.values(swipes).filter(Boolean).length / ballots.length,
      );
      expect(sumBy(scoreVote(tally), ({ score }) => score)).toBeCloseTo(given);
    });
  });

  test('sitting out changes nothing', () => {
    always(anyTally, tally => {
      const ballots = [{ satOut: true }, ...tally.ballots];
      expect(countVote({ ...tally, ballots })).toEqual(countVote(tally));
    });
  });

  test('one more ballot for the winner leaves it the clear leader', () => {
    always(anyTally, tally => {
      const [winner, ...rest] = orderOf(tally);
      const support =
        tally.mode === 'rank'
          ? { ranking: [winner, ...rest.reverse()] }
          : { swipes: { [winner]: true } };
      const ballots = [...tally.ballots, support];
      expect(candidatesOf({ ...tally, ballots })).toEqual([winner]);
    });
  });

  test('Settle It can pick any top scorer and no other place', () => {
    always(
      anyTally.filter(({ ballots }) => ballots.length > 0),
      tally => {
        const standings = scoreVote(tally);
        const candidates = candidatesOf(tally);
        for (const { placeId, score } of standings) {
          expect(candidates.includes(placeId)).toBe(
            score === standings[0].score,
          );
        }
      },
    );
  });
});
