import { SECOND } from '../../domain';
import { reconnect } from '../api/network';
import type { Backend } from '../services';

const FIRST_PATIENCE = 8 * SECOND;

/**
 * A connection that dies as the phone changes network says nothing, and Firestore gives a request
 * ten minutes. On fresh streams it sends again whatever went unanswered.
 */
export function createWatchdog(backend: Backend, isOnline: () => boolean) {
  const timers = new Map<Promise<unknown>, ReturnType<typeof setTimeout>>();

  function reconnectIfOnline() {
    if (isOnline()) {
      reconnect(backend);
    }
  }

  function reconnectAfter(patience: number, answer: Promise<unknown>) {
    const timer = setTimeout(() => {
      reconnectIfOnline();
      // Doubling leaves a slow line time to answer.
      reconnectAfter(patience * 2, answer);
    }, patience);
    timers.set(answer, timer);
  }

  return {
    reconnect: reconnectIfOnline,
    /** Reconnects now and then until the answer comes. */
    awaiting<Reply>(answer: Promise<Reply>) {
      reconnectAfter(FIRST_PATIENCE, answer);
      return answer.finally(() => {
        clearTimeout(timers.get(answer));
        timers.delete(answer);
      });
    },
    stop: () => timers.forEach(timer => clearTimeout(timer)),
  };
}

export type Watchdog = ReturnType<typeof createWatchdog>;
