import { SECOND } from '../../../domain';
import { isPassing, problemFrom } from '../../api/problems';
import type { Backend } from '../../services';
import type { AppStore } from '../createStore';
import type { Watchdog } from '../watchdog';
import { parcelDelivered, parcelRefused } from './outboxSlice';
import { deliver } from './parcels';

const PAUSE_AFTER_FAULT = 3 * SECOND;

/** Empties the outbox, one parcel at a time so that they arrive in order. Returns how to stop. */
export function startCourier(
  store: AppStore,
  backend: Backend,
  watchdog: Watchdog,
) {
  let isOut = false;
  let isStopped = false;
  let pause: ReturnType<typeof setTimeout> | undefined;

  function carryOn() {
    isOut = false;
    sendNext();
  }

  async function sendNext() {
    const { session, outbox } = store.getState();
    const item = outbox.items.find(({ problem }) => !problem);
    if (isOut || !item || !session.isOnline || !session.userId) {
      return;
    }

    isOut = true;
    const problem = await watchdog
      .awaiting(deliver(backend, session.userId, item.parcel))
      .then(() => undefined, problemFrom);
    if (isStopped) {
      return;
    }
    if (problem && isPassing(problem)) {
      pause = setTimeout(carryOn, PAUSE_AFTER_FAULT);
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
    clearTimeout(pause);
    unsubscribe();
  };
}
