import type { Report, ReportSubject } from '../../domain';
import type { Server } from '../core/server';
import { readGroupAs } from '../groups/readGroupAs';

/** The reported words and their author, from our own records, so that nobody can be misquoted. */
export async function readSubject(
  server: Server,
  subject: ReportSubject,
  reporterId: string,
): Promise<Pick<Report, 'authorId' | 'text'> | undefined> {
  if (subject.kind === 'review') {
    return undefined;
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
