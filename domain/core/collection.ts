import { mapValues, omit } from 'es-toolkit';

/** Where one kind of record lives. The app and the functions both take their types from it. */
export interface Collection<Item> {
  path: string;
  /** Never set: it carries the record's type. */
  record?: Item;
}

export const collectionAt = <Item>(
  ...segments: string[]
): Collection<Item> => ({ path: segments.join('/') });

const isTimestamp = (value: unknown): value is { toMillis(): number } =>
  typeof value === 'object' &&
  value !== null &&
  typeof Reflect.get(value, 'toMillis') === 'function';

/**
 * Times are epoch milliseconds everywhere. Firestore holds a timestamp only where it must
 * (one that it stamps itself, and `purgeAt` for expiry), and those become numbers here.
 */
export const recordFrom = <Item>(id: string, fields: Record<string, unknown>) =>
  ({
    ...mapValues(fields, value =>
      isTimestamp(value) ? value.toMillis() : value,
    ),
    id,
  }) as Item;

/** The reverse of `recordFrom`. */
export function fieldsOf(
  record: Record<string, unknown>,
): Record<string, unknown> {
  const fields = omit(record, ['id']);
  return typeof fields.purgeAt === 'number'
    ? { ...fields, purgeAt: new Date(fields.purgeAt) }
    : fields;
}
