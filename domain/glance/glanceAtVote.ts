import { compact, uniq } from 'es-toolkit';
import type { BallotCard } from '../ballot/card';
import { MINUTE } from '../core';
import { whoIsComing } from '../dinners/attendance';
import type { Dinner } from '../dinners/records';
import type { Group } from '../groups/records';
import { kindOf } from '../places/kindOf';
import { priceSigns } from '../places/priceSigns';
import { stillToVote } from '../votes/closing';
import { cardsLeft, rankingIn } from '../votes/drafts';
import type { Ballot, Draft, Vote } from '../votes/records';
import { barLength, namesOf, scoreWords, whyItWon } from '../votes/resultWords';
import { countVote, type Count } from '../votes/ties';
import { openDraft } from './answers';
import { appLinkTo, votePath } from './appLinks';
import type { Glance, GlanceCard } from './contract';

/** How long before the deadline people are reminded. */
export const LAST_CALL = 10 * MINUTE;

const STANDINGS_SHOWN = 3;

/** A vote as one member finds it. */
export interface VoteScene {
  userId: string;
  group: Pick<Group, 'name' | 'members' | 'memberIds'>;
  vote: Vote;
  cards: BallotCard[];
  ballots: Ballot[];
  draft?: Draft;
  dinner?: Dinner;
  isMuted: boolean;
}

type Stage = Pick<Glance, 'state' | 'title' | 'detail'> & Partial<Glance>;

export const creditFor = (cards: BallotCard[]) =>
  uniq([
    'Google Maps',
    ...cards.flatMap(({ attributions = [] }) =>
      attributions.map(({ name }) => name),
    ),
  ]).join(' · ');

export function cardIn(
  { cards }: Pick<VoteScene, 'cards'>,
  placeId: string,
): GlanceCard {
  const card = cards.find(each => each.placeId === placeId);
  if (!card) {
    return { placeId, name: 'See the place in the app', facts: '' };
  }
  return {
    placeId,
    name: card.name,
    facts: compact([
      card.rating && `★ ${card.rating.toFixed(1)}`,
      kindOf(card),
      card.priceLevel && priceSigns(card.priceLevel),
    ]).join(' · '),
    caution: card.cautions.map(({ text }) => text).join(' · ') || undefined,
  };
}

const standingsIn = (scene: VoteScene, { standings, ballotCount }: Count) =>
  standings
    .slice(0, ballotCount > 0 ? STANDINGS_SHOWN : 0)
    .map(({ placeId, score }) => ({
      placeId,
      name: cardIn(scene, placeId).name,
      score: scoreWords(scene.vote, score, ballotCount),
      share: barLength(scene.vote, score, ballotCount),
    }));

const namesIn = ({ group, userId }: VoteScene, userIds: string[]) =>
  namesOf(group, userIds, { id: userId, called: 'you' });

function swiping(scene: VoteScene, draft: Draft): Stage {
  const { placeIds } = scene.vote;
  // A draft that was finished in the app but not submitted asks its last card again.
  const [placeId = String(placeIds.at(-1)), ...rest] = cardsLeft(
    scene.vote,
    draft,
  );
  const card = cardIn(scene, placeId);
  return {
    state: 'voting',
    title: card.name,
    detail: card.facts,
    progress:
      rest.length > 0
        ? `${placeIds.length - rest.length} of ${placeIds.length}`
        : 'Last one',
    card,
  };
}

const ranking = (scene: VoteScene, draft: Draft): Stage => ({
  state: 'voting',
  title: 'Rank your picks',
  detail: 'Put your favourite at the top.',
  ranking: rankingIn(scene.vote, draft).map(id => cardIn(scene, id)),
});

function voted(scene: VoteScene): Stage {
  const { vote, cards, ballots } = scene;
  return {
    state: 'voted',
    title: `${ballots.length} of ${vote.memberIds.length} voted`,
    detail: `Waiting for ${namesIn(scene, stillToVote(vote, ballots)) || 'the count'}`,
    standings: standingsIn(
      scene,
      countVote({ mode: vote.mode, places: cards, ballots }),
    ),
  };
}

function stillOpen(scene: VoteScene, now: number): Stage {
  const { vote, ballots, userId, isMuted } = scene;
  const { deadline, mode } = vote;
  const draft = openDraft(vote, {
    draft: scene.draft,
    ballot: ballots.find(ballot => ballot.userId === userId),
  });
  const asking = mode === 'swipe' ? swiping : ranking;
  return {
    ...(draft ? asking(scene, draft) : voted(scene)),
    deadline,
    isMuted,
    refreshAt: now < deadline - LAST_CALL ? deadline - LAST_CALL : deadline,
  };
}

function decided(scene: VoteScene, count: Count, placeId: string): Stage {
  const { support, decider } = whyItWon(scene.vote, count);
  const coming = scene.dinner && namesIn(scene, whoIsComing(scene.dinner));
  return {
    state: 'winner',
    title: cardIn(scene, placeId).name,
    detail: compact([support, decider]).join(' · '),
    progress: coming ? `On the way: ${coming}` : 'We have a winner',
    standings: standingsIn(scene, count),
  };
}

export function glanceAtVote(
  scene: VoteScene,
  linkOrigin: string,
  now: number,
): Glance {
  const { id: voteId, groupId, result, winnerPlaceId } = scene.vote;
  const key = { groupId, voteId };
  return {
    heading: scene.group.name,
    credit: creditFor(scene.cards),
    link: appLinkTo({ name: 'Vote', params: key }),
    webLink: linkOrigin + votePath(key),
    vote: key,
    ranking: [],
    standings: [],
    ...(result && winnerPlaceId
      ? decided(scene, result, winnerPlaceId)
      : stillOpen(scene, now)),
  };
}
