import { cuisineLabel, cuisines } from '../places/cuisines';
import { cuisinesNamedIn } from './followUp';
import { pollDraftSchema } from './requests';
import { leadingOptions, tallyPoll } from './results';

const options = ['Friday', 'Saturday', 'Sunday'];

test('each option has its voters and its share', () => {
  expect(
    tallyPoll({ options, votes: { a: 0, b: 2, c: 0, d: 0 } }),
  ).toMatchObject([
    { voterIds: ['a', 'c', 'd'], share: 0.75, isLeading: true },
    { voterIds: [], share: 0, isLeading: false },
    { voterIds: ['b'], share: 0.25, isLeading: false },
  ]);
});

test('tied options all lead, and with no answers none does', () => {
  expect(leadingOptions({ options, votes: { a: 2, b: 1 } })).toEqual([1, 2]);
  expect(leadingOptions({ options, votes: {} })).toEqual([]);
});

test.each(cuisines)('an option may name %s', cuisine => {
  expect(cuisinesNamedIn(cuisineLabel(cuisine))).toEqual([cuisine]);
});

test.each([
  ['TACOS!! 🌮', ['mexican']],
  ['sushi or ramen', ['japanese']],
  ['Pizza, then a burger', ['pizza', 'burgers']],
  ['Dim sum on Friday', ['chinese']],
  ['Korean barbecue', ['korean']],
  ['Anything but sushi', []],
  ['Friday', []],
  ['🍕', []],
])('“%s” names %j', (option, named) => {
  expect(cuisinesNamedIn(option)).toEqual(named);
});

const check = typed =>
  pollDraftSchema.safeParse({
    question: 'When?',
    minutes: 60,
    followUp: 'none',
    options: typed,
  });

test('options are trimmed, and blank ones dropped', () => {
  expect(check([' Friday ', '  ', 'Sunday']).data.options).toEqual([
    'Friday',
    'Sunday',
  ]);
});

test.each([
  [['Friday', ' '], [1], 'Give at least two options'],
  [['Friday'], [1], 'Give at least two options'],
  [['Dim sum', 'Thai', ' dim  SUM'], [2], 'That’s already an option'],
  [['a'.repeat(41), 'b'], [0], 'Keep it to 40 characters'],
  [[...'abcdefg'], [], 'A poll has up to 6 options'],
])('%j is refused beside the field at fault', (typed, place, message) => {
  expect(check(typed).error.issues).toMatchObject([
    { path: ['options', ...place], message },
  ]);
});
