import { readFileSync } from 'node:fs';
import path from 'node:path';
import { memoize, startCase } from 'es-toolkit';
import { z } from 'zod';
import { diceFor } from './towns/dice';
import { typesFromOsm } from './towns/osmCuisines';
import type { Listing } from './towns/town';

interface Picture {
  author: string;
  url?: string;
  /** Absent when there is no photo folder. */
  file?: string;
}

/** A listing's photos, in order. */
export type Album = (listing: Listing) => Picture[];

const indexSchema = z.array(
  z.object({
    file: z.string(),
    cuisines: z.array(z.string()),
    photographer: z.string().nullable(),
    url: z.string().nullish(),
  }),
);

export const emptyAlbum: Album = ({ photoCount }) =>
  Array.from({ length: photoCount }, () => ({ author: 'A. Diner' }));

/** Gives each place photos of its cuisine, then photos of no cuisine in particular. */
export function readAlbum(folder: string): Album {
  const pictures = indexSchema
    .parse(JSON.parse(readFileSync(path.join(folder, 'index.json'), 'utf8')))
    .map(({ file, cuisines, photographer, url }) => ({
      file: path.resolve(folder, file),
      author: startCase(photographer ?? 'unknown photographer'),
      url: url ?? undefined,
      types: typesFromOsm(cuisines),
    }));

  return memoize(({ placeId, types, photoCount }: Listing) => {
    const shuffled = diceFor(placeId).shuffle(pictures);
    const fitting = types.flatMap(type =>
      shuffled.filter(picture => picture.types.includes(type)),
    );
    const general = shuffled.filter(picture => picture.types.length === 0);
    return [...new Set([...fitting, ...general])].slice(0, photoCount);
  });
}
