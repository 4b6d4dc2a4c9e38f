import { sumBy } from 'es-toolkit';
import { signInAs } from '../../../dev/emulatedBackend';
import { headlessPhone, type TestServer } from '../../../dev/testing';
import { messagesFeed } from '../../api/chat';
import { keyOf } from '../../api/feeds';
import { selectFeed, watchFeed } from '../../store/feeds/useFeed';
import { openSession } from '../../store/openSession';
import { queueMessage } from '../composer/queueMessage';
import { conversationOf } from '../messages/conversation';

/** A member's phone, with no screen. */
export async function phoneInChat(
  server: Pick<TestServer, 'backend'>,
  userId: string,
  groupId: string,
) {
  async function freshBackend() {
    const backend = server.backend();
    await signInAs(backend, userId);
    return backend;
  }

  const { services, controls, stored } = headlessPhone(await freshBackend());
  let session = await openSession(services, userId);

  function posts() {
    const state = session.store.getState();
    return conversationOf(groupId, userId, {
      heard: selectFeed(state, messagesFeed(groupId)) ?? [],
      justSent: state.justSent.parcels,
      outbox: state.outbox.items,
    }).filter(({ message }) => message.kind === 'text');
  }

  return {
    controls,
    posts,
    store: () => session.store,
    open: () => session.store.dispatch(watchFeed(keyOf(messagesFeed(groupId)))),
    say: (body: string) => session.store.dispatch(queueMessage(groupId, body)),
    /** Resolves the moment that those words are in the chat. */
    hear: (body: string) =>
      new Promise<void>(resolve => {
        const stop = session.store.subscribe(() => {
          if (posts().some(({ message }) => message.body === body)) {
            stop();
            resolve();
          }
        });
      }),
    async storedBytes() {
      await session.save();
      return sumBy([...stored.values()], text => Buffer.byteLength(text));
    },
    async restart() {
      await session.close();
      const backend = await freshBackend();
      session = await openSession({ ...services, backend }, userId);
    },
    close: () => session.close(),
  };
}
