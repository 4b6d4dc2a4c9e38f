import { nanoid } from '@reduxjs/toolkit';
import { once } from 'es-toolkit';
import type { Glance } from '../../domain';
import { drawnSurfaces } from '../../src/glance/drawnSurfaces';
import type { KeyValueStorage } from '../../src/services';
import type { ThisDevice } from '../../src/services/surfaces';

export const createDevice = (storage: KeyValueStorage): ThisDevice => ({
  describe: once(async () => {
    const id = (await storage.getItem('deviceId')) ?? nanoid();
    await storage.setItem('deviceId', id);
    return { id, model: 'Pixel 9', platform: 'android' as const };
  }),
});

/** Android's own code for its surfaces, drawing for whoever watches. Like a phone with no widget, it asks nothing until then. */
export function createSurfaces(storage: KeyValueStorage) {
  const watchers = new Set<(glance: Glance) => void>();
  const surfaces = drawnSurfaces(storage, {
    isInUse: async () => watchers.size > 0,
    draw: async glance => watchers.forEach(watcher => watcher(glance)),
  });
  return {
    ...surfaces,
    watch(watcher: (glance: Glance) => void) {
      watchers.add(watcher);
      surfaces.refresh();
      return () => {
        watchers.delete(watcher);
      };
    },
  };
}

export type WatchedSurfaces = ReturnType<typeof createSurfaces>;
