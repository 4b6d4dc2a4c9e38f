import type { Collection, CollectionName, collections } from '../../domain';

/** Firestore's timestamp, in epoch milliseconds. */
interface Stamp {
  timestamp: number;
}

type Stored<Item> = {
  [Field in keyof Item as Exclude<Field, 'id'>]: NonNullable<
    Item[Field]
  > extends number
    ? Item[Field] | Stamp
    : Item[Field];
};

type DocumentIn<Name extends CollectionName> =
  ReturnType<(typeof collections)[Name]> extends Collection<infer Item>
    ? Stored<Item>
    : never;

/** What one release stored. Its documents are held to today's record types, so `tsc` names a field that they lack. */
export interface Sample {
  takenAt: number;
  /** Whose phone it was. */
  userId: string;
  /** The phone's storage, exactly as it was written. */
  phone: Record<string, string>;
  /** Each collection's documents, by path. */
  firestore: { [Name in CollectionName]?: Record<string, DocumentIn<Name>> };
}
