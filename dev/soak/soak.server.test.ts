import { soak } from '.';
import { MINUTE, SECOND } from '../../domain';
import { startTestServer } from '../testing';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test(
  'twenty phones on bad connections lose nothing, double nothing and agree at the end',
  async () => {
    const { faults, counts } = await soak(server, {
      seed: 'short',
      turns: 250,
      within: 20 * SECOND,
    });

    expect(faults).toEqual([]);
    expect(counts.acknowledged).toBeGreaterThan(counts.turns / 10);
  },
  5 * MINUTE,
);
