import {
  collections,
  DAY,
  planDayAt,
  rsvpIdOf,
  type Plan,
  type Rsvp,
} from '../../../domain';
import { messagesFeed } from '../../../src/api/chat';
import { createPlan, sendRsvp } from '../../../src/api/plans';
import { sendAnswer } from '../../../src/api/polls';
import { freshId } from '../../testing';
import { writeTo } from '../ledger';
import type { Turn } from '../world';
import { myGroups, onEach } from './groups';

export const plan = onEach(
  myGroups,
  async ({ phone, dates }, { id: groupId }) => {
    const made = {
      id: freshId(),
      groupId,
      authorId: phone.uid,
      title: 'Supper club',
      startsAt: Date.now() + 2 * DAY,
      timeZone: 'UTC',
      repeat: 'weekly',
      placeId: null,
    } satisfies Partial<Plan>;
    await phone.request(
      backend => createPlan(backend, made),
      writeTo(collections.events(groupId), made.id, { authorId: phone.uid }),
    );
    const day = planDayAt(made, made.startsAt);
    dates.set(groupId, { eventId: made.id, day });
  },
);

export const rsvp = onEach(
  turn =>
    myGroups(turn).flatMap(({ id: groupId }) => {
      const date = turn.dates.get(groupId);
      return date ? [{ groupId, date }] : [];
    }),
  ({ phone, dice }, { groupId, date }) => {
    const said: Rsvp = {
      ...date,
      userId: phone.uid,
      answer: dice.pick(['going', 'maybe', 'notGoing']),
    };
    return phone.request(
      backend => sendRsvp(backend, groupId, said),
      writeTo(collections.rsvps(groupId), rsvpIdOf(said), said),
    );
  },
);

export const ask = onEach(myGroups, ({ phone }, { id: groupId }) => {
  const pollId = freshId();
  const asked = { question: 'When?', options: ['Friday', 'Sunday', 'Never'] };
  return phone.call(
    'createPoll',
    { ...asked, groupId, pollId, minutes: 30, followUp: 'none' },
    writeTo(collections.polls(groupId), pollId, asked),
  );
});

const latestPolls = (turn: Turn) =>
  myGroups(turn).flatMap(({ id: groupId }) =>
    (turn.phone.sees(messagesFeed(groupId)) ?? [])
      .flatMap(({ news, senderId }) =>
        news?.type === 'poll'
          ? [{ key: { groupId, pollId: news.pollId }, senderId }]
          : [],
      )
      .slice(0, 1),
  );

export const answerPoll = onEach(latestPolls, ({ phone, dice }, { key }) => {
  const option = dice.pick([0, 1, 2]);
  return phone.request(
    backend => sendAnswer(backend, key, phone.uid, option),
    writeTo(collections.answers(key), phone.uid, { option }),
  );
});

export const closePoll = onEach(
  turn => latestPolls(turn).filter(poll => poll.senderId === turn.phone.uid),
  ({ phone }, { key }) => phone.call('closePoll', key),
);
