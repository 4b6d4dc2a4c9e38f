import { isEqual, isSubset, sumBy } from 'es-toolkit';
import type { Ballot, Vote } from '../../domain';
import { recordsOf } from '../../functions/core/database';
import type { Server } from '../../functions/core/server';
import { broken } from './broken';

/** Written apart from `domain/`, so that it does not agree with a mistake there. */
function recount({ placeIds, mode }: Vote, ballots: Ballot[]) {
  const scoring = ballots.filter(ballot => !('satOut' in ballot));
  const pointsOf = (placeId: string) =>
    sumBy(scoring, ballot =>
      'ranking' in ballot
        ? placeIds.length - 1 - ballot.ranking.indexOf(placeId)
        : Number('swipes' in ballot && ballot.swipes[placeId]),
    );
  const outOf = mode === 'swipe' ? Math.max(scoring.length, 1) : 1;
  return {
    ballotCount: scoring.length,
    scores: new Map(placeIds.map(id => [id, pointsOf(id) / outOf])),
  };
}

async function auditVote({ db }: Server, vote: Vote) {
  const {
    id: voteId,
    groupId,
    memberIds,
    result,
    winnerPlaceId,
    passedOver,
  } = vote;
  const ballots = recordsOf(await db.ballots({ groupId, voteId }).get());
  const voterIds = ballots.map(({ userId }) => userId);
  const haveAllVoted = isSubset(voterIds, memberIds);
  const always = {
    'holds only members’ ballots': isSubset(memberIds, voterIds),
  };
  if (!result) {
    return broken(`Vote ${voteId}`, {
      ...always,
      'closes once all have voted': vote.status !== 'open' || !haveAllVoted,
    });
  }

  const { ballotCount, scores } = recount(vote, ballots);
  const dinner = (await db.dinners(groupId).doc(vote.dinnerId).get()).data();
  return broken(`Vote ${voteId}`, {
    ...always,
    'counts every ballot': result.ballotCount === ballotCount,
    'has the scores of its ballots': isEqual(
      new Map(result.standings.map(({ placeId, score }) => [placeId, score])),
      scores,
    ),
    'is won by the top score of those with a table':
      scores.get(String(winnerPlaceId)) ===
      Math.max(
        ...[...scores].flatMap(([id, score]) =>
          passedOver.includes(id) ? [] : score,
        ),
      ),
    'passes a place over once':
      new Set([...passedOver, winnerPlaceId]).size === passedOver.length + 1,
    'waits for everyone': result.closedBy !== 'everyone' || haveAllVoted,
    'seats its dinner':
      dinner !== undefined &&
      (dinner.voteId !== voteId ||
        dinner.isSkipped ||
        dinner.placeId === winnerPlaceId),
  });
}

export async function auditVotes(server: Server) {
  const votes = recordsOf(await server.db.all('votes').get());
  const faults = await Promise.all(votes.map(vote => auditVote(server, vote)));
  const open = votes.filter(({ status }) => status === 'open');
  const meals = open.map(vote => (vote.eventId ? vote.dinnerId : vote.groupId));
  return [
    ...faults.flat(),
    ...broken('Each open vote', {
      'is the only one for its meal': new Set(meals).size === meals.length,
      'has time left': open.every(({ deadline }) => deadline > server.now()),
    }),
  ];
}
