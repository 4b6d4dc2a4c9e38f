import { hearEverything, isWanted, type Announcement } from '../../domain';
import type { Server } from '../core/server';

/** Whether this person's switches and mutes let that topic through from that group. */
export async function isSwitchedOn(
  { db }: Server,
  userId: string,
  news: Pick<Announcement, 'topic' | 'groupId'>,
) {
  const settings = await db.notificationSettings(userId).doc(userId).get();
  return isWanted(news, settings.data() ?? hearEverything);
}
