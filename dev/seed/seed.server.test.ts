import { mapValues, pick } from 'es-toolkit';
import { seed } from '.';
import { recordsOf } from '../../functions/core/database';
import { startTestServer } from '../testing';
import { logins } from './logins';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('the seed leaves past winners in every group, and one vote that waits for the two phones', async () => {
  const { groups, people } = await seed(
    server,
    server.center,
    mapValues(logins, login => pick(login, ['name', 'tastes'])),
  );
  await server.sweep();

  const votes = recordsOf(await server.db.all('votes').get());
  const decided = votes.filter(vote => vote.winnerPlaceId);
  expect(new Set(decided.map(vote => vote.groupId))).toEqual(
    new Set(Object.values(groups).map(group => group.id)),
  );

  const open = votes.filter(vote => vote.status === 'open');
  expect(open).toMatchObject([{ groupId: groups.crew.id }]);
  const ballots = await server.db
    .ballots({ groupId: groups.crew.id, voteId: open[0].id })
    .get();
  expect(ballots.docs.map(ballot => ballot.id)).toEqual(
    [people.alex.uid, people.priya.uid, people.sam.uid].sort(),
  );
});
