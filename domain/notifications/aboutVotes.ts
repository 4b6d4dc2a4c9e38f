import { compact } from 'es-toolkit';
import type { BallotCard } from '../ballot/card';
import { MINUTE } from '../core';
import { appLinkTo } from '../glance/appLinks';
import type { Glance, GlanceCard, SwipeAnswer } from '../glance/contract';
import { cardIn, creditFor, LAST_CALL } from '../glance/glanceAtVote';
import { personIn } from '../groups/people';
import type { Group } from '../groups/records';
import type { Draft, Vote } from '../votes/records';
import type { Announcement, Note, Reminder } from './announcement';

/** A shorter vote has only just been announced when its last ten minutes begin. */
const SHORTEST_WITH_LAST_CALL = LAST_CALL + 4 * MINUTE;

export interface VoteSubject {
  group: Group;
  vote: Vote;
  cards: BallotCard[];
}

/** Somebody who has yet to vote, and how far they have got. */
export interface AwaitedVoter {
  userId: string;
  draft?: Pick<Draft, 'swipes'>;
}

export const voteStartId = (voteId: string) => `voteStarted/${voteId}`;
export const nudgeId = (voteId: string) => `nudge/${voteId}`;
export const lastCallId = (voteId: string) => `lastCall/${voteId}`;

const lines = (...each: (string | undefined)[]) => compact(each).join('\n');

const cardWords = ({ name, facts, caution }: GlanceCard, credit?: string) =>
  `${name}? ${compact([facts, caution, credit]).join(' · ')}`;

const noteAbout = (
  { group, vote }: VoteSubject,
  id: string,
  body: string,
): Note => ({
  id,
  title: group.name,
  body,
  link: appLinkTo({
    name: 'Vote',
    params: { groupId: group.id, voteId: vote.id },
  }),
});

function askToVote(
  subject: VoteSubject,
  id: string,
  opening: string,
  draft?: AwaitedVoter['draft'],
): Note {
  const { vote, cards } = subject;
  const top =
    vote.mode === 'swipe' &&
    cards.find(({ placeId }) => draft?.swipes[placeId] === undefined);
  return top
    ? {
        ...noteAbout(
          subject,
          id,
          lines(
            opening,
            cardWords(cardIn(subject, top.placeId), creditFor([top])),
          ),
        ),
        card: { groupId: vote.groupId, voteId: vote.id, placeId: top.placeId },
      }
    : noteAbout(subject, id, opening);
}

export function aboutVoteStart(subject: VoteSubject): Announcement {
  const { group, vote } = subject;
  const starter = personIn(group, vote.starterId);
  return {
    note: askToVote(
      subject,
      voteStartId(vote.id),
      `${starter.name} started a vote.`,
    ),
    topic: 'votes',
    groupId: group.id,
    actorId: starter.id,
    memberIds: group.memberIds,
  };
}

export const hasLastCall = ({ deadline, createdAt }: Vote) =>
  deadline - createdAt >= SHORTEST_WITH_LAST_CALL;

export const aboutLastCall = (
  subject: VoteSubject,
  { userId, draft }: AwaitedVoter,
): Reminder => ({
  note: askToVote(
    subject,
    lastCallId(subject.vote.id),
    '10 minutes left to vote.',
    draft,
  ),
  topic: 'reminders',
  groupId: subject.group.id,
  actorId: null,
  memberIds: [userId],
  at: subject.vote.deadline - LAST_CALL,
});

export const aboutNudge = (
  subject: VoteSubject,
  { userId, draft }: AwaitedVoter,
  actorId: string,
): Announcement => ({
  note: askToVote(
    subject,
    nudgeId(subject.vote.id),
    `${personIn(subject.group, actorId).name} is waiting for your vote.`,
    draft,
  ),
  topic: 'reminders',
  groupId: subject.group.id,
  actorId,
  memberIds: [userId],
});

export const winnerNoteId = (voteId: string, placeId: string) =>
  `winner/${voteId}/${placeId}`;

export function aboutWinner(
  subject: VoteSubject,
  placeId: string,
  actorId: string | null,
): Announcement {
  const { group, vote, cards } = subject;
  const card = cards.find(each => each.placeId === placeId);
  const opening =
    vote.passedOver.length > 0 ? 'We have a new winner' : 'We have a winner';
  return {
    note: noteAbout(
      subject,
      winnerNoteId(vote.id, placeId),
      card
        ? lines(`${opening}: ${card.name}`, creditFor([card]))
        : `${opening}.`,
    ),
    topic: 'winners',
    groupId: group.id,
    actorId,
    memberIds: group.memberIds,
  };
}

/** What follows a Yes or a No on a notification: the next card, how the vote stands, or the same card for another try. */
export function noteAfterAnswer(
  asked: Note,
  { groupId, voteId }: SwipeAnswer,
  glance: Glance,
): Note {
  const { state, heading, title, detail, notice, progress, card, credit } =
    glance;
  if (state === 'offline') {
    const [, ...question] = asked.body.split('\n');
    return {
      ...asked,
      body: lines('That didn’t send. Try again.', ...question),
    };
  }
  return {
    id: asked.id,
    title: heading,
    link: glance.link,
    ...(card
      ? {
          body: lines(notice ?? progress, cardWords(card, credit)),
          card: { groupId, voteId, placeId: card.placeId },
        }
      : {
          body: lines(
            notice,
            `${title} · ${detail}`,
            state === 'winner' ? credit : undefined,
          ),
        }),
  };
}
