import { textSchema } from '../core';

export const MESSAGE_LIMIT = 2000;

// A paste can hold nothing but zero-width or control characters, which would make an empty bubble.
const VISIBLE = /[^\s\p{Cc}\p{Cf}]/u;

export const messageBodySchema = textSchema(MESSAGE_LIMIT).regex(
  VISIBLE,
  'Write a message first',
);
