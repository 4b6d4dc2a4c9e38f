import { isEqual, sortBy, uniqBy } from 'es-toolkit';
import { collections } from '../../domain';
import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { appQueries, serverQueries } from './queries';

// The emulator needs no index, so a missing one would first fail in production.

const isRange = operator =>
  ['<', '<=', '>', '>=', '!=', 'not-in'].includes(operator);

function fieldsNeeded({ where, orderBy }) {
  const matched = where
    .filter(([, operator]) => !isRange(operator))
    .map(([fieldPath, operator]) =>
      operator.startsWith('array-contains')
        ? { fieldPath, arrayConfig: 'CONTAINS' }
        : { fieldPath, order: 'ASCENDING' },
    );
  const ordered = uniqBy(
    [...orderBy, ...where.filter(([, operator]) => isRange(operator))],
    ([field]) => field,
  ).map(([fieldPath, direction]) => ({
    fieldPath,
    order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
  }));
  return { matched: sortBy(matched, ['fieldPath']), ordered };
}

function isServed(query) {
  const queryScope = query.everywhere ? 'COLLECTION_GROUP' : 'COLLECTION';
  const { matched, ordered } = fieldsNeeded(query);

  const hasOwnIndex = ({ fieldPath, ...mode }) => {
    const override = fieldOverrides.find(
      each =>
        each.collectionGroup === query.collection &&
        each.fieldPath === fieldPath,
    );
    return override
      ? override.indexes.some(index => isEqual(index, { ...mode, queryScope }))
      : !query.everywhere;
  };
  const needsNoComposite =
    ordered.length === 0 || matched.length + ordered.length === 1;

  return (
    (needsNoComposite && [...matched, ...ordered].every(hasOwnIndex)) ||
    indexes.some(
      index =>
        index.collectionGroup === query.collection &&
        index.queryScope === queryScope &&
        isEqual(
          sortBy(index.fields.slice(0, matched.length), ['fieldPath']),
          matched,
        ) &&
        isEqual(index.fields.slice(matched.length), ordered),
    )
  );
}

const queries = [...serverQueries(), ...appQueries()];

test('every query names its collection in one piece, so that it can be checked', () => {
  expect(queries.length).toBeGreaterThan(0);
  expect(
    queries.filter(({ collection }) => !(collection in collections)),
  ).toEqual([]);
});

test('every query has its index', () => {
  expect(queries.filter(query => !isServed(query))).toEqual([]);
});

test.each([
  { everywhere: false, where: [['mode', '==']], orderBy: [['mealAt', 'desc']] },
  { everywhere: true, where: [['mode', '==']], orderBy: [] },
])('a query with no index is noticed: %j', query => {
  expect(isServed({ collection: 'votes', ...query })).toBe(false);
});
