import { noteAfterAnswer, type Note } from '../../domain';
import type { DrawnSurfaces } from '../../src/glance/drawnSurfaces';
import type { Tray } from '../../src/services/push';
import type { Controls } from './controls';

// A longer timer overflows and fires at once.
const LONGEST_WAIT = 2 ** 31 - 1;

/** A phone's notifications, which the dev page and the journeys read, tap and answer. */
export function createTray(
  controls: Controls,
  surfaces: Pick<DrawnSurfaces, 'answer'>,
) {
  let shown: Note[] = [];
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const changes = new EventTarget();

  function replace(id: string, ...notes: Note[]) {
    clearTimeout(timers.get(id));
    timers.delete(id);
    shown = [...notes, ...shown.filter(note => note.id !== id)];
    changes.dispatchEvent(new Event('change'));
  }

  const tray: Tray = {
    show: async note => replace(note.id, note),
    async schedule(note, at) {
      replace(note.id);
      timers.set(
        note.id,
        setTimeout(
          () => tray.show(note),
          Math.min(at - Date.now(), LONGEST_WAIT),
        ),
      );
    },
    cancel: async id => replace(id),
    clear: async () =>
      [...timers.keys(), ...shown.map(({ id }) => id)].forEach(id =>
        replace(id),
      ),
  };

  return {
    ...tray,
    /** Newest first. */
    read: () => shown,
    scheduledIds: () => [...timers.keys()],
    subscribe(watcher: () => void) {
      changes.addEventListener('change', watcher);
      return () => changes.removeEventListener('change', watcher);
    },
    tap({ id, link }: Note) {
      replace(id);
      controls.send('link', link);
    },
    async answer(note: Note, isYes: boolean) {
      if (note.card) {
        const answer = { ...note.card, isYes };
        await tray.show(
          noteAfterAnswer(note, answer, await surfaces.answer(answer)),
        );
      }
    },
  };
}

export type WatchedTray = ReturnType<typeof createTray>;
