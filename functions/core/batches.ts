import type {
  DocumentReference,
  Query,
  WriteBatch,
} from 'firebase-admin/firestore';

const BATCH_SIZE = 400;

/** Changes a batch at a time until the query finds nothing, so `change` must take a document out of it. */
export async function changeAll<Item>(
  query: Query<Item>,
  change: (batch: WriteBatch, ref: DocumentReference<Item>) => unknown,
): Promise<void> {
  const { docs } = await query.limit(BATCH_SIZE).get();
  if (docs.length > 0) {
    const batch = query.firestore.batch();
    docs.forEach(({ ref }) => change(batch, ref));
    await batch.commit();
    await changeAll(query, change);
  }
}

export const deleteAll = <Item>(query: Query<Item>) =>
  changeAll(query, (batch, ref) => batch.delete(ref));
