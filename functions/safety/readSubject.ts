import { reviewIdOf, type Report, type ReportSubject } from '../../domain';
import type { Server } from '../core/server';
import { readGroupAs } from '../groups/readGroupAs';

/** The reported words and their author, from our own records, so that nobody can be misquoted. */
export async function readSubject(
  server: Server,
  subject: ReportSubject,
  reporterId: string,
): Promise<Pick<Report, 'authorId' | 'text'> | undefined> {
  if (subject.kind === 'review') {
    const { authorId, placeId } = subject;
    const id = reviewIdOf({ userId: authorId, placeId });
    const review = (await server.db.reviews().doc(id).get()).data();
    return review && { authorId, text: review.text };
  }
  const { groupId, messageId } = subject;
  await readGroupAs(server, groupId, reporterId);
  const message = (
    await server.db.messages(groupId).doc(messageId).get()
  ).data();
  return message?.kind === 'text'
    ? { authorId: message.senderId, text: message.body }
    : undefined;
}
