import { isPlainObject, mapValues } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import { collections } from '../../domain';
import type { Server } from '../../functions/core/server';
import type { Sample } from './Sample';

const toPlain = (value: unknown) =>
  value instanceof Timestamp ? { timestamp: value.toMillis() } : value;

const toStored = (value: unknown) =>
  isPlainObject(value) && 'timestamp' in value
    ? Timestamp.fromMillis(value.timestamp)
    : value;

export async function copyDocuments({
  db,
}: Server): Promise<Sample['firestore']> {
  const copies = Object.keys(collections).map(async name => {
    const { docs } = await db.firestore.collectionGroup(name).get();
    const byPath = docs.map(doc => [
      doc.ref.path,
      mapValues(doc.data(), toPlain),
    ]);
    return docs.length > 0 ? [[name, Object.fromEntries(byPath)]] : [];
  });
  return Object.fromEntries((await Promise.all(copies)).flat());
}

export function restoreDocuments({ db }: Server, { firestore }: Sample) {
  const batch = db.firestore.batch();
  for (const documents of Object.values(firestore)) {
    for (const [path, fields] of Object.entries<object>(documents)) {
      batch.set(db.firestore.doc(path), mapValues(fields, toStored));
    }
  }
  return batch.commit();
}
