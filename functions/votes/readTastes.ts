import { compact } from 'es-toolkit';
import type { Group, Preferences } from '../../domain';
import type { Server } from '../core/server';

/** The preferences of those members who have given any. */
export async function readTastes({ db }: Server, { memberIds }: Group) {
  const stored = await db.firestore.getAll(
    ...memberIds.map(id => db.preferences().doc(id)),
  );
  return compact(stored.map(doc => doc.data() as Preferences | undefined));
}
