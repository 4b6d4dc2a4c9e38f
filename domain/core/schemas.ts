import { z } from 'zod';

// A check with no message of its own would otherwise describe the schema to a diner.
z.config({ customError: () => 'Something in there doesn’t look right.' });

/** Safe as one segment of a Firestore path or a URL. */
export const idSchema = z.string().regex(/^(?!__.*__$)[\w-]{1,512}$/);

export const timeSchema = z.number().int().nonnegative();

const UNSEEN = /^[\s\p{Cc}\p{Cf}]*$/u;

/** Typed text, trimmed and measured in UTF-16 units, as the Firestore rules measure it. */
export const textSchema = (max: number, whenBlank?: string) =>
  z
    .string()
    .normalize()
    .overwrite(text => (UNSEEN.test(text) ? '' : text.trim()))
    .min(whenBlank ? 1 : 0, whenBlank)
    .refine(
      text => text.length <= max,
      `Keep it to ${max.toLocaleString('en')} characters`,
    );

/** The reply of an action that has nothing to tell. */
export type Done = void;
