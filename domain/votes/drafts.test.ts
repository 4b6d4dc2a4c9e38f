import {
  blankDraft,
  choiceFrom,
  mergeDrafts,
  nextCard,
  withoutLastSwipe,
  withRanking,
  withSwipe,
} from './drafts';

const vote = { mode: 'swipe', placeIds: ['c', 'a', 'b'] };
const rankVote = { ...vote, mode: 'rank' };
const blank = blankDraft('crew');
const oneIn = withSwipe(blank, 'c', true, 100);
const twoIn = withSwipe(oneIn, 'a', false, 200);

test('cards come in the ballot’s order, and a no is an answer', () => {
  expect([blank, oneIn, twoIn].map(draft => nextCard(vote, draft))).toEqual([
    'c',
    'a',
    'b',
  ]);
});

test('only a finished draft can be submitted', () => {
  expect(choiceFrom(vote, twoIn)).toBeUndefined();
  expect(choiceFrom(vote, withSwipe(twoIn, 'b', true, 300))).toEqual({
    swipes: { c: true, a: false, b: true },
  });
});

test('a place that is not on the ballot is never submitted', () => {
  const swipes = { a: true, b: true, c: false };
  const draft = { swipes: { ...swipes, x: true }, ranking: ['x', 'b', 'b'] };
  expect(choiceFrom(vote, draft)).toEqual({ swipes });
  expect(choiceFrom(rankVote, draft)).toEqual({ ranking: ['b', 'c', 'a'] });
});

test('an untouched list is submitted in the ballot’s order', () => {
  expect(choiceFrom(rankVote, blank)).toEqual({ ranking: ['c', 'a', 'b'] });
});

test('undo brings back the last card, and stops at the first', () => {
  expect(withoutLastSwipe(vote, twoIn, 300).swipes).toEqual({ c: true });
  expect(withoutLastSwipe(vote, blank, 300)).toBe(blank);
});

describe('merging', () => {
  test('a widget that went on from an old copy loses none of the phone’s swipes', () => {
    const widget = withSwipe(blank, 'c', false, 300);
    expect(mergeDrafts(twoIn, widget)).toMatchObject({
      swipes: { c: false, a: false },
      updatedAt: 300,
    });
  });

  test('an undone swipe stays undone, even if the clock was set back', () => {
    const undone = withoutLastSwipe(vote, twoIn, 50);
    expect(mergeDrafts(undone, twoIn).swipes).toEqual({ c: true });
  });

  test('the later of two rankings is kept whole', () => {
    const early = withRanking(blank, ['a', 'b', 'c'], 100);
    const late = withRanking(blank, ['b', 'c', 'a'], 200);
    expect(mergeDrafts(early, late)).toEqual(late);
    expect(mergeDrafts(late, early)).toEqual(late);
  });
});
