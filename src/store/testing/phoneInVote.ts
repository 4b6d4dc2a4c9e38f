import { signInAs } from '../../../dev/emulatedBackend';
import { freshId, headlessPhone, type TestServer } from '../../../dev/testing';
import { defaultFilters } from '../../../domain';
import { openSession } from '../openSession';

/** Maya's phone, with no screen, in a group of two whose rank vote has just opened. */
export async function phoneInVote(server: TestServer) {
  const jonas = await server.person({ name: 'Jonas' });
  const maya = await server.person({ name: 'Maya' });
  const key = {
    groupId: (await server.group([jonas, maya])).id,
    voteId: freshId(),
  };
  await jonas.call('startVote', {
    ...key,
    mode: 'rank',
    filters: defaultFilters,
    center: { lat: 45.52, lng: -122.68 },
    minutes: 30,
  });
  const vote = (
    await server.db.votes(key.groupId).doc(key.voteId).get()
  ).data();
  const { services, controls, stored } = headlessPhone(await maya.backend());

  const phone = {
    controls,
    stored,
    session: await openSession(services, maya.uid),
    state: () => phone.session.store.getState(),
    async restart(userId = maya.uid) {
      await phone.session.close();
      // Firestore's own cache and pending writes do not outlast the app.
      const backend = server.backend();
      await signInAs(backend, userId);
      phone.session = await openSession({ ...services, backend }, userId);
    },
  };
  return { phone, maya, jonas, key, placeIds: vote?.placeIds ?? [] };
}
