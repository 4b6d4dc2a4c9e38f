import type {
  DocumentReference,
  DocumentSnapshot,
  Query,
  QuerySnapshot,
  Transaction,
} from 'firebase-admin/firestore';

/** Reads in the transaction when there is one, and otherwise without taking a lock. */
export function readIn<Item>(
  tx: Transaction | undefined,
  source: DocumentReference<Item>,
): Promise<DocumentSnapshot<Item>>;
export function readIn<Item>(
  tx: Transaction | undefined,
  source: Query<Item>,
): Promise<QuerySnapshot<Item>>;
export function readIn(
  tx: Transaction | undefined,
  source: DocumentReference | Query,
): Promise<unknown> {
  // `tx.get` takes either kind, but has no overload for their union.
  return tx ? tx.get(source as Query) : source.get();
}
