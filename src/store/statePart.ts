import type { Reducer } from '@reduxjs/toolkit';
import { retry } from 'es-toolkit';
import { persistReducer, type PersistedState } from 'redux-persist';
import type { z } from 'zod';
import type { KeyValueStorage } from '../services';

interface Keeping {
  /** An account's parts are stored under its id and wiped when it signs out. */
  per: 'account' | 'device';
  /** Checks what comes back from storage. */
  schema: z.ZodType<object>;
  /** One step for each change of the stored shape, oldest first. Their number is the version. */
  migrations?: ((stored: object) => object)[];
  /** Milliseconds between writes, for a part that changes often and can be read again. */
  throttle?: number;
}

/** A slice of the store, and how the phone keeps it between starts, if it does. */
export const statePart = <State>(
  { reducer }: { reducer: Reducer<State> },
  keep?: Keeping,
) => ({ reducer, keep });

export const storageKey = (
  name: string,
  { per }: Keeping,
  userId: string | null,
) => (per === 'device' ? `device/${name}` : `account/${userId}/${name}`);

/** redux-persist takes a failed read for an empty one, and would write over what it could not read. */
function writingOnlyWhatWasRead(storage: KeyValueStorage): KeyValueStorage {
  let wasRead = false;
  return {
    async getItem(key) {
      const stored = await retry(() => storage.getItem(key), {
        retries: 3,
        delay: 100,
      });
      wasRead = true;
      return stored;
    },
    async setItem(key, value) {
      if (wasRead) {
        await storage.setItem(key, value);
      }
    },
    removeItem: key => storage.removeItem(key),
  };
}

export function keptReducer(
  reducer: Reducer,
  { schema, migrations = [], throttle }: Keeping,
  key: string,
  storage: KeyValueStorage,
) {
  return persistReducer(
    {
      key,
      keyPrefix: '',
      storage: writingOnlyWhatWasRead(storage),
      throttle,
      version: migrations.length,
      // Giving up on slow storage would start empty and then write that over an unsent ballot.
      timeout: 0,
      migrate: async stored =>
        stored &&
        (schema.safeParse(
          migrations
            .slice(stored._persist.version)
            .reduce<object>((state, step) => step(state), stored),
        ).data as PersistedState),
    },
    reducer,
  );
}
