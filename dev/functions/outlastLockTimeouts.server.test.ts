import { Refusal } from '../../domain';
import { startTestServer } from '../testing';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test('a transaction whose query waits too long for a lock still commits', async () => {
  const closed = Object.assign(
    new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.'),
    { code: 3 },
  );
  const ref = server.db.cursors().doc('test');
  const work = jest
    .fn(async tx => tx.create(ref, { reached: 1 }))
    .mockRejectedValueOnce(closed);

  await server.db.transaction(work);
  expect((await ref.get()).data().reached).toBe(1);
});

test('a refusal is not tried again', async () => {
  const work = jest.fn().mockRejectedValue(new Refusal('notMember'));

  await expect(server.db.transaction(work)).rejects.toThrow(Refusal);
  expect(work).toHaveBeenCalledTimes(1);
});
