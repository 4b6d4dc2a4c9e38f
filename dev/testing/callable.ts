import cors from 'cors';
import express from 'express';
import { plainJson, Refusal } from '../../domain';
import { answerCall, type IncomingCall } from '../../functions/core/answerCall';
import type { Server } from '../../functions/core/server';
import { actions } from '../../functions/features';

/** A call as the `api` function answers it, with JSON's losses in both directions. */
export const answer = async (server: Server, call: IncomingCall) =>
  plainJson(await answerCall(server, actions, plainJson(call)));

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
    .use(cors(), express.json())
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
