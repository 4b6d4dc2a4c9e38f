import { outboxSlice } from '../store/outbox/outboxSlice';
import { favouriteChanged, withUnsent } from './changes';

const stored = [
  { placeId: 'new', addedAt: 30 },
  { placeId: 'middle', addedAt: 20 },
  { placeId: 'old', addedAt: 10 },
];

const outboxAfter = (...changes) =>
  changes
    .map(([placeId, addedAt]) => favouriteChanged({ placeId, addedAt }))
    .reduce(outboxSlice.reducer, { items: [] }).items;

const shown = outbox => withUnsent(stored, outbox).map(({ id }) => id);

test('a change shows before the server has it', () => {
  expect(shown(outboxAfter(['added', 40], ['middle', null]))).toEqual([
    'added',
    'new',
    'old',
  ]);
});

test('an undo puts a favourite back where it was, and only it is sent', () => {
  const outbox = outboxAfter(['middle', null], ['middle', 20]);
  expect(shown(outbox)).toEqual(['new', 'middle', 'old']);
  expect(outbox).toHaveLength(1);
});

test('a refused change is not shown as made', () => {
  const refused = outboxAfter(['added', 40], ['old', null]).map(item => ({
    ...item,
    problem: { reason: 'notAllowed' },
  }));
  expect(shown(refused)).toEqual(['new', 'middle', 'old']);
});
