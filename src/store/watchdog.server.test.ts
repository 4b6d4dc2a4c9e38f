import { deleteApp } from 'firebase/app';
import { eventually, headlessPhone, startTestServer } from '../../dev/testing';
import { patchyNetwork } from '../../dev/testing/patchyNetwork';
import { queueMessage } from '../chat/composer/queueMessage';
import { openSession } from './openSession';

let server, network, backend, session, group;
beforeAll(async () => {
  server = await startTestServer();
  const maya = await server.person();
  group = await server.group([maya]);
  network = await patchyNetwork(server.address);
  backend = await network.signIn(maya.uid);
  session = await openSession(headlessPhone(backend).services, maya.uid);
});
afterAll(async () => {
  await session.close();
  await deleteApp(backend.auth.app);
  network.close();
  await server.close();
});

test('messages go out by themselves when the connection dies without a word', async () => {
  const loss = network.firestore.deafenAt('First');
  session.store.dispatch(queueMessage(group.id, 'First'));
  session.store.dispatch(queueMessage(group.id, 'Second'));
  await loss;
  network.firestore.mend();

  await eventually(() =>
    expect(session.store.getState().outbox.items).toEqual([]),
  );
  const { docs } = await server.db
    .messages(group.id)
    .orderBy('createdAt')
    .get();
  expect(docs.map(doc => doc.data().body)).toEqual(['First', 'Second']);
});
