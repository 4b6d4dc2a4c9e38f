import { SECOND } from '../../../domain';
import { reconnect } from '../../api/network';
import { isPassing, problemFrom } from '../../api/problems';
import type { Backend } from '../../services';
import type { AppStore } from '../createStore';
import { parcelDelivered, parcelRefused } from './outboxSlice';
import { deliver } from './parcels';

const PAUSE_AFTER_FAULT = 3 * SECOND;
const FIRST_PATIENCE = 8 * SECOND;

/** Empties the outbox, one parcel at a time so that they arrive in order. Returns how to stop. */
export function startCourier(store: AppStore, backend: Backend) {
  let isOut = false;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function carryOn() {
    isOut = false;
    sendNext();
  }

  /** A dead stream says nothing, and Firestore's own retry can wait a minute. Doubling leaves a slow line time to answer. */
  function reconnectAfter(patience: number) {
    timer = setTimeout(() => {
      if (store.getState().session.isOnline) {
        reconnect(backend);
      }
      reconnectAfter(patience * 2);
    }, patience);
  }

  async function sendNext() {
    const { session, outbox } = store.getState();
    const item = outbox.items.find(({ problem }) => !problem);
    if (isOut || !item || !session.isOnline || !session.userId) {
      return;
    }

    isOut = true;
    reconnectAfter(FIRST_PATIENCE);
    const problem = await deliver(backend, session.userId, item.parcel).then(
      () => undefined,
      problemFrom,
    );
    clearTimeout(timer);
    if (isStopped) {
      return;
    }
    if (problem && isPassing(problem)) {
      timer = setTimeout(carryOn, PAUSE_AFTER_FAULT);
      return;
    }
    // A parcel that was replaced on its way leaves its successor in the queue.
    if (
      store.getState().outbox.items.some(({ parcel }) => parcel === item.parcel)
    ) {
      store.dispatch(
        problem
          ? parcelRefused({ id: item.id, problem })
          : parcelDelivered(item),
      );
    }
    carryOn();
  }

  const unsubscribe = store.subscribe(sendNext);
  sendNext();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
  };
}
