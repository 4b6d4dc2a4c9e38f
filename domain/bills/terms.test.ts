import { likelySharers } from './likelySharers';
import { typedTermsSchema } from './terms';

const read = changes =>
  typedTermsSchema('EUR').safeParse({
    mode: 'equal',
    total: '12,50 €',
    tipPct: '',
    currency: 'EUR',
    userIds: ['a'],
    ...changes,
  });

test.each([
  ['', 0],
  ['18', 18],
  ['12,5 %', 12.5],
  ['１５％', 15],
  ['%10', 10],
])('a tip typed as %j is %d percent', (text, tipPct) => {
  expect(read({ tipPct: text }).data).toMatchObject({ total: 1250, tipPct });
});

test.each(['-5', '101', 'ten', '1,000', '.', '$5'])(
  'a tip of %j is refused',
  tipPct => {
    expect(read({ tipPct }).error.issues).toMatchObject([
      { path: ['tipPct'], message: expect.stringContaining('0 to 100') },
    ]);
  },
);

test('each fault in an item is named at its own field', () => {
  const items = [{ name: 'Wine', amount: '1.234', userIds: [] }];
  expect(read({ mode: 'itemised', items }).error.issues).toMatchObject([
    {
      path: ['items', 0, 'amount'],
      message: expect.stringContaining('two amounts'),
    },
    { path: ['items', 0, 'userIds'], message: 'Choose who had this' },
  ]);
});

test('the creator and the members who went start out ticked', () => {
  const dinner = { rsvps: {}, diners: { b: {}, gone: {} }, onTheWay: { d: 1 } };
  expect(likelySharers(['a', 'b', 'c', 'd'], 'a', dinner)).toEqual([
    'a',
    'b',
    'd',
  ]);
});

test('everyone starts out ticked when nobody else is known to have gone', () => {
  expect(likelySharers(['a', 'b'], 'a')).toEqual(['a', 'b']);
});

test('a voter starts out ticked, unless they sat out or said that they are not going', () => {
  const dinner = { diners: {}, onTheWay: {}, rsvps: { c: 'notGoing' } };
  const ballots = [
    { userId: 'b', swipes: {} },
    { userId: 'c', swipes: {} },
    { userId: 'd', satOut: true },
  ];
  expect(likelySharers([...'abcde'], 'a', dinner, ballots)).toEqual(['a', 'b']);
});
