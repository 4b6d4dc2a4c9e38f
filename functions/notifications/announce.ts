import { GrpcStatus } from 'firebase-admin/firestore';
import { audienceOf, DAY, speakerOf, type Announcement } from '../../domain';
import { hashOf } from '../core/secrets';
import type { Server } from '../core/server';
import { attemptEach } from '../core/sweep';
import { deleteIfUnchanged } from './deleteIfUnchanged';
import { isSwitchedOn } from './isSwitchedOn';
import { liveTokensOf } from './liveTokens';

// Longer than a trigger is retried for.
const REMEMBERED_FOR = 8 * DAY;

async function wishesToHear(
  server: Server,
  userId: string,
  announcement: Announcement,
) {
  const speakerId = speakerOf(announcement);
  return (
    (await isSwitchedOn(server, userId, announcement)) &&
    !(speakerId && (await server.db.blocks(userId).doc(speakerId).get()).exists)
  );
}

/** True for exactly one of any number of runs. */
async function isFirstToSend(
  { db, now }: Server,
  userId: string,
  noteId: string,
) {
  try {
    await db
      .sentNotifications(userId)
      .doc(hashOf(noteId))
      .create({ purgeAt: now() + REMEMBERED_FOR });
    return true;
  } catch (error) {
    if ((error as { code?: number }).code === GrpcStatus.ALREADY_EXISTS) {
      return false;
    }
    throw error;
  }
}

async function tell(
  server: Server,
  userId: string,
  announcement: Announcement,
) {
  const { note } = announcement;
  const tokens = await liveTokensOf(server, userId);
  if (
    tokens.length > 0 &&
    (await wishesToHear(server, userId, announcement)) &&
    (await isFirstToSend(server, userId, note.id))
  ) {
    await attemptEach(tokens, async stored => {
      const { token, platform } = stored.data();
      const outcome = await server.sendPush?.(
        { token, platform },
        { ...note, userId },
      );
      return outcome === 'deadToken' && deleteIfUnchanged(stored);
    });
  }
}

/** Safe to repeat: nobody is sent the same note twice. */
export const announce = (
  server: Server,
  announcement: Announcement | undefined,
) =>
  Promise.all(
    announcement
      ? audienceOf(announcement).map(userId =>
          tell(server, userId, announcement),
        )
      : [],
  );
