import type { Backend, KeyValueStorage, Services } from '../../src/services';
import { stackAddress } from '../addresses';
import { createCalendar } from '../standIns/calendar';
import { createConnection } from '../standIns/connection';
import { createControls } from '../standIns/controls';
import { createLinks } from '../standIns/links';

/** A phone with no screen, for `openSession`. Opening a second session on it is a restart. */
export function headlessPhone(backend: Backend) {
  const controls = createControls();
  const stored = new Map<string, string>();
  const storage: KeyValueStorage = {
    getItem: async key => stored.get(key) ?? null,
    async setItem(key, value) {
      stored.set(key, value);
    },
    async removeItem(key) {
      stored.delete(key);
    },
  };
  // The store needs no more than these; the other services belong to screens.
  const services = {
    backend,
    storage,
    connection: createConnection(controls),
    calendar: createCalendar(controls),
    links: createLinks(controls, stackAddress.linkOrigin),
  } as Services;
  return { services, controls, stored };
}
