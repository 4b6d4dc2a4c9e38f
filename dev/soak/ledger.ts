import { isEqual } from 'es-toolkit';
import type { Server } from '../../functions/core/server';

/** Some of a document's fields, or null for no document. */
export type Content = object | null;

export interface Write {
  path: string;
  content: Content;
}

export const writeTo = (
  { path }: { path: string },
  id: string,
  content: Content,
): Write => ({ path: `${path}/${id}`, content });

/** What each document may hold at the end, going by what the phones were told. */
export function createLedger() {
  const entries = new Map<string, { due: Content[]; excused: Content[] }>();
  const losses: ((path: string) => boolean)[] = [];
  const counts = { acknowledged: 0, refused: 0, unanswered: 0 };

  function entryAt(path: string) {
    const entry = entries.get(path) ?? { due: [null], excused: [] };
    entries.set(path, entry);
    return entry;
  }

  return {
    counts,

    note(answer: keyof typeof counts, { path, content }: Write) {
      counts[answer] += 1;
      const entry = entryAt(path);
      if (answer === 'acknowledged') {
        entry.due = [content];
      } else if (answer === 'unanswered') {
        entry.due.push(content);
      }
    },

    /** For what the server may rightly put in the place of a phone's write. */
    excuse({ path, content }: Write) {
      entryAt(path).excused.push(content);
    },

    /** For what may rightly be deleted along with something else. It is asked at the end. */
    mayGo(isAmong: (path: string) => boolean) {
      losses.push(isAmong);
    },

    async faults({ db }: Server) {
      const stored = await db.firestore.getAll(
        ...[...entries.keys()].map(path => db.firestore.doc(path)),
      );
      return stored.flatMap(doc => {
        const { due, excused } = entryAt(doc.ref.path);
        const fields = doc.data();
        const isRight = [...due, ...excused].some(content =>
          content ? isEqual({ ...fields, ...content }, fields) : !fields,
        );
        const isRightlyGone =
          !fields && losses.some(isAmong => isAmong(doc.ref.path));
        return isRight || isRightlyGone
          ? []
          : `${doc.ref.path} holds ${JSON.stringify(fields)}, and should match one of ${JSON.stringify(due)}`;
      });
    },
  };
}

export type Ledger = ReturnType<typeof createLedger>;
