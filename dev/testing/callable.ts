import cors from 'cors';
import { noop } from 'es-toolkit';
import express from 'express';
import { plainJson, Refusal } from '../../domain';
import { answerCall, type IncomingCall } from '../../functions/core/answerCall';
import type { Server } from '../../functions/core/server';
import { actions } from '../../functions/features';

const callsOf = new WeakMap<Server['db'], Promise<unknown>>();

function noted<Result>({ db }: Server, call: Promise<Result>) {
  callsOf.set(db, Promise.allSettled([callsOf.get(db), call]).then(noop));
  return call;
}

/** A call can outlast the test that made it, and needs its database until it ends. */
export const callsEnded = ({ db }: Server) => callsOf.get(db);

/** A call as the `api` function answers it, with JSON's losses in both directions. */
export const answer = async (server: Server, call: IncomingCall) =>
  plainJson(await noted(server, answerCall(server, actions, plainJson(call))));

// Like the Functions emulator, this reads a token without verifying it.
function claimsIn(authorization = '') {
  const [, payload] = authorization.split('.');
  if (!payload) {
    return undefined;
  }
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString());
  return { ...claims, uid: claims.sub };
}

/** Speaks the callable protocol, so that the client SDK can reach a server in this process. */
export const callableRoute = (server: Server) =>
  express
    .Router()
    .use(cors(), express.json({ limit: '10mb' }))
    .post('/', async (request, response) => {
      try {
        response.json({
          result: await answer(server, {
            data: request.body.data,
            token: claimsIn(request.headers.authorization),
            ip: String(request.ip),
          }),
        });
      } catch (error) {
        if (!(error instanceof Refusal)) {
          throw error;
        }
        const { reason, message } = error;
        response.status(400).json({
          error: {
            status: 'FAILED_PRECONDITION',
            message,
            details: { reason, message },
          },
        });
      }
    });
