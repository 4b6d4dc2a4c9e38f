import { compact, sortBy } from 'es-toolkit';
import {
  aboutLastCall,
  aboutMessage,
  aboutNudge,
  aboutVisit,
  aboutVoteStart,
  aboutWinner,
  collections,
  deciderOf,
  hasLastCall,
  winnerNoteId,
  type Announcement,
  type AwaitedVoter,
  type Group,
  type Message,
  type Reminder,
  type Vote,
  type VoteSubject,
} from '../../domain';
import { splitFeed } from '../api/bills';
import { feedFrom, type Feed } from '../api/feeds';
import { freshNewsFeed, ownBallotFeed } from '../api/notifications';
import { questionsFeed } from '../api/visits';
import { deckFeed, myOpenVotesFeed, voteFeed } from '../api/votes';
import type { RootState } from '../store/createStore';
import { ballotParcelId } from '../votes/ballot/castBallots';

/** Each costs a listener, so only the liveliest are followed. The rest depend on a push. */
const GROUPS_FOLLOWED = 10;

/** What one phone knows. */
export interface Earshot {
  userId: string;
  state: RootState;
  groups: Group[];
  /** When it began to listen. */
  since: number;
  /** A feed's data, if it has come. Asking keeps the feed open, sharing any screen's listener. */
  read<Data>(feed: Feed<Data>): Data | undefined;
  isFresh(at: number): boolean;
  isNewWinner(noteId: string): boolean;
}

function subjectOf({ read }: Earshot, group: Group, vote: Vote) {
  const deck = read(deckFeed({ groupId: group.id, voteId: vote.id }));
  return deck === undefined
    ? undefined
    : { group, vote, cards: deck?.cards ?? [] };
}

/** The open votes that wait for me. */
function awaitingMe(earshot: Earshot): [VoteSubject, AwaitedVoter][] {
  const { userId, state, groups, read } = earshot;
  return (read(myOpenVotesFeed(userId)) ?? []).flatMap(vote => {
    const { groupId, id: voteId } = vote;
    const group = groups.find(({ id }) => id === groupId);
    const hasVoted =
      state.castBallots.byParcel[ballotParcelId(voteId)] ??
      read(ownBallotFeed({ groupId, voteId }, userId));
    const subject = group && !hasVoted && subjectOf(earshot, group, vote);
    return subject
      ? [[subject, { userId, draft: state.drafts.byVote[voteId]?.draft }]]
      : [];
  });
}

const openVoteNews = (earshot: Earshot) =>
  awaitingMe(earshot).flatMap(([subject, me]) => {
    const { createdAt, nudge } = subject.vote;
    return [
      earshot.isFresh(createdAt) && aboutVoteStart(subject),
      nudge && earshot.isFresh(nudge.at) && aboutNudge(subject, me, nudge.by),
    ];
  });

function whoChoseWinner({ group, vote }: VoteSubject) {
  const wasChosen =
    vote.draw ||
    vote.passedOver.length > 0 ||
    vote.result?.closedBy === 'starter';
  return wasChosen ? deciderOf({ group, vote }) : null;
}

// A switch to the runner-up has no time of its own.
const wasJustDecided = (
  { isFresh }: Earshot,
  { passedOver, draw, result }: Vote,
) => passedOver.length > 0 || isFresh(draw?.drawnAt ?? result?.closedAt ?? 0);

const winnerNews = (earshot: Earshot, group: Group) =>
  group.recentWinners
    .filter(({ voteId, placeId }) =>
      earshot.isNewWinner(winnerNoteId(voteId, placeId)),
    )
    .map(({ voteId, placeId }) => {
      const vote = earshot.read(voteFeed({ groupId: group.id, voteId }));
      const subject =
        vote?.winnerPlaceId === placeId &&
        wasJustDecided(earshot, vote) &&
        subjectOf(earshot, group, vote);
      return subject && aboutWinner(subject, placeId, whoChoseWinner(subject));
    });

// What people write is heard already, by an open chat or by Home's unread counts.
const listenForChatNews = ({ groups, since, read }: Earshot) =>
  sortBy(groups, [group => group.updatedAt ?? group.createdAt])
    .slice(-GROUPS_FOLLOWED)
    .forEach(({ id }) => read(freshNewsFeed(id, since)));

function chatNews({ state, read, isFresh }: Earshot, group: Group) {
  const { path } = collections.messages(group.id);
  return Object.entries(state.liveFeeds)
    .filter(([key]) => feedFrom(key).path === path)
    .flatMap(([, { data }]) => (data ?? []) as Message[])
    .filter(({ createdAt }) => isFresh(createdAt))
    .map(message => {
      if (message.news?.type !== 'bill') {
        return aboutMessage(group, message);
      }
      const split = read(
        splitFeed({ groupId: group.id, splitId: message.news.splitId }),
      );
      return split && aboutMessage(group, message, split.debtorIds);
    });
}

/** What has just happened. */
export function eventsIn(earshot: Earshot): Announcement[] {
  listenForChatNews(earshot);
  return compact([
    ...openVoteNews(earshot),
    ...earshot.groups.flatMap(group => [
      ...winnerNews(earshot, group),
      ...chatNews(earshot, group),
    ]),
  ]);
}

/** The reminders that still have a point, due or not. */
export const remindersIn = (earshot: Earshot): Reminder[] =>
  compact([
    ...awaitingMe(earshot).map(
      ([subject, me]) =>
        hasLastCall(subject.vote) && aboutLastCall(subject, me),
    ),
    ...(earshot.read(questionsFeed(earshot.userId)) ?? []).map(aboutVisit),
  ]);

export const awaitedVoteIds = (earshot: Earshot) =>
  awaitingMe(earshot).map(([{ vote }]) => vote.id);
