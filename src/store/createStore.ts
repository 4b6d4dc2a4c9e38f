import {
  configureStore,
  createListenerMiddleware,
  type Reducer,
  type ReducersMapObject,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { mapValues } from 'es-toolkit';
import type { Services } from '../services';
import { groupForgotten } from './events';
import { createFeedHub, type FeedHub } from './feeds/feedHub';
import { parts } from './parts';
import { serverApi } from './server/serverApi';
import { sessionOpened } from './session';
import { keptReducer, storageKey } from './statePart';
import { createWatchdog, type Watchdog } from './watchdog';

export type RootState = {
  [Name in keyof typeof parts]: ReturnType<(typeof parts)[Name]['reducer']>;
};

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services & { feeds: FeedHub; watchdog: Watchdog },
  UnknownAction
>;

export function createStore(services: Services, userId: string | null) {
  const reducer = mapValues(parts, (part, name) =>
    part.keep && (userId || part.keep.per === 'device')
      ? keptReducer(
          part.reducer as Reducer,
          part.keep,
          storageKey(name, part.keep, userId),
          services.storage,
        )
      : part.reducer,
  ) as ReducersMapObject<RootState>;

  const feeds: FeedHub = createFeedHub(
    services.backend,
    action => store.dispatch(action),
    key => store.getState().keptFeeds.copies[key]?.data,
  );
  const watchdog: Watchdog = createWatchdog(
    services.backend,
    () => store.getState().session.isOnline,
  );
  const events = createListenerMiddleware();
  events.startListening({
    actionCreator: groupForgotten,
    effect: ({ payload }) => feeds.forgetGroup(payload.groupId),
  });
  const store = configureStore({
    reducer,
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: { ...services, feeds, watchdog } },
        // Both checks walk the whole state at every action, and redux-persist's actions fail the first.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(serverApi.middleware, events.middleware),
  });
  store.dispatch(sessionOpened(userId));
  return { store, feeds, watchdog };
}

export type AppStore = ReturnType<typeof createStore>['store'];
export type AppDispatch = AppStore['dispatch'];
