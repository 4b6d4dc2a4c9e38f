import {
  Firestore,
  Query,
  QuerySnapshot,
  Transaction,
  WriteBatch,
} from 'firebase-admin/firestore';

// A reference's own `get` and `set`, and a transaction's writes, all go through these.
const READS: [object, string][] = [
  [Firestore.prototype, 'getAll'],
  [Query.prototype, 'get'],
  [Transaction.prototype, 'get'],
  [Transaction.prototype, 'getAll'],
];
const WRITES = ['create', 'set', 'update', 'delete'];

/** As Firestore bills them: an empty query costs one read. */
function readsIn(result: unknown) {
  if (result instanceof QuerySnapshot) {
    return Math.max(result.size, 1);
  }
  return Array.isArray(result) ? result.length : 1;
}

function observe(
  owner: object,
  name: string,
  see: (result: unknown) => unknown,
) {
  const original = Reflect.get(owner, name);
  Reflect.set(
    owner,
    name,
    new Proxy(original, { apply: (...call) => see(Reflect.apply(...call)) }),
  );
  return () => Reflect.set(owner, name, original);
}

/** Counts the documents that server code in this process reads and writes during `work`. */
export async function meterFirestore(work: () => Promise<unknown>) {
  const usage = { reads: 0, writes: 0 };
  const countAs = (kind: keyof typeof usage) => (result: unknown) => {
    usage[kind] += 1;
    return result;
  };
  const undo = [
    ...READS.map(([owner, name]) =>
      observe(owner, name, async pending => {
        const result = await pending;
        usage.reads += readsIn(result);
        return result;
      }),
    ),
    observe(Query.prototype, 'count', countAs('reads')),
    ...WRITES.map(name =>
      observe(WriteBatch.prototype, name, countAs('writes')),
    ),
  ];
  await work().finally(() => undo.forEach(restore => restore()));
  return usage;
}
