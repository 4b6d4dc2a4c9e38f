import { z } from 'zod';
import { collectionAt, idSchema } from '../core';

/** Stored under its place's id. */
export interface Favourite {
  userId: string;
  placeId: string;
  addedAt: number;
}

export const favouriteChangeSchema = z.object({
  placeId: idSchema,
  /** Null removes it. An undo gives the old time, which puts it back where it was. */
  addedAt: z.number().nullable(),
});

export type FavouriteChange = z.infer<typeof favouriteChangeSchema>;

export const favouriteCollections = {
  favourites: (userId: string) =>
    collectionAt<Favourite>('users', userId, 'favourites'),
};
