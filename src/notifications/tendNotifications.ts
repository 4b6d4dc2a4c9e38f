import { difference, isEqual } from 'es-toolkit';
import { nudgeId, voteStartId, type Note, type Reminder } from '../../domain';
import type { Services } from '../services';
import type { AppStore } from '../store/createStore';
import { followNews } from './followNews';
import { keepToken } from './keepToken';
import { noteHandled, reminderCancelled, reminderSet } from './state';

/** Shows each event once, whether a push, a listener or a reminder brings it first. Returns how to stop. */
export function tendNotifications(
  store: AppStore,
  services: Services,
  userId: string,
  isLookingAt: (link: string) => boolean,
) {
  const { push, surfaces, tray } = services;
  const ledger = () => store.getState().notifications;
  const handedToTray = new Map<string, Reminder>();

  const wasHandled = (id: string) =>
    ledger().shownIds.includes(id) ||
    (ledger().scheduled[id] ?? Infinity) <= Date.now();

  function handle(note: Note, isWelcome: boolean) {
    if (!wasHandled(note.id)) {
      store.dispatch(noteHandled(note.id));
      if (isWelcome && !isLookingAt(note.link)) {
        tray.show(note).catch(console.warn);
      }
    }
  }

  function schedule(reminder: Reminder) {
    const { id } = reminder.note;
    const at = reminder.at - store.getState().device.clockOffset;
    if (
      at > Date.now() &&
      !wasHandled(id) &&
      !isEqual(handedToTray.get(id), { ...reminder, at })
    ) {
      handedToTray.set(id, { ...reminder, at });
      store.dispatch(reminderSet({ id, at }));
      tray.schedule(reminder.note, at).catch(console.warn);
    }
  }

  function cancel(id: string) {
    if (wasHandled(id)) {
      store.dispatch(noteHandled(id));
    }
    handedToTray.delete(id);
    store.dispatch(reminderCancelled(id));
    tray.cancel(id).catch(console.warn);
  }

  let awaitedBefore: string[] = [];
  function withdrawRequests(awaitedIds: string[]) {
    difference(awaitedBefore, awaitedIds)
      .flatMap(voteId => [voteStartId(voteId), nudgeId(voteId)])
      .forEach(id => tray.cancel(id).catch(console.warn));
    awaitedBefore = awaitedIds;
  }

  const stops = [
    keepToken(services, userId),
    push.onMessage(({ userId: addressee, ...note }) => {
      if (addressee === userId) {
        surfaces.refresh().catch(console.warn);
        handle(note, true);
      }
    }),
    followNews(store, userId, ({ events, reminders, awaitedIds, isForMe }) => {
      withdrawRequests(awaitedIds);
      events.forEach(event => handle(event.note, isForMe(event)));
      const wanted = reminders.filter(isForMe);
      Object.keys(ledger().scheduled)
        .filter(id => !wanted.some(({ note }) => note.id === id))
        .forEach(cancel);
      wanted.forEach(schedule);
    }),
  ];
  return () => stops.forEach(stop => stop());
}
