import cors from 'cors';
import express from 'express';
import type { PushMessage } from '../../domain';
import { origins } from '../addresses';

/** Stands in for a push vendor: it holds each token's messages until its phone collects them. */
export function pushRelay() {
  const waiting = new Map<string, PushMessage[]>();
  return express
    .Router()
    .use(cors({ origin: [origins.app, origins.preview] }), express.json())
    .post('/:token', ({ params: { token }, body }, response) => {
      waiting.set(token, [...(waiting.get(token) ?? []), body]);
      response.end();
    })
    .get('/:token', ({ params: { token } }, response) => {
      response.set('Cache-Control', 'no-store').json(waiting.get(token) ?? []);
      waiting.delete(token);
    });
}
