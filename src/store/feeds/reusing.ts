import { isEqual } from 'es-toolkit';

/** What was heard, made of the objects that are already on screen wherever they are equal, so that those do not draw again. */
export function reusing(known: unknown, heard: unknown): unknown {
  if (isEqual(known, heard)) {
    return known;
  }
  if (!Array.isArray(known) || !Array.isArray(heard)) {
    return heard;
  }
  const byId = new Map(known.map(record => [record.id, record]));
  return heard.map(record => reusing(byId.get(record.id), record));
}
