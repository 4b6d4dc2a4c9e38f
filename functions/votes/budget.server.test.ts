import { startTestServer } from '../../dev/testing';
import { costOfVote } from '../../dev/testing/fixtures/costOfVote';
import { crowdOf, openVote } from '../../dev/testing/fixtures/openVote';
import { meterFirestore } from '../../dev/testing/meterFirestore';
import { closeOverdueVotes, failStalledBuilds } from './chores';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('six people get from the first ballot to the winner within 15 writes and 90 reads', async () => {
  expect(await costOfVote(server, 6)).toEqual({
    // On each phone: six ballots, the vote in three feeds, the group and the dinner.
    listenerReads: 66,
    // The vote and a count for each ballot; then the group, the vote, the deck and six ballots.
    functionReads: 21,
    // Six ballots; then the vote, the dinner, the group and the chat's message.
    writes: 10,
  });
});

test('when everyone votes at once, the ballots are still counted only once', async () => {
  const people = await crowdOf(server, 8);
  const { stored, cast, yesTo, fireTrigger } = await openVote(server, people);
  await Promise.all(people.map(person => cast(person, yesTo(0))));

  // The first trigger closes the vote with 13 reads. The other seven read only that it is closed.
  expect(
    await meterFirestore(() => Promise.all(people.map(fireTrigger))),
  ).toEqual({ reads: 20, writes: 4 });
  expect((await stored.vote()).result.ballotCount).toBe(8);
});

test('the sweep reads no vote that is not due', async () => {
  await openVote(server, await crowdOf(server, 1));
  await openVote(server, await crowdOf(server, 1));

  for (const chore of [closeOverdueVotes, failStalledBuilds]) {
    expect(await meterFirestore(() => chore(server))).toEqual({
      reads: 1,
      writes: 0,
    });
  }
});
