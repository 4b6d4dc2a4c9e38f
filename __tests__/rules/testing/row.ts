import type { DocumentData, Firestore, Query } from 'firebase/firestore';
import type { CollectionName } from '../../../domain';
import type { Actor, Documents } from './world';

export const OWNER: Actor[] = ['owner'];
export const MEMBERS: Actor[] = ['owner', 'member'];
export const SIGNED_IN: Actor[] = ['owner', 'member', 'exMember', 'stranger'];

/** The owner's write with something different about it. A field set to undefined is left out. */
interface Variation {
  fields?: DocumentData;
  given?: Documents;
}

/** What the rules promise of one collection. Whoever is not named may not. */
export interface Row {
  /** Where that person's document is. */
  path(uid: string): string;
  /** A sound document of that person's. */
  record(uid: string): DocumentData;
  /** Other documents that it rests on, beside the users, group `g` and its open vote `v`. */
  given?: Documents;
  /** How the app lists them, where that is not the whole collection. */
  query?(db: Firestore, uid: string): Query;
  /** A sound update. It names every field that may change: the others must not. */
  change?: DocumentData;

  get?: Actor[];
  list?: Actor[];
  /** Who may create one of their own. Nobody may create another's. */
  create?: Actor[];
  update?: Actor[];
  delete?: Actor[];

  /** Beside these, each field is tried missing and with the wrong type, and an extra one is tried too. */
  refusedCreates?: Record<string, Variation>;
  allowedCreates?: Record<string, Variation>;
  refusedUpdates?: Record<string, Variation>;
  allowedUpdates?: Record<string, Variation>;
}

export type Rows = Partial<Record<CollectionName, Row>>;
