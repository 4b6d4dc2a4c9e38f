import {
  deleteDoc,
  doc,
  type DocumentData,
  getDocFromServer,
  setDoc,
  updateDoc,
  type UpdateData,
  type WithFieldValue,
} from 'firebase/firestore';
import { type Collection, fieldsOf, recordFrom } from '../../domain';
import type { Backend } from '../services';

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
