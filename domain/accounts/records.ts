import { z } from 'zod';
import { priceSchema } from '../ballot/filters';
import { allergens, diets } from '../ballot/needs';
import { collectionAt, textSchema } from '../core';
import { cuisines } from '../places/cuisines';

export const providers = ['apple', 'google'] as const;
export const authMethods = [...providers, 'email'] as const;

export type AuthMethod = (typeof authMethods)[number];

export const hasAnotherMethod = (linked: AuthMethod[], than: AuthMethod) =>
  linked.some(method => method !== than);

export const DISPLAY_NAME_LENGTH = 40;

export const displayNameSchema = textSchema(
  DISPLAY_NAME_LENGTH,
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
  /** The groups that they were in and are not now, by which their phones drop them. */
  formerGroupIds?: string[];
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

/** Stored under the hash of its token, so the database holds nothing that signs anyone in. */
interface SignInLink {
  email: string;
  /** Also when it stops working. */
  purgeAt: number;
}

export const accountCollections = {
  signInLinks: () => collectionAt<SignInLink>('signInLinks'),
  users: () => collectionAt<User>('users'),
  /** Accounts whose traces may still be there. Each has its account's id. */
  deletedAccounts: () => collectionAt<{ deletedAt: number }>('deletedAccounts'),
  preferences: () => collectionAt<Preferences>('preferences'),
};
