import { DAY, Refusal } from '../../domain';
import { defineAction } from '../core/feature';
import { hashOf } from '../core/secrets';
import { readSubject } from './readSubject';

const REPORT_LIFE = 90 * DAY;

export const report = defineAction('report', {
  limit: {
    max: 20,
    per: DAY,
    message: 'That’s 20 reports today. You can still block this person.',
  },
  async run(server, { subject, reason }, { uid }) {
    const words = await readSubject(server, subject, uid);
    if (!words) {
      throw new Refusal('notFound');
    }
    if (words.authorId === uid) {
      throw new Refusal('ownWords');
    }
    // Reporting the same words again makes no second report.
    const id = hashOf(JSON.stringify([uid, subject, words.text]));
    await server.db
      .reports()
      .doc(id)
      .set({
        id,
        reporterId: uid,
        subject,
        reason,
        ...words,
        createdAt: server.now(),
        purgeAt: server.now() + REPORT_LIFE,
      });
  },
});
