import { voteAmong } from './steps/voting';
import { expect, test } from './support';
import { measureDrags } from './support/dragCost';

test('a dragged card renders nothing until it is released, and the next photo is already loaded', async ({
  server,
  openPhone,
}) => {
  const people = await server.people('Maya', 'Jonas');
  const vote = await voteAmong(server, people);

  const costs = await measureDrags(await openPhone(people[0]), vote, 4);

  expect(costs).toHaveLength(4);
  for (const cost of costs) {
    expect(cost).toMatchObject({
      rendersWhileHeld: 0,
      isNextPhotoLoaded: true,
    });
    expect(cost.travelled).toBeGreaterThan(100);
    expect(cost.rendersOnRelease).toBeGreaterThan(0);
  }
});
