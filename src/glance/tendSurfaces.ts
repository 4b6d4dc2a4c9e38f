import { isEqual } from 'es-toolkit';
import { onTokenChange } from '../api/network';
import type { Services } from '../services';
import type { AppStore, RootState } from '../store/createStore';
import { serverNow } from '../store/device';
import { handBackTokens, registerIfDue } from './registration';
import { tokenGivenUp } from './state';
import { voteNews, waitsForLastCall } from './voteNews';

/** Reports the present value, then every change. */
function watch<Value>(
  store: AppStore,
  select: (state: RootState) => Value,
  report: (value: Value) => void,
) {
  let last = select(store.getState());
  report(last);
  return store.subscribe(() => {
    const before = last;
    last = select(store.getState());
    if (!isEqual(last, before)) {
      report(last);
    }
  });
}

/** Keeps the phone registered and its surfaces current for as long as a session lasts. Returns how to stop. */
export function tendSurfaces(store: AppStore, { backend, surfaces }: Services) {
  // One at a time, so that the pass handed over last is the one that the server issued last.
  let line = Promise.resolve();
  const inTurn = (work: () => Promise<void>) => {
    line = line.then(work).catch(console.warn);
  };

  const { userId } = store.getState().session;
  // However the last sign-in ended, its pass does not reach a session that did not earn it.
  if (!store.getState().registration.signIn) {
    inTurn(() => surfaces.handOver(null));
    store.dispatch(tokenGivenUp());
  }
  const stopHandingBack = watch(
    store,
    ({ session }) => session.isOnline,
    isOnline => isOnline && store.dispatch(handBackTokens()),
  );
  if (!userId) {
    return stopHandingBack;
  }

  const canRegister = ({ account, session }: RootState) =>
    account.isReady && session.isOnline;
  function register() {
    if (canRegister(store.getState())) {
      inTurn(() => store.dispatch(registerIfDue()));
    }
  }

  const refresh = () => surfaces.refresh().catch(console.warn);
  let alarms: ReturnType<typeof setTimeout>[] = [];
  const clearAlarms = () => alarms.forEach(alarm => clearTimeout(alarm));

  const stops = [
    stopHandingBack,
    watch(store, canRegister, register),
    // Firebase says this when a sign-in is renewed, and every hour besides.
    onTokenChange(backend, register),
    watch(
      store,
      state => voteNews(state, userId),
      news => {
        refresh();
        clearAlarms();
        alarms = waitsForLastCall(news, serverNow(store.getState())).map(wait =>
          setTimeout(refresh, wait),
        );
      },
    ),
    clearAlarms,
  ];
  return () => stops.forEach(stop => stop());
}
