import { appLinkTo } from '../glance/appLinks';
import type { Visit } from '../visits/records';
import type { Reminder } from './announcement';

/** The after-dinner question, while one waits. */
export const aboutVisit = ({
  id,
  userId,
  groupId,
  status,
  askAt,
}: Visit): Reminder | undefined =>
  askAt === null || status !== 'went'
    ? undefined
    : {
        note: {
          id: `afterDinner/${id}`,
          title: 'How was dinner?',
          body: 'Tell us how busy it was, how loud, and roughly what it cost.',
          link: appLinkTo({ name: 'AfterDinner', params: { visitId: id } }),
        },
        topic: 'afterDinner',
        groupId,
        actorId: null,
        memberIds: [userId],
        at: askAt,
      };
