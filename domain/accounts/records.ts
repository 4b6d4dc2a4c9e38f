import { z } from 'zod';
import { priceSchema } from '../ballot/filters';
import { allergens, diets } from '../ballot/needs';
import { collectionAt, textSchema } from '../core';
import { cuisines } from '../places/cuisines';

export type AuthMethod = 'apple' | 'google' | 'email';

export const displayNameSchema = textSchema(
  40,
  'Tell your friends what to call you',
);

/** How someone appears to others. */
export interface Face {
  displayName: string;
  photoUrl: string | null;
}

export interface User extends Face {
  id: string;
  authMethods: AuthMethod[];
  premiumUntil: number | null;
  /** Sign-ins before this are refused. In seconds, like the token's `auth_time`. */
  validAfter: number;
  createdAt: number;
}

export const tastesSchema = z.object({
  cuisines: z.array(z.enum(cuisines)),
  diets: z.array(z.enum(diets)),
  allergens: z.array(z.enum(allergens)),
  defaultPrice: priceSchema,
});

export type Tastes = z.infer<typeof tastesSchema>;

export interface Preferences extends Tastes {
  userId: string;
}

export const accountCollections = {
  users: () => collectionAt<User>('users'),
  preferences: () => collectionAt<Preferences>('preferences'),
};
