import {
  freshId,
  type TestPerson,
  type TestServer,
} from '../../../dev/testing';
import type { PushMessage } from '../../../domain';
import { saveDeviceToken } from '../../../src/api/notifications';
import { recordsOf } from '../../core/database';
import type { SendPush } from '../services';

/** A sender that keeps what it is given. It calls a token dead if the token says so. */
export function recordingSender() {
  const sent: (PushMessage & { token: string })[] = [];
  const sendPush: SendPush = async ({ token }, message) => {
    sent.push({ ...message, token });
    return token.startsWith('dead') ? 'deadToken' : 'sent';
  };
  return {
    sendPush,
    sentTo: ({ uid }: TestPerson) =>
      sent.filter(({ userId }) => userId === uid),
  };
}

/** From the person's own phone, through the rules. */
export const giveToken = async (
  person: TestPerson,
  token = freshId(),
  deviceId = 'phone',
) =>
  saveDeviceToken(await person.backend(), {
    id: deviceId,
    userId: person.uid,
    token,
    platform: 'ios',
  });

/** Fires the trigger for every message in the group, old ones too. */
export async function announceChat(server: TestServer, groupId: string) {
  const messages = await server.db.messages(groupId).orderBy('createdAt').get();
  for (const message of recordsOf(messages)) {
    await server.fire('announceMessage', { groupId }, undefined, message);
  }
}
