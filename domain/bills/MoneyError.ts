import { z } from 'zod';

/** Its message names the cause, in words fit to show beside a field. */
export class MoneyError extends Error {}

/** A schema for typed text that `read` either understands or refuses with a MoneyError. */
export const schemaReading = <Value>(read: (text: string) => Value) =>
  z.string().transform((text, context) => {
    try {
      return read(text);
    } catch (error) {
      if (!(error instanceof MoneyError)) {
        throw error;
      }
      context.addIssue(error.message);
      return z.NEVER;
    }
  });
