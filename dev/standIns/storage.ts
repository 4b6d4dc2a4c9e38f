import type { KeyValueStorage } from '../../src/services';

/** Outlasts a reload, as a phone's storage outlasts a restart. Each browser tab has phones of its own. */
export const createStorage = (phoneName: string): KeyValueStorage => ({
  getItem: async key => sessionStorage.getItem(`${phoneName}/${key}`),
  setItem: async (key, value) =>
    sessionStorage.setItem(`${phoneName}/${key}`, value),
  removeItem: async key => sessionStorage.removeItem(`${phoneName}/${key}`),
});
