import { copyDocuments } from '../sample/documents';
import { broken } from './broken';
import type { World } from './world';

/** What a deleted account's id may still be part of. None of them holds a name. */
const NAMELESS = /\/(votes|dinners|polls|splits)\//;

/** Once the sweep has been round, nothing is left of what was deleted. */
export async function auditRemains({ server, groups, deletedUserIds }: World) {
  const documents = new Map(
    Object.values(await copyDocuments(server)).flatMap(byPath =>
      Object.entries<object>(byPath),
    ),
  );
  return [...documents].flatMap(([path, fields]) => {
    const parent = path.split('/').slice(0, -2).join('/');
    const haunted = Object.entries({ ...fields, path })
      .filter(([, value]) =>
        deletedUserIds.some(uid =>
          JSON.stringify(value).includes(NAMELESS.test(path) ? `${uid} ` : uid),
        ),
      )
      .map(([field]) => field);
    return broken(path, {
      'goes with what it belongs to': !parent || documents.has(parent),
      'goes when it is deleted': !groups.some(
        ({ id, memberIds }) =>
          memberIds.length === 0 && path === `groups/${id}`,
      ),
      [`forgets a deleted account in ${haunted}`]: haunted.length === 0,
    });
  });
}
