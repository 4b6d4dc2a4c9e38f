import { compact } from 'es-toolkit';
import {
  whoMayCome,
  type Dinner,
  type Group,
  type Preferences,
} from '../../domain';
import type { Server } from '../core/server';

/** The preferences of those members who have given any, and have not said that they will miss the dinner. */
export async function readTastes(
  { db }: Server,
  group: Pick<Group, 'memberIds'>,
  dinner?: Dinner,
) {
  const memberIds = whoMayCome(group, dinner);
  if (memberIds.length === 0) {
    return [];
  }
  const stored = await db.firestore.getAll(
    ...memberIds.map(id => db.preferences().doc(id)),
  );
  return compact(stored.map(doc => doc.data() as Preferences | undefined));
}
