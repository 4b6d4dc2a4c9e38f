import type {
  CollectionReference,
  DocumentData,
  Firestore,
  FirestoreDataConverter,
  Query,
  Transaction,
} from 'firebase-admin/firestore';
import {
  collections,
  fieldsOf,
  recordFrom,
  type Collection,
  type CollectionName,
} from '../../domain';

type Collections = typeof collections;

type RecordIn<Name extends CollectionName> =
  ReturnType<Collections[Name]> extends Collection<infer Item> ? Item : never;

type References = {
  [Name in CollectionName]: (
    ...key: Parameters<Collections[Name]>
  ) => CollectionReference<RecordIn<Name>>;
};

/** Firestore with our records' types: `db.votes(groupId).doc(voteId)`. */
export interface Database extends References {
  firestore: Firestore;
  /** Every collection of that name, whatever its parent. */
  all<Name extends CollectionName>(name: Name): Query<RecordIn<Name>>;
  transaction<Result>(
    work: (tx: Transaction) => Promise<Result>,
  ): Promise<Result>;
}

const converter: FirestoreDataConverter<DocumentData> = {
  toFirestore: (record: DocumentData) => fieldsOf(record),
  fromFirestore: snapshot => recordFrom(snapshot.id, snapshot.data()),
};

export function openDatabase(firestore: Firestore): Database {
  firestore.settings({ ignoreUndefinedProperties: true });

  const references = Object.entries<(...key: never[]) => Collection<unknown>>(
    collections,
  ).map(([name, locate]) => [
    name,
    (...key: never[]) =>
      firestore.collection(locate(...key).path).withConverter(converter),
  ]);

  return {
    ...(Object.fromEntries(references) as References),
    firestore,
    all: <Name extends CollectionName>(name: Name) =>
      firestore
        .collectionGroup(name)
        .withConverter(converter) as Query as Query<RecordIn<Name>>,
    transaction: work => firestore.runTransaction(work),
  };
}

export const recordsOf = <Item>({ docs }: { docs: { data(): Item }[] }) =>
  docs.map(doc => doc.data());
