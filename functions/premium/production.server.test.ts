import { fakeReceipt, newSubscription } from '../../dev/standIns/receipts';
import { startTestServer } from '../../dev/testing';
import { productIds, productTerms } from '../../domain';

// The production entry then exports the services that it would hand in.
jest.mock('../createFunctions', () => ({
  createFunctions: services => services,
}));
jest.mock('firebase-functions/params', () => {
  const define = () => ({ value: () => 'smtp://unused.test' });
  return { defineSecret: define, defineString: define };
});

let server;
beforeAll(async () => {
  const { verifyReceipt } = require('..')();
  server = await startTestServer({ services: { verifyReceipt } });
});
afterAll(() => server.close());

test.each(productIds)(
  'the production functions refuse the fake store’s receipt for %s',
  async product => {
    const maya = await server.person();
    const { id } = await server.group([maya]);
    const groupId = productTerms[product].tier === 'group' ? id : null;
    const receipt = fakeReceipt(
      newSubscription(product, server.now(), groupId),
    );

    await expect(maya.call('redeemReceipt', { receipt })).rejects.toMatchObject(
      {
        reason: 'receiptNotValid',
      },
    );
    expect((await server.db.entitlements().get()).size).toBe(0);
  },
);
