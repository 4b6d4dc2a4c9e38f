import { soak } from '.';
import { MINUTE, SECOND } from '../../domain';
import { startTestServer } from '../testing';

const { TALLYFORK_SOAK_SEED: seed = 'short', TALLYFORK_SOAK_MINUTES: minutes } =
  process.env;

const length = minutes
  ? { turns: 10_000, within: Number(minutes) * MINUTE }
  : { turns: 250, within: 20 * SECOND };

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test(
  'twenty phones on bad connections lose nothing, double nothing and agree at the end',
  async () => {
    const { faults, counts } = await soak(server, { seed, ...length });
    if (minutes) {
      console.log({ seed, ...counts });
    }

    expect(faults).toEqual([]);
    expect(counts.acknowledged).toBeGreaterThan(counts.turns / 10);
  },
  2 * length.within + 3 * MINUTE,
);
