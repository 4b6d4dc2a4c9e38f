import {
  deleteDoc,
  doc,
  getDocFromServer,
  setDoc,
  updateDoc,
  type DocumentData,
  type UpdateData,
  type WithFieldValue,
} from 'firebase/firestore';
import {
  fieldsOf,
  recordFrom,
  Refusal,
  type Collection,
  type RefusalReason,
} from '../../domain';
import type { Backend } from '../services';
import { problemFrom } from './problems';

export async function readRecord<Item>(
  { db }: Backend,
  from: Collection<Item>,
  id: string,
) {
  const fields = (await getDocFromServer(doc(db, from.path, id))).data();
  return fields && recordFrom<Item>(id, fields);
}

/** Like every write, this settles only when the server has answered, however long the phone is offline. */
export function writeRecord<Item>(
  { db }: Backend,
  into: Collection<Item>,
  id: string,
  record: WithFieldValue<NoInfer<Item>>,
) {
  return setDoc(doc(db, into.path, id), fieldsOf(record as DocumentData));
}

interface ReadBack<Item> {
  /** Whether a stored record shows that the write got through. By default any does. */
  isDone?(stored: Item): boolean;
  /** Why the rules would refuse it otherwise. */
  refusal?: RefusalReason;
}

/**
 * A write that the rules may refuse the second time. When a reply is lost, the SDK or the outbox sends
 * it again, and the rules give no reason, so a refusal is checked against what is stored.
 */
export async function writeRecordOnce<Item>(
  backend: Backend,
  into: Collection<Item>,
  id: string,
  record: WithFieldValue<NoInfer<Item>>,
  { isDone = () => true, refusal = 'notAllowed' }: ReadBack<NoInfer<Item>> = {},
) {
  try {
    await writeRecord(backend, into, id, record);
  } catch (error) {
    if (problemFrom(error).reason !== 'notAllowed') {
      throw error;
    }
    // Someone who has left the group is refused this too.
    const stored = await readRecord(backend, into, id);
    if (!stored || !isDone(stored)) {
      throw new Refusal(refusal);
    }
  }
}

export const changeRecord = <Item>(
  { db }: Backend,
  within: Collection<Item>,
  id: string,
  changes: UpdateData<NoInfer<Item>>,
) => updateDoc(doc(db, within.path, id), changes as DocumentData);

export const deleteRecord = (
  { db }: Backend,
  from: Collection<unknown>,
  id: string,
) => deleteDoc(doc(db, from.path, id));
