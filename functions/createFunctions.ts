import { memoize } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';
import {
  HttpsError,
  onCall,
  onRequest,
  type CallableRequest,
} from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { plainJson, recordFrom, Refusal } from '../domain';
import { answerCall } from './core/answerCall';
import { createServer, type ServerServices } from './core/server';
import { createSite } from './core/site';
import { sweep } from './core/sweep';
import { actions, chores, pages, triggers } from './features';

// Google's front end appends the address that it saw; anything before that is the caller's own claim.
const addressOf = ({ rawRequest }: CallableRequest) =>
  rawRequest.header('x-forwarded-for')?.split(',').at(-1)?.trim() ??
  rawRequest.ip ??
  'unknown';

function recordIn(snapshot: DocumentSnapshot | undefined) {
  const fields = snapshot?.data();
  return snapshot && fields && recordFrom(snapshot.id, fields);
}

/** The services are asked for at the first request, because secrets are absent while deploying. */
export function createFunctions(services: () => ServerServices) {
  // Not `once`, which after a throw gives nothing: a missing setting must be named at every request.
  const server = memoize(() => createServer(services()));
  const site = memoize(() => createSite(server(), pages));

  return {
    // One callable serves every action, so a rare one finds the instance that a common one keeps warm.
    api: onCall(async request => {
      try {
        return plainJson(
          await answerCall(server(), actions, {
            data: request.data,
            token: request.auth?.token,
            ip: addressOf(request),
          }),
        );
      } catch (error) {
        throw error instanceof Refusal
          ? new HttpsError('failed-precondition', error.message, {
              reason: error.reason,
              message: error.message,
            })
          : error;
      }
    }),
    site: onRequest((request, response) => site()(request, response)),
    sweep: onSchedule('every 1 minutes', () => sweep(server(), chores)),
    ...Object.fromEntries(
      triggers.map(trigger => [
        trigger.name,
        onDocumentWritten(
          { document: trigger.document, retry: true },
          ({ params, data }) =>
            trigger.run(server(), {
              params,
              before: recordIn(data?.before),
              after: recordIn(data?.after),
            }),
        ),
      ]),
    ),
  };
}
