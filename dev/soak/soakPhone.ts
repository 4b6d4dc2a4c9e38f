import assert from 'node:assert';
import { delay, retry } from 'es-toolkit';
import { deleteApp } from 'firebase/app';
import type { ActionName, RequestOf } from '../../domain';
import type { Feed } from '../../src/api/feeds';
import { reconnect } from '../../src/api/network';
import { isPassing, problemFrom, type Problem } from '../../src/api/problems';
import type { Backend } from '../../src/services';
import type { AppDispatch } from '../../src/store/createStore';
import { groupForgotten } from '../../src/store/events';
import { selectFeed } from '../../src/store/feeds/useFeed';
import { openSession } from '../../src/store/openSession';
import { act } from '../../src/store/server/serverApi';
import { headlessPhone, type TestServer } from '../testing';
import { firstOf } from '../testing/firstOf';
import { patchyNetwork } from '../testing/patchyNetwork';
import type { Ledger, Write } from './ledger';
import { openScreens } from './openScreens';

/** Long enough for the server to finish what it was asked. */
const DEAF_FOR = 60;

/** Someone who has been shut out cannot learn whether an earlier try got through. */
const answerIn = ({ reason }: Problem) =>
  ['notAllowed', 'notMember', 'signedOut'].includes(reason)
    ? 'unanswered'
    : 'refused';

/** The app's own store, outbox and api, with every answer that they get noted in the ledger. */
export async function soakPhone(
  server: TestServer,
  ledger: Ledger,
  uid: string,
) {
  const network = await patchyNetwork(server.address);
  const { services, controls } = headlessPhone(await network.signIn(uid));
  const queued = new Map<string, Write>();
  const mishaps = { restarts: 0, outages: 0, lostReplies: 0 };
  let session = await openSession(services, uid);
  let isRunning = true;

  const outbox = () => session.store.getState().outbox.items;
  const itemWith = (id: string) => outbox().find(item => item.id === id);

  function close(id: string, answer: keyof Ledger['counts']) {
    const write = queued.get(id);
    if (write) {
      ledger.note(answer, write);
      queued.delete(id);
    }
  }

  /** To its sender, a parcel that is no longer in the outbox has been sent. */
  function readOutbox(whenGone: keyof Ledger['counts'] = 'acknowledged') {
    for (const id of queued.keys()) {
      const item = itemWith(id);
      if (!item) {
        close(id, whenGone);
      } else if (item.problem) {
        close(id, answerIn(item.problem));
      }
    }
  }

  function forget(groupId: string) {
    readOutbox();
    session.store.dispatch(groupForgotten({ groupId }));
    readOutbox('unanswered');
  }

  function noteAnswer(problem: Problem | undefined, write?: Write) {
    assert(problem?.reason !== 'badRequest', problem?.message);
    if (write) {
      ledger.note(problem ? answerIn(problem) : 'acknowledged', write);
    }
  }

  async function loseReply(line: typeof network.firestore, cue: string) {
    await line.deafenAt(cue);
    await delay(DEAF_FOR);
    line.cut();
    mishaps.lostReplies += 1;
  }

  async function quit() {
    isRunning = false;
    await session.close();
    // Firestore's unanswered writes end with the app.
    await deleteApp(services.backend.auth.app);
  }

  openScreens(session.store, uid, forget);
  return {
    uid,
    mishaps,
    readOutbox,
    isOnline: () => !controls.isOn('offline'),
    isSending: () => outbox().some(({ problem }) => !problem),
    sees: <Data>(feed: Feed<Data>) =>
      selectFeed(session.store.getState(), feed),

    opens: <Data>(feed: Feed<Data>) =>
      firstOf(services.backend, feed).catch(() => undefined),

    /** `queue` puts one parcel in the outbox, and `writeOf` says what it should store. */
    post(
      queue: (dispatch: AppDispatch) => unknown,
      writeOf: (parcelId: string) => Write,
    ) {
      readOutbox();
      queue(session.store.dispatch);
      const item = outbox().at(-1);
      assert(item, 'Nothing was queued');
      close(item.id, 'unanswered');
      queued.set(item.id, writeOf(item.id));
    },

    /** Taps again, as a person would, until the server's answer gets through. */
    async call<Name extends ActionName>(
      action: Name,
      input: RequestOf<Name>,
      write?: Write,
    ) {
      const outcome = await retry(async () => {
        const tried = await session.store.dispatch(act(action, input));
        assert(!tried.problem || !isPassing(tried.problem), `${action} fails`);
        return tried;
      }, 3);
      noteAnswer(outcome.problem, write);
      return outcome;
    },

    async request(send: (backend: Backend) => Promise<void>, write?: Write) {
      const sending = send(services.backend);
      noteAnswer(await sending.then(() => undefined, problemFrom), write);
    },

    loseNextReplies() {
      // Catching up saves the seconds that Firestore would wait before it tried again.
      loseReply(network.firestore, 'documents').then(
        () => isRunning && session.catchUp(),
      );
      loseReply(network.functions, '/api');
    },

    /** Firestore's streams alone: the app retries nothing. */
    reconnect: () => reconnect(services.backend),

    setOnline(isOnline: boolean) {
      mishaps.outages += Number(!isOnline);
      controls.set('offline', !isOnline);
    },

    async restart() {
      await quit();
      services.backend = await network.signIn(uid);
      session = await openSession(services, uid);
      openScreens(session.store, uid, forget);
      isRunning = true;
      mishaps.restarts += 1;
    },

    async switchOff() {
      await quit();
      network.close();
      readOutbox();
      [...queued.keys()].forEach(id => close(id, 'unanswered'));
    },
  };
}

export type SoakPhone = Awaited<ReturnType<typeof soakPhone>>;
