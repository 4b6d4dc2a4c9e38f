import { readdirSync } from 'node:fs';
import { isEqual, isUndefined, mapValues, omitBy } from 'es-toolkit';
import {
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { collections } from '../../domain';
import { actors, openWorld } from './testing/world';

const declared = Object.assign(
  {},
  ...readdirSync(`${__dirname}/table`).map(
    file => require(`./table/${file}`).rows,
  ),
);

/** Stands for every id in a collection's path, whether it is asked for bare or as a field of a key. */
const anyKey = new Proxy(
  {},
  { get: (_, field) => (field === Symbol.toPrimitive ? () => 'g' : 'g') },
);

/** A collection that the table does not name is the server's alone. */
const serversOwn = locate => ({
  path: () =>
    `${locate(anyKey, anyKey).path.replace('users/g', 'users/owner')}/owner`,
  record: userId => ({ userId }),
});

const table = Object.entries(collections).map(([name, locate]) => [
  name,
  declared[name] ?? serversOwn(locate),
]);

const ofAnotherType = value => (typeof value === 'boolean' ? 'yes' : true);

function ofAnotherValue(value) {
  if (Array.isArray(value)) {
    return [...value, 'stranger'];
  }
  return (
    { string: 'member', number: value + 1, boolean: !value }[typeof value] ?? 1
  );
}

const variations = (record, name, vary) =>
  Object.entries(record).map(([field, value]) => [
    `${field} ${name}`,
    { fields: { [field]: vary(value) } },
  ]);

const extraField = ['an extra field', { fields: { extra: true } }];

let world;
beforeAll(async () => {
  world = await openWorld();
});
afterAll(() => world.close());

async function whoMay(documents, attempt) {
  const allowed = [];
  for (const actor of Object.keys(actors)) {
    if (await world.allows(actor, documents, attempt)) {
      allowed.push(actor);
    }
  }
  return allowed;
}

describe.each(table)('%s', (_name, row) => {
  const path = row.path('owner');
  const record = row.record('owner');
  const present = { ...row.given, [path]: record };
  const absent = { ...row.given, [path]: null };

  test('who may get one', async () => {
    expect(
      await whoMay(present, db => getDocFromServer(doc(db, path))),
    ).toEqual(row.get ?? []);
  });

  test('who may find one in a list', async () => {
    const finders = new Set();
    for (const query of [
      db => doc(db, path).parent,
      ...(row.query ? [row.query] : []),
    ]) {
      const allowed = await whoMay(present, async (db, uid) => {
        const { docs } = await getDocsFromServer(query(db, uid));
        return (
          docs.some(({ ref }) => ref.path === path) ||
          Promise.reject({ code: 'permission-denied' })
        );
      });
      allowed.forEach(actor => finders.add(actor));
    }
    expect([...finders]).toEqual(row.list ?? []);
  });

  test('who may create their own', async () => {
    const nobodys = Object.fromEntries(
      Object.values(actors).map(({ uid }) => [row.path(uid), null]),
    );
    expect(
      await whoMay({ ...row.given, ...nobodys }, (db, uid) =>
        setDoc(doc(db, row.path(uid)), row.record(uid)),
      ),
    ).toEqual(row.create ?? []);
  });

  test('nobody may create another’s', async () => {
    expect(await whoMay(absent, db => setDoc(doc(db, path), record))).toEqual(
      row.create ? ['owner'] : [],
    );
  });

  test('who may update one', async () => {
    expect(
      await whoMay(present, db =>
        updateDoc(
          doc(db, path),
          row.change ?? mapValues(record, ofAnotherValue),
        ),
      ),
    ).toEqual(row.update ?? []);
  });

  test('who may delete one', async () => {
    expect(await whoMay(present, db => deleteDoc(doc(db, path)))).toEqual(
      row.delete ?? [],
    );
  });

  const creates = ({ fields, given }) =>
    world.allows('owner', { ...absent, ...given }, db =>
      setDoc(doc(db, path), omitBy({ ...record, ...fields }, isUndefined)),
    );

  const updates = ({ fields, given }) =>
    world.allows('owner', { ...present, ...given }, db =>
      updateDoc(
        doc(db, path),
        omitBy({ ...row.change, ...fields }, isUndefined),
      ),
    );

  const signedByAnother = omitBy(row.record('member'), (value, field) =>
    isEqual(value, record[field]),
  );
  const fixedFields = omitBy(
    record,
    (_value, field) => field in (row.change ?? {}),
  );

  const refusedCreates = [
    extraField,
    ...variations(record, 'missing', () => undefined),
    ...variations(record, 'of the wrong type', ofAnotherType),
    ...variations(signedByAnother, 'forged', value => value),
    ...Object.entries(row.refusedCreates ?? {}),
  ];
  const refusedUpdates = [
    extraField,
    ...variations(row.change ?? {}, 'of the wrong type', ofAnotherType),
    ...variations(fixedFields, 'changed', ofAnotherValue),
    ...Object.entries(row.refusedUpdates ?? {}),
  ];
  const cases = [
    ['create refuses', creates, row.create ? refusedCreates : [], false],
    ['create takes', creates, Object.entries(row.allowedCreates ?? {}), true],
    ['update refuses', updates, row.update ? refusedUpdates : [], false],
    ['update takes', updates, Object.entries(row.allowedUpdates ?? {}), true],
  ];

  for (const [title, isAllowed, tried, expected] of cases) {
    for (const [name, variation] of tried) {
      test(`${title}: ${name}`, async () => {
        expect(await isAllowed(variation)).toBe(expected);
      });
    }
  }
});
